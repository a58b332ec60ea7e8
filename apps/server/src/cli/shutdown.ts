const GRACE_MS = 20_000

/** Resolves at the first signal. Later ones are ignored, since npm passes on a Ctrl-C that has already arrived. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve())
  })
}

/** Runs the steps, last first. Whatever was acknowledged is on the disk already, so a step that hangs is abandoned. */
export async function shutDown(steps: readonly (() => unknown)[]): Promise<void> {
  const deadline = setTimeout(() => {
    console.error('Stopped without waiting any longer for unfinished requests.')
    process.exit(1)
  }, GRACE_MS)
  for (const step of [...steps].reverse()) await step()
  clearTimeout(deadline)
}
