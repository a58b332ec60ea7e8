import { z } from 'zod'
import { Id } from '../fields'
import { LIMITS } from '../limits'
import { PhotoPath } from '../photo-paths'
import { defineRoute } from '../route'

export const PhotoSize = z.enum(['full', 'thumbnail'])
export type PhotoSize = z.infer<typeof PhotoSize>

const paths = z.array(PhotoPath).max(LIMITS.photoLinksPerRequest)
const SignedLink = z.object({ token: z.string().max(2_000) })

export const uploadLinksRoute = defineRoute({
  method: 'POST',
  path: '/photos/upload-links',
  summary: "Signed links for the photos that the caller's own records are waiting for",
  access: 'uploader',
  body: z.object({ paths, onBehalfOf: Id.optional() }),
  response: z.object({
    links: z.array(
      z.discriminatedUnion('status', [
        /** `url` is relative to the server's address, here and below. */
        z.object({ path: z.string(), status: z.literal('wanted'), url: z.string() }),
        /** `settled`: already stored, or since removed. `unknown`: no record of the caller's names it. */
        z.object({ path: z.string(), status: z.enum(['settled', 'unknown']) }),
      ]),
    ),
  }),
})

export const downloadLinksRoute = defineRoute({
  method: 'POST',
  path: '/photos/download-links',
  summary: 'Signed links to photos; `url` is null for one that is pending, removed, or not for the caller to see',
  access: 'guard',
  body: z.object({ paths, size: PhotoSize.default('full') }),
  response: z.object({ links: z.array(z.object({ path: z.string(), url: z.string().nullable() })) }),
})

export const uploadPhotoRoute = defineRoute({
  method: 'PUT',
  path: '/photos/file',
  summary: "Store a photo's bytes",
  access: 'signed-link',
  query: SignedLink,
  body: 'bytes',
  maxBodyBytes: LIMITS.photoBytes,
  response: z.object({ stored: z.literal(true) }),
})

export const downloadPhotoRoute = defineRoute({
  method: 'GET',
  path: '/photos/file',
  summary: "A photo's bytes",
  access: 'signed-link',
  query: SignedLink,
  response: 'bytes',
})
