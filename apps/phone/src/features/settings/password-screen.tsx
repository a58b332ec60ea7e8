import { changePasswordRoute } from '@venue-door/protocol/routes/auth'
import type { ReactNode } from 'react'
import { toasts } from '../../platform/toasts'
import { useClient } from '../../session/client'
import { FormField } from '../../ui/fields'
import { FormScreen, useTypedForm } from '../../ui/form'
import { Text } from '../../ui/text'

export function PasswordScreen(): ReactNode {
  const client = useClient()
  const form = useTypedForm(changePasswordRoute.body, { currentPassword: '', password: '' })
  return (
    <FormScreen
      title="Change password"
      form={form}
      submitLabel="Save"
      onSubmit={(body) => client.changePassword(body).then(() => toasts.show('Password changed'))}
    >
      <FormField
        control={form.control}
        name="currentPassword"
        label="Current password"
        secureTextEntry
        autoComplete="current-password"
      />
      <FormField
        control={form.control}
        name="password"
        label="New password"
        secureTextEntry
        autoComplete="new-password"
      />
      <Text kind="quiet">Other phones will ask you to sign in again. What they hold of yours is still sent.</Text>
    </FormScreen>
  )
}
