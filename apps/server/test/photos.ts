import { downloadLinksRoute, type PhotoSize, uploadLinksRoute } from '@venue-door/protocol/routes/photos'
import type { TestCaller } from './caller'
import type { TestServer } from './harness'

export async function uploadUrl(author: TestCaller, path: string): Promise<string> {
  const [link] = (await author.call(uploadLinksRoute, { body: { paths: [path] } })).links
  if (link?.status !== 'wanted') throw new Error(`The photo is ${link?.status}`)
  return link.url
}

export async function uploadPhoto({ app }: TestServer, author: TestCaller, path: string, bytes: Buffer) {
  const headers = { 'content-type': 'image/jpeg' }
  return app.inject({ method: 'PUT', url: await uploadUrl(author, path), headers, payload: bytes })
}

export async function downloadUrl(viewer: TestCaller, path: string, size: PhotoSize = 'full'): Promise<string | null> {
  return (await viewer.call(downloadLinksRoute, { body: { paths: [path], size } })).links[0]?.url ?? null
}
