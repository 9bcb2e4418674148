import type { DeviceDiagnostics } from '@hearthroll/contracts';
import type { Logger } from 'pino';

const MAX_RECENT_FAULTS = 100;
const PLACE_IN_CODE = /^at .*\/([\w.-]+\.[cm]?[jt]s:\d+):\d+\)?$/;

export type Log = ReturnType<typeof createLog>;

/**
 * An error's message may quote a file's contents or name, so only those that cannot are kept:
 * the system's and PostgreSQL's, which see nothing but ids and sealed bytes.
 */
export function withoutPlaintext(error: unknown) {
  if (!(error instanceof Error)) return { code: 'UNKNOWN' };
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1);
  return {
    code: 'code' in error ? String(error.code) : error.name,
    message: 'syscall' in error || 'severity' in error ? error.message : undefined,
    frames: frames?.map((frame) => frame.trim()),
  };
}

export function createLog(logger: Logger) {
  const recent: DeviceDiagnostics['faults'] = [];
  return {
    fault(what: string, error: unknown, ids: Record<string, string | undefined> = {}): void {
      const fault = withoutPlaintext(error);
      logger.error({ ...ids, fault }, what);
      const frames = (fault.frames ?? []).flatMap((frame) => frame.match(PLACE_IN_CODE)?.[1] ?? []);
      recent.push({ at: new Date().toISOString(), what, code: fault.code, frames });
      if (recent.length > MAX_RECENT_FAULTS) recent.shift();
    },

    /** Without their ids, messages and folders, so that they can be shown to anyone. */
    recentFaults: () => [...recent],
  };
}
