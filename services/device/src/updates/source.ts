import { createHash } from 'node:crypto';
import { text } from 'node:stream/consumers';
import type { UpdateFailure } from '@hearthroll/contracts';
import { type Archive, type Manifest, verifyManifest } from './manifest';

const MAX_MANIFEST_BYTES = 128 * 1024;
/** A phone waits for this, so it is shorter than a phone's own patience. */
const CHECK_TIMEOUT_MS = 8000;

export interface UpdateSource {
  /** The manifest's address. */
  url: string;
  publicKey: string;
}

/** Undefined where neither is set. One without the other is a mistake. */
export function readUpdateSource(settings: {
  UPDATE_URL?: string;
  UPDATE_PUBLIC_KEY?: string;
}): UpdateSource | undefined {
  const { UPDATE_URL: url, UPDATE_PUBLIC_KEY: publicKey } = settings;
  if (url && publicKey) return { url, publicKey };
  if (url || publicKey) throw new Error('Set both UPDATE_URL and UPDATE_PUBLIC_KEY, or neither.');
}

export class UpdateError extends Error {
  readonly code: UpdateFailure;

  constructor(code: UpdateFailure) {
    super(`The update failed: ${code}`);
    this.code = code;
  }
}

async function* fetchAtMost(url: URL | string, maxBytes: number, signal: AbortSignal) {
  const reply = await fetch(url, { signal });
  if (!reply.ok || !reply.body) {
    await reply.body?.cancel();
    throw new UpdateError('downloadFailed');
  }
  let received = 0;
  for await (const chunk of reply.body as AsyncIterable<Uint8Array>) {
    received += chunk.length;
    if (received > maxBytes) throw new UpdateError('tampered');
    yield chunk;
  }
}

export function fetchManifest({
  url,
  publicKey,
}: UpdateSource): Promise<Manifest | 'unreachable' | 'untrusted'> {
  return text(fetchAtMost(url, MAX_MANIFEST_BYTES, AbortSignal.timeout(CHECK_TIMEOUT_MS))).then(
    (signed) => verifyManifest(signed, publicKey).catch(() => 'untrusted' as const),
    () => 'unreachable',
  );
}

/** Ends in an error unless it has given exactly the bytes that were signed. */
export async function* fetchArchive(
  source: UpdateSource,
  { fileName, byteSize, sha256 }: Archive,
  signal: AbortSignal,
) {
  const hash = createHash('sha256');
  for await (const chunk of fetchAtMost(new URL(fileName, source.url), byteSize, signal)) {
    hash.update(chunk);
    yield chunk;
  }
  if (hash.digest('hex') !== sha256) throw new UpdateError('tampered');
}
