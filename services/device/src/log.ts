import type { Logger } from 'pino';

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
  return {
    fault(what: string, error: unknown, ids: Record<string, string | undefined> = {}): void {
      logger.error({ ...ids, fault: withoutPlaintext(error) }, what);
    },
  };
}
