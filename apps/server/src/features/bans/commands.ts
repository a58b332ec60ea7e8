import { newBan } from '@venue-door/protocol'
import { insertRows } from '../../db/insert-rows'
import { pendingPhotoRows } from '../photos/rows'
import { handleEach } from '../sync/command-handler'
import { deleteOwn } from '../sync/delete-own'
import { markAdmittedSince } from './admitted-while-banned'
import { banRow } from './queries'

export const raiseBan = handleEach('ban.raise', async (write, { command, origin }) => {
  const ban = newBan(command, origin)
  await insertRows(write.db, {
    bans: [banRow(ban, write.version)],
    photos: pendingPhotoRows('bans', ban, ban.raisedBy),
  })
  await markAdmittedSince(write, ban)
})

export const deleteWarning = handleEach('warning.delete', async (write, arrival) => {
  const warning = await write.db
    .selectFrom('bans')
    .select(['raisedBy as authorId', 'createdAt', 'deletedAt'])
    .where((ban) => ban.and({ id: arrival.command.data.recordId, venueId: write.venueId, kind: 'warning' }))
    .executeTakeFirst()
  await deleteOwn(write, arrival, 'bans', warning)
})
