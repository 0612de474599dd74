const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter spreads out the clients of a server that restarts. */
export function calculateBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
