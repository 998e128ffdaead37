/** False for a time in the future, which was stored before the device clock was set back. */
export function isRecent(
  timeMs: number | null | undefined,
  nowMs: number,
  maxAgeMs: number
): boolean {
  return typeof timeMs === 'number' && timeMs <= nowMs && nowMs - timeMs < maxAgeMs;
}
