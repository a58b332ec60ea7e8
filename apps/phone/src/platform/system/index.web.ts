import { readInviteLink } from '../../features/sign-in/invite-link'
import type { System } from './types'

export const system: System = {
  onCrash(report) {
    addEventListener('error', ({ error }) => report(error))
    addEventListener('unhandledrejection', ({ reason }) => report(reason))
  },
  keepsStorage: () => navigator.storage.persist(),
  openSettings: null,
  brighten: async () => () => undefined,
  takeInviteCode() {
    const invite = readInviteLink(location.href)
    if (invite) history.replaceState(null, '', '/')
    return invite?.code ?? null
  },
}
