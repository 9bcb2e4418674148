import type { Writable } from 'node:stream';
import { readableName } from './platform/paths';

/** Resolves once the stream has taken the data, so output never piles up in memory. */
export function write(stream: Writable, data: string | Buffer): Promise<void> {
  return new Promise((resolve, reject) => {
    stream.write(data, (error) => (error ? reject(error) : resolve()));
  });
}

/** Shows control characters as escapes, so that no file name can steer the terminal. */
export function printLine(stream: Writable, text = ''): Promise<void> {
  const escape = (character: string) =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const line = readableName(text).replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, escape);
  return write(stream, `${line}\n`);
}

/** `3 imported, 1 skipped.` The first count always shows, and the others unless they are zero. */
export function summarise(counts: Record<string, number>): string {
  const shown = Object.entries(counts).filter(([, count], index) => count > 0 || index === 0);
  return `${shown.map(([label, count]) => `${count} ${label}`).join(', ')}.`;
}
