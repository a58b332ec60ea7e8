import { DELETE_OWN_WITHIN_HOURS } from '@venue-door/protocol'
import { HOUR_MS } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useGo } from '../navigation/routes'
import { ConfirmButton } from '../ui/dialog'
import { useClient, useMe } from './client'

interface Props {
  kind: 'warning' | 'inspection'
  recordId: string
  authorId: string
  createdAt: string
}

/** Shown only to the record's author, and only while it can be deleted. */
export function DeleteOwnButton({ kind, recordId, authorId, createdAt }: Props): ReactNode {
  const client = useClient()
  const go = useGo()
  const isRecent = Date.parse(client.now()) - Date.parse(createdAt) <= DELETE_OWN_WITHIN_HOURS * HOUR_MS
  if (useMe().id !== authorId || !isRecent) return null
  async function remove(): Promise<void> {
    await client.submit({ localId: client.newId(), type: `${kind}.delete`, data: { recordId } })
    go.back?.()
  }
  return (
    <ConfirmButton
      label="Delete"
      title={`Delete this ${kind}?`}
      detail="It leaves every phone. The audit log records that you deleted it."
      action={`Delete ${kind}`}
      onConfirm={remove}
    />
  )
}
