import { describeBytes } from '@venue-door/protocol'
import {
  type BackupStatus,
  backupStatusRoute,
  LOST_BY_RESTORE,
  reviewRestoreRoute,
} from '@venue-door/protocol/routes/backups'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useGo } from '../../navigation/routes'
import { useClient, useView } from '../../session/client'
import { useRemote } from '../../session/use-remote'
import { Banner, Row, Section } from '../../ui/controls'
import { ConfirmButton } from '../../ui/dialog'
import { Facts } from '../../ui/facts'
import { LoadStatus, Screen, Scroll } from '../../ui/screen'
import { Text } from '../../ui/text'

const PROBLEMS: Record<BackupStatus['nightly'], string | null> = {
  on: null,
  off: 'Nightly backups are turned off on the server.',
  no_key: 'Nightly backups have no recovery key. Run "venue-door new-recovery-key" on the server.',
  no_room: 'There is no room for the next backup. Free some space on the server.',
  overdue: "The nightly backup is overdue. Check the server's log.",
}

export function BackupsRow(): ReactNode {
  const go = useGo()
  const { calendar } = useView()
  const { data } = useRemote(backupStatusRoute, {}, { loadsOnce: true })
  const last = data?.lastBackupAt ? `Last ${formatInstant(calendar, data.lastBackupAt)}` : 'None yet'
  const detail = data && (PROBLEMS[data.nightly] ?? `${last} · ${describeBytes(data.freeBytes)} free`)
  return <Row title="Backups" detail={detail} onPress={() => go.to('Backups')} />
}

export function BackupsScreen(): ReactNode {
  const client = useClient()
  const { calendar } = useView()
  const status = useRemote(backupStatusRoute, {})
  const { data } = status
  const at = (instant: string): string => formatInstant(calendar, instant)
  return (
    <Screen title="Backups">
      <LoadStatus of={status} />
      {data && (
        <Scroll>
          <Banner tone="caution">{PROBLEMS[data.nightly]}</Banner>
          <Banner tone="stop">
            {data.isLowOnSpace && 'The server is nearly full. New photos are waiting on the phones.'}
          </Banner>
          <Facts
            facts={{
              'Last backup': data.lastBackupAt ? at(data.lastBackupAt) : 'None yet',
              'Free space': describeBytes(data.freeBytes),
            }}
          />
          {data.restore && (
            <>
              <Section title="A backup was restored" />
              <Text>
                Phones send their records again. These are lost from {at(data.restore.takenAt)} to{' '}
                {at(data.restore.restoredAt)}, and need doing again: {LOST_BY_RESTORE}.
              </Text>
              <ConfirmButton
                label="I have looked"
                title="Resume retention?"
                detail="Old photos will be removed again, so first put back any legal hold or ban that was lost."
                action="Resume"
                onConfirm={() => client.call(reviewRestoreRoute, {})}
              />
            </>
          )}
        </Scroll>
      )}
    </Screen>
  )
}
