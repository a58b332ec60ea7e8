import { type BanRecord, LIMITS, requiredText, text } from '@venue-door/protocol'
import { type BanDecision, decideBanRoute } from '@venue-door/protocol/routes/bans'
import type { ReactNode } from 'react'
import { useGo } from '../../navigation/routes'
import { toasts } from '../../platform/toasts'
import { useClient } from '../../session/client'
import { messageOf, useAction } from '../../session/use-action'
import { Button } from '../../ui/controls'
import { DialogButton } from '../../ui/dialog'
import { Prompt } from '../../ui/prompt'
import { SHARE_ROW } from '../../ui/screen'

const RejectNote = requiredText(LIMITS.longTextLength, 'Say why the request is rejected')

/** A supervisor's buttons for a pending or active ban. */
export function Decisions({ ban: { id, kind, status } }: { ban: BanRecord }): ReactNode {
  const client = useClient()
  const go = useGo()
  const { run, isBusy } = useAction()
  async function decide(decision: BanDecision, note = ''): Promise<void> {
    await client.call(decideBanRoute, { params: { id }, body: { decision, note } })
    go.back?.()
  }
  // A toast, since these buttons go as soon as another supervisor's decision arrives.
  const approve = (): Promise<void> =>
    run(() => decide('approve').catch((failure) => toasts.showError(messageOf(failure))))
  return (
    <>
      <Button label="Correct" style={SHARE_ROW} onPress={() => go.to('Correct ban', { id })} />
      {status === 'pending' ? (
        <>
          <DialogButton label="Reject" style={SHARE_ROW}>
            {(close) => (
              <Prompt
                title="Reject this request"
                label="Note"
                multiline
                schema={RejectNote}
                submitLabel="Reject request"
                onSubmit={(note) => decide('reject', note)}
                onClose={close}
              />
            )}
          </DialogButton>
          <Button label="Approve" tone="sign" disabled={isBusy} style={SHARE_ROW} onPress={approve} />
        </>
      ) : (
        <DialogButton label={`Lift ${kind}`} style={SHARE_ROW}>
          {(close) => (
            <Prompt
              title={`Lift this ${kind}`}
              label="Note (optional)"
              multiline
              schema={text(LIMITS.longTextLength)}
              submitLabel="Lift"
              onSubmit={(note) => decide('lift', note)}
              onClose={close}
            />
          )}
        </DialogButton>
      )}
    </>
  )
}
