import { DAY_MS } from '@hearthroll/contracts';

export function daysBefore(epochMs: number, days: number): Date {
  return new Date(epochMs - days * DAY_MS);
}
