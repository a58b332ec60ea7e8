import { decideBanRoute } from '@venue-door/protocol/routes/bans'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../../../test/harness'

const server = await startTestServer()
afterAll(() => server.close())

test('the first decision wins, a rejection needs a note, and a lifted ban leaves the phones', async () => {
  const supervisor = await server.addVenue()
  const { id } = await server.addBan(supervisor, { status: 'pending' })
  const decide = (decision, note) => supervisor.call(decideBanRoute, { params: { id }, body: { decision, note } })
  await expect(decide('reject', ' ')).rejects.toMatchObject({ field: 'note' })
  expect(await decide('approve')).toMatchObject({ status: 'active', decidedBy: supervisor.id })
  await expect(decide('reject', 'Too late')).rejects.toMatchObject({ code: 'conflict' })
  const { cursor } = await supervisor.pull()
  await decide('lift')
  expect((await supervisor.pull(cursor)).changes.bans.removedIds).toEqual([id])
})
