import { type ReactNode, useState } from 'react'
import { useClient, useClientState } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { ConfirmDialog } from '../../ui/dialog'

export function SignOutButton({ label = 'Sign out' }: { label?: string }): ReactNode {
  const client = useClient()
  const wouldStrandDoor = useClientState(
    ({ sync, knownGuards }) => sync.connection === 'offline' && knownGuards.every(({ isLocked }) => isLocked),
  )
  const [isAsking, setIsAsking] = useState(false)
  const { run, error } = useAction()
  return (
    <>
      <Banner tone="stop">{error}</Banner>
      <Button label={label} onPress={() => (wouldStrandDoor ? setIsAsking(true) : run(client.signOut))} />
      {isAsking && (
        <ConfirmDialog
          title="Nobody could take over"
          detail="This phone is offline and no guard has a PIN on it, so it cannot check anyone until the connection is back. Unsent records are kept."
          action="Sign out anyway"
          onConfirm={client.signOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  )
}
