import type { SqlPort, SqlValue } from '../ports'

/** `urgent` work is what a guard is waiting for. It goes ahead of everything that has not begun. */
export type Priority = 'urgent' | 'background'

export interface Transaction extends Pick<SqlPort, 'run' | 'all'> {
  /** Memory changes here and nowhere else, so it never shows what the disk lacks. */
  onCommit(apply: () => void): void
  /** Between the steps of long work: if urgent work is waiting, this rolls back, and the work starts again after it. */
  giveWay(): void
}

class GaveWay extends Error {}

/** After this many, long work keeps its turn, so that a stream of saves cannot starve the ban list. */
const MAX_TIMES_GIVEN_WAY = 3
const ROWS_PER_STATEMENT = 200

/** Takes turns on the one connection. */
export class Database {
  private readonly waiting: Record<Priority, (() => void)[]> = { urgent: [], background: [] }
  private isBusy = false
  private isClosed = false

  constructor(
    private readonly sql: SqlPort,
    private readonly afterCommit: () => void,
  ) {}

  read<Row>(sql: string, params: SqlValue[], priority: Priority = 'background'): Promise<Row[]> {
    return this.inTurn(priority, () => this.sql.all<Row>(sql, params))
  }

  async write<Result>(work: (tx: Transaction) => Promise<Result>, priority: Priority = 'background'): Promise<Result> {
    for (let timesGivenWay = 0; ; timesGivenWay++) {
      try {
        return await this.inTurn(priority, () => this.transact(work, timesGivenWay < MAX_TIMES_GIVEN_WAY))
      } catch (error) {
        if (!(error instanceof GaveWay)) throw error
      }
    }
  }

  /** Work that is already waiting is done first. */
  async close(): Promise<void> {
    if (this.isClosed) return
    const lastTurn = this.inTurn('background', async () => undefined)
    this.isClosed = true
    await lastTurn
  }

  private async inTurn<Result>(priority: Priority, work: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) throw new Error('The client is closed')
    if (this.isBusy) await new Promise<void>((start) => this.waiting[priority].push(start))
    this.isBusy = true
    try {
      return await work()
    } finally {
      const startNext = this.waiting.urgent.shift() ?? this.waiting.background.shift()
      this.isBusy = startNext !== undefined
      startNext?.()
    }
  }

  private async transact<Result>(work: (tx: Transaction) => Promise<Result>, mayGiveWay: boolean): Promise<Result> {
    const { sql } = this
    const effects: (() => void)[] = []
    let result: Result
    try {
      await sql.exec('begin immediate')
      result = await work({
        run: (statement, params) => sql.run(statement, params),
        all: (statement, params) => sql.all(statement, params),
        onCommit: (apply) => effects.push(apply),
        giveWay: () => {
          if (mayGiveWay && this.waiting.urgent.length > 0) throw new GaveWay()
        },
      })
      await sql.exec('commit')
    } catch (error) {
      // After some failures, such as a full disk, SQLite has already rolled back.
      await sql.exec('rollback').catch(() => undefined)
      throw error
    }
    for (const apply of effects) apply()
    this.afterCommit()
    return result
  }
}

/** Runs a statement whose last parameter is a JSON array, for `json_each`, over any number of rows. */
export async function runForAll(
  tx: Transaction,
  sql: string,
  params: SqlValue[],
  rows: readonly unknown[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    if (start > 0) tx.giveWay()
    await tx.run(sql, [...params, JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT))])
  }
}
