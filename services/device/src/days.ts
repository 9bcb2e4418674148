const DAY_MS = 24 * 60 * 60_000;

export function daysBefore(epochMs: number, days: number): Date {
  return new Date(epochMs - days * DAY_MS);
}
