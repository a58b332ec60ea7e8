import { availableParallelism } from 'node:os'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    // Vitest leaves one core idle, which on two cores doubles the run.
    maxWorkers: Math.min(availableParallelism(), 4),
    // They start in the order of their names, and the first is one long file.
    projects: [
      {
        test: {
          name: 'faults',
          include: ['tests/simulation/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', 'tests/integration/**/*.test.ts'],
          // Loading the server takes longer than most files' tests, so files share it and undo their own mocks.
          isolate: false,
          restoreMocks: true,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'unit',
          include: ['packages/**/*.test.ts', 'apps/phone/src/**/*.test.ts'],
          exclude: ['**/*.native.test.*', '**/node_modules/**'],
          testTimeout: 30_000,
        },
      },
    ],
  },
})
