import type { Feature } from '../../feature'
import { deleteWarning, raiseBan } from './commands'
import { decideBan } from './decide'
import { expireBans } from './expiry'

export const bans: Feature = { routes: [decideBan], commands: [raiseBan, deleteWarning], jobs: [expireBans] }
