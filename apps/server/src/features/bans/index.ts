import type { Feature } from '../../feature'
import { clearNamesake, correctBan } from './amend'
import { deleteWarning, raiseBan } from './commands'
import { decideBan } from './decide'
import { expireBans } from './expiry'
import { oneBan, pastBans } from './read'

export const bans: Feature = {
  routes: [pastBans, oneBan, decideBan, correctBan, clearNamesake],
  commands: [raiseBan, deleteWarning],
  jobs: [expireBans],
}
