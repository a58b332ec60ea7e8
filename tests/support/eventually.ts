import { vi } from 'vitest'

/** Vitest's own wait is one second, which a busy machine can spend on a single request. */
export function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  return vi.waitFor(check, 30_000)
}
