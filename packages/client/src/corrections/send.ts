import {
  type Correction,
  correctionReplySchema,
  type CorrectionSource,
  MAX_BATCH_SIZE,
  MAX_JSON_BODY_BYTES,
} from '@hearthroll/contracts';
import { readReply } from '../connection/replies';
import type { Session } from '../session/types';

/** Leaves room for the rest of the request. */
const MAX_BATCH_BYTES = MAX_JSON_BODY_BYTES - 1024;

function* batchesOf(corrections: Correction[]): Generator<Correction[]> {
  const encoder = new TextEncoder();
  let batch: Correction[] = [];
  let batchBytes = 0;
  for (const correction of corrections) {
    const bytes = encoder.encode(`${JSON.stringify(correction)},`).length;
    const isFull = batch.length === MAX_BATCH_SIZE || batchBytes + bytes > MAX_BATCH_BYTES;
    if (isFull && batch.length > 0) {
      yield batch;
      [batch, batchBytes] = [[], 0];
    }
    batch.push(correction);
    batchBytes += bytes;
  }
  if (batch.length > 0) yield batch;
}

/** Sets dates, places, captions and favourites, of any number of assets. It is safe to repeat. */
export async function correctAssets(
  session: Pick<Session, 'call'>,
  source: CorrectionSource,
  all: Correction[],
): Promise<{ missingIds: string[] }> {
  const missingIds: string[] = [];
  for (const corrections of batchesOf(all)) {
    const reply = await session.call('POST', '/assets/corrections', { source, corrections });
    const { missing } = readReply(correctionReplySchema, reply);
    missingIds.push(...missing.flatMap((at) => corrections[at]?.assetId ?? []));
  }
  return { missingIds };
}
