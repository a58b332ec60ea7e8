import { readInviteLink } from '../../features/sign-in/invite-link'
import type { System } from './types'

const backHandlers: (() => void)[] = []

/** One spare history entry is what Back uses up, so that it stays in the app. No record's id is in the address. */
function keepSpareEntry(): void {
  if (!history.state?.isSpare) history.pushState({ isSpare: true }, '')
}

addEventListener('popstate', () => {
  if (backHandlers.length === 0) return
  backHandlers.at(-1)?.()
  keepSpareEntry()
})

export const system: System = {
  onCrash(report) {
    addEventListener('error', ({ error }) => report(error))
    addEventListener('unhandledrejection', ({ reason }) => report(reason))
  },
  keepsStorage: () => navigator.storage.persist(),
  openSettings: null,
  brighten: async () => () => undefined,
  onBrowserBack(handler) {
    backHandlers.push(handler)
    keepSpareEntry()
    return () => void backHandlers.splice(backHandlers.indexOf(handler), 1)
  },
  askBeforeUnload() {
    const ask = (event: Event): void => event.preventDefault()
    addEventListener('beforeunload', ask)
    return () => removeEventListener('beforeunload', ask)
  },
  takeInviteCode() {
    const invite = readInviteLink(location.href)
    if (invite) history.replaceState(null, '', '/')
    return invite?.code ?? null
  },
}
