import { Refusal } from '@venue-door/protocol'
import {
  downloadLinksRoute,
  downloadPhotoRoute,
  PhotoSize,
  uploadLinksRoute,
  uploadPhotoRoute,
} from '@venue-door/protocol/routes/photos'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { signLink } from '../../http/signed-links'
import { authorOf } from '../sync/author'
import { readPhotoFile } from './files'
import { selectPhotos } from './rows'
import { storeUpload } from './store'
import { visiblePaths } from './visibility'

const uploadLinks = route(uploadLinksRoute, async ({ context, caller, body }) => {
  const { guardId } = await authorOf(context.db, caller, body.onBehalfOf)
  const own = await selectPhotos(context.db, body.paths).where('guardId', '=', guardId).execute()
  const statusOf = new Map(own.map(({ path, status }) => [path, status]))
  const links = body.paths.map(async (path) => {
    const status = statusOf.get(path)
    if (status !== 'pending') return { path, status: status ? ('settled' as const) : ('unknown' as const) }
    return { path, status: 'wanted' as const, url: await signLink(context, uploadPhotoRoute, { path }) }
  })
  return { links: await Promise.all(links) }
})

const downloadLinks = route(downloadLinksRoute, async ({ context, caller, body: { paths, size } }) => {
  const visible = await visiblePaths(context, caller, paths)
  const links = paths.map(async (path) => ({
    path,
    url: visible.has(path) ? await signLink(context, downloadPhotoRoute, { path, size }) : null,
  }))
  return { links: await Promise.all(links) }
})

const upload = route(uploadPhotoRoute, async ({ context, caller: { path = '' }, body }) => {
  await storeUpload(context, path, body)
  return { stored: true as const }
})

const download = route(downloadPhotoRoute, async ({ context, caller: { path = '', size } }) => {
  const body = await readPhotoFile(context, path, PhotoSize.parse(size))
  if (!body) throw new Refusal('not_found', 'That photo has been removed')
  return { contentType: 'image/jpeg', body }
})

export const photos: Feature = { routes: [uploadLinks, downloadLinks, upload, download] }
