import { type DoorClient, Unreachable } from '@venue-door/client'
import { Refusal } from '@venue-door/protocol'
import {
  ATTENDANCE,
  confirmAttemptRoute,
  type FrameResult,
  scoreFrameRoute,
  startAttemptRoute,
} from '@venue-door/protocol/routes/attendance'
import { assign, fromPromise, setup } from 'xstate'
import { messageOf } from '../../session/use-action'

const FRAME_GAP_MS = 150
const CALL = { changesNothing: true, timeoutMs: 6_000 }
/** A score that held early in the attempt must still be under a minute old when Confirm is pressed. */
const CONFIRM_AFTER_ATTEMPT_MS = ATTENDANCE.confirmWithinMs - ATTENDANCE.attemptMs - 5_000

interface Input {
  client: DoorClient
  takeFrame(): Promise<Uint8Array>
}

interface Context extends Input {
  attemptId: string
  result: FrameResult | null
  selfie: Uint8Array | null
  failureCount: number
  error: string | null
}

type AttendanceEvent = { type: 'start' } | { type: 'confirm'; numberWorn: string }

/** The attempt has just run out on the server, or its queue is full: the next frame may do. */
const isPassing = (error: unknown): boolean =>
  error instanceof Refusal && ['conflict', 'busy', 'slow_down'].includes(error.code)

const failWith = {
  target: '#unavailable',
  actions: { type: 'noteError', params: ({ event }: { event: { error: unknown } }) => event.error },
} as const

export const attendanceMachine = setup({
  types: {} as { context: Context; events: AttendanceEvent; input: Input },
  actors: {
    start: fromPromise(({ input }: { input: Context }) => input.client.call(startAttemptRoute, {}, CALL)),
    score: fromPromise(async ({ input: { client, takeFrame, attemptId: id } }: { input: Context }) => {
      const frame = await takeFrame()
      return { frame, result: await client.call(scoreFrameRoute, { params: { id }, body: frame }, CALL) }
    }),
    confirm: fromPromise(
      ({ input: { client, attemptId: id, selfie, numberWorn } }: { input: Context & { numberWorn: string } }) =>
        client.call(
          confirmAttemptRoute,
          { params: { id }, query: { numberWorn }, body: selfie as Uint8Array },
          { timeoutMs: 15_000 },
        ),
    ),
  },
  guards: { canConfirm: ({ context }) => Boolean(context.result?.canConfirm && context.selfie) },
  actions: {
    noteError: assign(({ context }, error: unknown) => {
      if (!(error instanceof Refusal || error instanceof Unreachable)) context.client.reportError('camera', error)
      return { error: messageOf(error), result: null }
    }),
  },
}).createMachine({
  context: ({ input }) => ({ ...input, attemptId: '', result: null, selfie: null, failureCount: 0, error: null }),
  initial: 'idle',
  states: {
    idle: { on: { start: 'starting' } },
    starting: {
      entry: assign({ result: null, selfie: null, error: null }),
      invoke: {
        src: 'start',
        input: ({ context }) => context,
        onDone: { target: 'attempt', actions: assign({ attemptId: ({ event }) => event.output.id }) },
        onError: failWith,
      },
    },
    attempt: {
      after: { [ATTENDANCE.attemptMs]: [{ guard: 'canConfirm', target: 'passed' }, { target: 'failed' }] },
      on: { confirm: { guard: 'canConfirm', target: 'confirming' } },
      initial: 'scoring',
      states: {
        scoring: {
          invoke: {
            src: 'score',
            input: ({ context }) => context,
            onDone: {
              target: 'resting',
              actions: assign(({ context, event: { output } }) => ({
                result: output.result,
                selfie: output.result.isSelfie ? output.frame : context.selfie,
              })),
            },
            onError: [{ guard: ({ event }) => isPassing(event.error), target: 'resting' }, failWith],
          },
        },
        resting: { after: { [FRAME_GAP_MS]: 'scoring' } },
      },
    },
    failed: {
      entry: assign({ failureCount: ({ context }) => context.failureCount + 1, result: null }),
      always: { guard: ({ context }) => context.failureCount < ATTENDANCE.attemptsBeforeHelp, target: 'starting' },
      on: { start: 'starting' },
    },
    passed: {
      after: { [CONFIRM_AFTER_ATTEMPT_MS]: { target: 'lapsed', actions: assign({ result: null }) } },
      on: { confirm: 'confirming' },
    },
    lapsed: { on: { start: 'starting' } },
    confirming: {
      invoke: {
        src: 'confirm',
        input: ({ context, event }) => ({ ...context, numberWorn: event.type === 'confirm' ? event.numberWorn : '' }),
        onDone: 'done',
        onError: failWith,
      },
    },
    unavailable: { id: 'unavailable', on: { start: 'starting' } },
    done: { type: 'final' },
  },
})
