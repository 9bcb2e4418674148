/** Everything in development and tests listens here, and nowhere else. */
export const LOOPBACK = '127.0.0.1';

export function isLoopback(hostname: string): boolean {
  return [LOOPBACK, 'localhost'].includes(hostname);
}
