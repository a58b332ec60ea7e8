import type { AttentionItem } from '../door-client'
import { isFact, isSent, type OutboxItem } from './item'
import type { Outbox } from './outbox'

type Problem = Pick<AttentionItem, 'cause' | 'message'>

function problemOf(item: OutboxItem, stranded: ReadonlyMap<string, string>): Problem | null {
  const { status, message } = item
  const whyStranded = stranded.get(item.authorId)
  if (whyStranded && (!isSent(item) || item.pendingPhotoPaths.length > 0)) {
    return { cause: 'stranded', message: whyStranded }
  }
  if (status === 'refused' || status === 'keeps-failing') return { cause: status, message }
  return item.refusedPhotoPaths.length > 0 ? { cause: 'photo-refused', message } : null
}

export function listAttention(outbox: Outbox, stranded: ReadonlyMap<string, string>): AttentionItem[] {
  const list: AttentionItem[] = []
  for (const item of outbox.items) {
    const problem = problemOf(item, stranded)
    if (!problem) continue
    const { command, authorId } = item
    const isPhoto = problem.cause === 'photo-refused'
    list.push({
      ...command,
      ...problem,
      authorId,
      photoPaths: isPhoto ? item.refusedPhotoPaths : item.photoPaths,
      dependantCount: isSent(item) ? 0 : Math.max(0, outbox.about(command.localId).length - 1),
      canDismiss: isPhoto || (problem.cause === 'refused' && !isFact(command)),
    })
  }
  return list
}
