#!/usr/bin/env node
import { createProgram } from './cli/program'
import { isOutOfSpace } from './db/errors'

function describeFailure(error: unknown): string {
  if (isOutOfSpace(error)) return 'The disk is full. Free some space, and try again.'
  const { code, message, port } = error as NodeJS.ErrnoException & { port?: number }
  if (code === 'EADDRINUSE') return `Port ${port} is in use. Stop what is using it, or choose another with --port.`
  if (code === 'EACCES' && !port) return `${message}. Run this as the user who owns the data folder.`
  return message || String(error)
}

// Everything that the server writes is about patrons, or opens something that is.
process.umask(0o077)

try {
  await createProgram().parseAsync()
} catch (error) {
  console.error(describeFailure(error))
  process.exitCode = 1
}
