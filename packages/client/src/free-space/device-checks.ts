import {
  presenceReplySchema,
  verifyReplySchema,
  type FilePresence,
  type FileReading,
} from '@hearthroll/contracts';
import { chunk, uniq } from 'es-toolkit';
import { untilAborted } from '../backup/watch';
import { readReply, unexpectedReply } from '../connection/replies';
import type { FreeSpacePorts, StayReason } from './types';

/** Each costs a seek on both disks, and the answer must come within the time for one call. */
export const HASHES_PER_LOOK = 250;

/** By hash. A file that the device lacks is not in it. */
export type Findings = Map<string, FilePresence>;

type Caller = FreeSpacePorts['session'];

/** Whether the files are in the library and on both disks. Nothing is read. */
export async function lookFor(session: Caller, allHashes: string[], signal: AbortSignal) {
  const findings: Findings = new Map();
  for (const contentHashes of chunk(uniq(allHashes), HASHES_PER_LOOK)) {
    const reply = await untilAborted(signal, () =>
      session.call('POST', '/files/presence', { contentHashes }),
    );
    for (const file of readReply(presenceReplySchema, reply).files) {
      findings.set(file.contentHash, file);
    }
  }
  return findings;
}

const readBytesOf = (file?: FileReading) => (file?.state === 'present' ? file.readBytes : 0);

export const stampOf = (file?: FilePresence) => (file?.state === 'present' ? file.stamp : null);

/** A file is `present` in the result only if the device has just read all of it on both disks. */
export async function verify(
  session: Caller,
  allHashes: string[],
  { signal, onRead }: { signal: AbortSignal; onRead: (bytes: number) => void },
): Promise<Findings> {
  const findings: Findings = new Map();
  let contentHashes = uniq(allHashes);
  /** The first of `contentHashes`, as the last call left it. */
  let begun: FileReading | undefined;

  while (contentHashes.length > 0) {
    const offset = readBytesOf(begun);
    const reply = await untilAborted(signal, () =>
      session.call('POST', '/files/verify', { contentHashes, offset }),
    );
    const unfinished: FileReading[] = [];
    for (const file of readReply(verifyReplySchema, reply).files) {
      const { contentHash } = file;
      const before = contentHash === begun?.contentHash ? begun : undefined;
      onRead(Math.max(0, readBytesOf(file) - readBytesOf(before)));
      if (file.state !== 'present') findings.set(contentHash, file);
      // Halves of two different copies vouch for neither.
      else if (before && stampOf(before) !== file.stamp) {
        findings.set(contentHash, { contentHash, state: 'unsound' });
      } else if (file.readBytes === file.byteSize) findings.set(contentHash, file);
      else unfinished.push(file);
    }
    [begun] = unfinished;
    const hasAdvanced = unfinished.length < contentHashes.length || readBytesOf(begun) > offset;
    if (!hasAdvanced) throw unexpectedReply(reply);
    contentHashes = unfinished.map(({ contentHash }) => contentHash);
  }
  return findings;
}

/** What the device has against an item with these files, of which the original is the first. */
export function objectionTo(contentHashes: string[], findings: Findings): StayReason | null {
  for (const [index, contentHash] of contentHashes.entries()) {
    const file = findings.get(contentHash);
    if (!file) return index === 0 ? 'unsent' : 'partMissing';
    if (file.state !== 'present') return file.state;
    if (index === 0 && file.lacksPicture) return 'noPicture';
  }
  return null;
}
