/**
 * Folders from old computers hold names that are not UTF-8, which Node would turn into paths
 * that open nothing. Each high byte of such a name is kept as a lone surrogate instead.
 */
import { isUtf8 } from 'node:buffer';

const ESCAPE_BASE = 0xdc00;
const ESCAPED_BYTE = /([\udc80-\udcff])/gu;

const byteOf = (escaped: string) => escaped.charCodeAt(0) - ESCAPE_BASE;

export function nameOfBytes(name: Buffer): string {
  if (isUtf8(name)) return name.toString();
  return String.fromCharCode(...[...name].map((byte) => (byte < 0x80 ? byte : ESCAPE_BASE + byte)));
}

/** The path as the file system knows it. */
export function systemPath(path: string): Buffer {
  const pieces = path.split(ESCAPED_BYTE);
  return Buffer.concat(
    pieces.map((piece, index) => (index % 2 ? Buffer.of(byteOf(piece)) : Buffer.from(piece))),
  );
}

/** Reads the escaped bytes as Latin-1. */
export function readableName(name: string): string {
  return name.replace(ESCAPED_BYTE, (escaped) => String.fromCharCode(byteOf(escaped)));
}
