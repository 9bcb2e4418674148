const [FIRST_TABLE, START_OF_SCAN, FIRST_APP, FILL] = [0xffc0, 0xffda, 0xffe0, 0xffff];
export const LAST_APP = 0xffef;

/**
 * The segments of the JPEG that begins at `start`: those for applications, and the rest. Null unless
 * they lead to a picture's data, which is then the start of `scans`.
 */
export function readSegments(bytes: Buffer, start = 0) {
  const apps: Buffer[] = [];
  const tables: Buffer[] = [];
  for (let at = start + 2; at + 4 <= bytes.length;) {
    const marker = bytes.readUInt16BE(at);
    if (marker === START_OF_SCAN) return { apps, tables, scans: bytes.subarray(at) };
    if (marker < FIRST_TABLE) break;
    const length = marker === FILL ? 1 : 2 + bytes.readUInt16BE(at + 2);
    const isApp = marker >= FIRST_APP && marker <= LAST_APP;
    if (marker !== FILL) (isApp ? apps : tables).push(bytes.subarray(at, at + length));
    at += length;
  }
  return null;
}
