/** SIGHUP is a closed terminal, on Windows too. */
const EXIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Calls `stop` on an exit signal, and before the process ends with an uncaught exception. */
export function stopOnExit(stop: () => Promise<void>): void {
  for (const signal of EXIT_SIGNALS) process.on(signal, stop);
  // Only the synchronous part of `stop` runs here, which is the release of held buttons.
  process.on('uncaughtExceptionMonitor', stop);
}
