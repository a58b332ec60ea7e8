import { importBansRoute, undoImportRoute } from '@venue-door/protocol/routes/ban-import'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../../../test/harness'

const server = await startTestServer()
afterAll(() => server.close())

const body = Buffer.from('Name,DOB,Licence No\nNell Harrow,11/05/1997,00318842\nNobody Known,,\n')

test('a preview adds nothing, importing twice adds once, and an import can be undone', async () => {
  const supervisor = await server.addVenue()
  const send = (query) => supervisor.call(importBansRoute, { query, body })
  const held = async () => (await supervisor.pull()).changes.bans.rows
  expect(await send({ dryRun: 'true' })).toMatchObject({ rows: [{ patronDob: '1997-05-11' }], problems: [{ row: 3 }] })
  expect(await held()).toEqual([])
  const { importId } = await send({})
  expect(await send({})).toMatchObject({ newCount: 0 })
  expect(await held()).toMatchObject([{ status: 'active', idNumber: '00318842' }])
  await supervisor.call(undoImportRoute, { params: { id: importId } })
  expect(await held()).toEqual([])
})
