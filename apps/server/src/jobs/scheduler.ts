import { HOUR_MS, MINUTE_MS } from '@venue-door/rules'
import { type Context, instantAfter } from '../context'
import { isDateTrusted, trustDate } from './trusted-date'

export interface Job {
  name: string
  everyMs: number
  /** May be killed at any point, and then runs again. A long job stops early once `stopping` is aborted. */
  run(context: Context, stopping: AbortSignal): Promise<void>
}

export interface Scheduler {
  start(): void
  runDue(): Promise<void>
  stop(): Promise<void>
}

/** How long other processes leave a claimed job alone before taking its runner for dead. */
const CLAIM_MS = HOUR_MS
const RETRY_MS = 10 * MINUTE_MS

/** One statement, so exactly one process wins. A claim dated in the future was made under a wrong date. */
async function claim(context: Context, { name }: Job, now: string): Promise<boolean> {
  const claimed = { claimedAt: now, dueAt: instantAfter(now, CLAIM_MS) }
  const won = await context.db
    .insertInto('jobs')
    .values({ name, ...claimed })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet(claimed)
        .where((job) => job('jobs.dueAt', '<=', now).or('jobs.claimedAt', '>', claimed.dueAt)),
    )
    .returning('name')
    .executeTakeFirst()
  return won !== undefined
}

async function runIfDue(context: Context, job: Job, stopping: AbortSignal): Promise<void> {
  const startedAt = context.now()
  if (stopping.aborted || !(await claim(context, job, startedAt))) return
  let waitMs = Math.min(RETRY_MS, job.everyMs)
  try {
    await job.run(context, stopping)
    waitMs = stopping.aborted ? 0 : job.everyMs
  } catch (error) {
    context.log.error({ job: job.name, err: error }, 'job failed')
  }
  const dueAt = instantAfter(startedAt, waitMs)
  await context.db.updateTable('jobs').set({ dueAt }).where('name', '=', job.name).execute()
}

export function createScheduler(context: Context, jobs: readonly Job[]): Scheduler {
  const stopping = new AbortController()
  let timer: NodeJS.Timeout | undefined
  let running: Promise<void> | null = null
  let wasTrusted = true

  async function runAll(): Promise<void> {
    const isTrusted = await isDateTrusted(context)
    if (wasTrusted && !isTrusted) {
      context.log.warn({ now: context.now() }, "The date has jumped. Jobs wait until a phone's clock agrees with it")
    }
    wasTrusted = isTrusted
    if (!isTrusted) return
    await trustDate(context)
    for (const job of jobs) await runIfDue(context, job, stopping.signal)
  }

  function runDue(): Promise<void> {
    running ??= runAll()
      .catch((error: unknown) => context.log.error({ err: error }, 'jobs could not be run'))
      .finally(() => {
        running = null
      })
    return running
  }

  return {
    runDue,
    start() {
      timer = setInterval(runDue, MINUTE_MS).unref()
      void runDue()
    },
    async stop() {
      clearInterval(timer)
      stopping.abort()
      await running
    },
  }
}
