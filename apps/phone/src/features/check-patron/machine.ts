import type { DoorClient } from '@venue-door/client'
import { hasEssentials, type IdReading, readingOf } from '@venue-door/id-reader'
import { assign, fromPromise, setup } from 'xstate'
import type { Still } from '../../platform/camera/types'
import { idReader, type PhotoReading } from '../../platform/id-reading'
import { type Check, type Details, detailsAsRead, newCheck, withHits, withoutDoubtfulDates } from './check'

const HINT_AFTER_MS = 10_000
const QUALITY_NOTICES = {
  ok: null,
  too_dark: 'Too dark: retake with the torch, or type the details.',
  unclear: 'Not all could be read: retake closer and with the torch, or type the details.',
  blurred: 'Blurred: hold still and retake, or type the details.',
}

type Context = Check & { client: DoorClient; today(): string }
export type CheckEvent =
  | { type: 'code'; reading: IdReading | null }
  | { type: 'captureId' | 'edit' | 'finish' | 'addIdPhoto' | 'retakeFace' }
  | { type: 'manual'; photo: Still | null }
  | { type: 'photo'; photo: Still | null }
  | { type: 'details'; details: Details }

const started = ({ client, startedAt }: Context): Partial<Check> => ({
  startedAt: startedAt ?? client.now(),
  notice: null,
})

function replaced(old: Still | null, taken: Still | null): Still | null {
  if (taken) old?.release()
  return taken ?? old
}

export const checkMachine = setup({
  types: {} as { context: Context; events: CheckEvent; input: Pick<Context, 'client' | 'today'> },
  actors: {
    read: fromPromise<PhotoReading, Context>(({ input }) =>
      idReader.readPhoto((input.idPhoto as Still).source, { today: input.today() }),
    ),
  },
  actions: { noteHits: assign({ hitBanIds: ({ context }) => withHits(context.client, context) }) },
}).createMachine({
  context: ({ input }) => ({ ...newCheck(input.client.newId()), ...input }),
  initial: 'scan',
  on: {
    finish: {
      target: '.scan',
      actions: assign(({ context: { client, idPhoto, facePhoto } }) => {
        idPhoto?.release()
        facePhoto?.release()
        return newCheck(client.newId())
      }),
    },
    manual: {
      target: '.reading',
      actions: assign(({ context, event }) => {
        context.idPhoto?.release()
        return { ...started(context), method: 'manual', idPhoto: event.photo }
      }),
    },
  },
  states: {
    scan: {
      after: { [HINT_AFTER_MS]: { actions: assign({ notice: 'No code found. Try "Capture ID instead".' }) } },
      on: {
        captureId: { target: 'idPhoto', actions: assign(({ context }) => started(context)) },
        code: [
          {
            guard: ({ event }) => event.reading !== null,
            target: 'coded',
            actions: assign(({ context, event }) => {
              const reading = withoutDoubtfulDates(context.client, event.reading as IdReading)
              return { ...started(context), reading, method: reading.source === 'qr' ? 'qr' : 'barcode' }
            }),
          },
          {
            target: 'idPhoto',
            actions: assign(({ context }) => ({ ...started(context), notice: 'QR not recognised' })),
          },
        ],
      },
    },
    coded: {
      always: [
        {
          guard: ({ context }) => hasEssentials(context.reading),
          target: 'face',
          actions: assign({ details: ({ context }) => detailsAsRead(context.reading) }),
        },
        { target: 'details' },
      ],
    },
    idPhoto: {
      on: {
        photo: {
          target: 'reading',
          actions: assign(({ context, event }) => {
            context.idPhoto?.release()
            return { method: 'photo', idPhoto: event.photo, details: null, reading: readingOf('print'), notice: null }
          }),
        },
      },
    },
    reading: {
      always: { guard: ({ context }) => !context.idPhoto, target: 'details' },
      on: { edit: 'details' },
      invoke: {
        src: 'read',
        input: ({ context }) => context,
        onDone: {
          target: 'details',
          actions: assign(({ context, event: { output } }) => ({
            reading: withoutDoubtfulDates(context.client, output.reading),
            method: context.method === 'photo' && output.reading.source === 'barcode' ? 'barcode' : context.method,
            notice: QUALITY_NOTICES[output.quality],
          })),
        },
        onError: {
          target: 'details',
          actions: [
            ({ context, event }) => context.client.reportError('text_recognition', event.error),
            assign({ notice: 'The ID could not be read. Type the details.' }),
          ],
        },
      },
    },
    details: {
      entry: 'noteHits',
      on: {
        captureId: 'idPhoto',
        details: { target: 'detailed', actions: assign(({ event }) => ({ details: event.details, notice: null })) },
      },
    },
    detailed: {
      entry: 'noteHits',
      always: [
        { guard: ({ context }) => context.method === 'manual' || context.facePhoto !== null, target: 'card' },
        { target: 'face' },
      ],
    },
    face: {
      entry: 'noteHits',
      on: {
        photo: {
          target: 'card',
          actions: assign({ facePhoto: ({ context, event }) => replaced(context.facePhoto, event.photo) }),
        },
      },
    },
    /** The optional photo of an ID whose details came from its code. */
    idCopy: {
      on: {
        photo: {
          target: 'card',
          actions: assign({ idPhoto: ({ context, event }) => replaced(context.idPhoto, event.photo) }),
        },
      },
    },
    card: { on: { edit: 'details', retakeFace: 'face', addIdPhoto: 'idCopy' } },
  },
})
