import type { Feature } from '../../feature'
import { deleteWarning, raiseBan } from './commands'
import { expireBans } from './expiry'

export const bans: Feature = { commands: [raiseBan, deleteWarning], jobs: [expireBans] }
