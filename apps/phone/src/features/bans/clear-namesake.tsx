import type { BanRecord } from '@venue-door/protocol'
import { clearNamesakeRoute } from '@venue-door/protocol/routes/bans'
import { matchBan } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useClient, useIsSupervisor } from '../../session/client'
import { ConfirmButton } from '../../ui/dialog'

interface Props {
  ban: BanRecord
  patron: { fullName: string; dob: string; idNumber: string }
}

export function ClearNamesakeButton({ ban, patron: { fullName, dob, idNumber } }: Props): ReactNode {
  const client = useClient()
  const body = { fullName, dob, idNumber }
  if (!useIsSupervisor() || !matchBan(body, ban)) return null
  return (
    <ConfirmButton
      label="Not this person"
      title="Clear this namesake?"
      detail={`The ${ban.kind} on ${ban.patronName} will stop flagging ${fullName}, ID ${idNumber}, at every door. It still flags any other ID.`}
      action="Clear this ID"
      onConfirm={() => client.call(clearNamesakeRoute, { params: { id: ban.id }, body })}
    />
  )
}
