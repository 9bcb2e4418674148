/** Each place where `signature` begins. The bytes may be changed between one and the next. */
export function* occurrences(bytes: Buffer, signature: string): Generator<number> {
  for (let at = -1; (at = bytes.indexOf(signature, at + 1, 'latin1')) >= 0;) yield at;
}

export const startsWith = (bytes: Buffer, text: string, at = 0) =>
  at >= 0 && bytes.toString('latin1', at, at + text.length) === text;
