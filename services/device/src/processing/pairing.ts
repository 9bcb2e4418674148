import { addPart } from '../assets/intake';
import type { KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { findPartFiles } from '../files/queries';
import type { PairingClue } from '../media';
import { findPair, insertClue } from './queries';

/**
 * Joins a Live Photo's still and clip, or a JPEG and its RAW, whichever came first. Resolves to
 * the files that no longer have a tile of their own.
 */
export async function pairUp(
  tx: Database,
  holder: KeyHolder,
  assetId: string,
  clues: PairingClue[],
  now: Date,
): Promise<string[]> {
  const { accountId, key } = holder;
  for (const { key: clue, role } of clues) {
    const clueKey = key.keyedHash('pairing', clue);
    await insertClue(tx, { account_id: accountId, clue_key: clueKey, asset_id: assetId, role });
  }

  const joined = [];
  for (const clue of clues) {
    const pair = await findPair(tx, accountId, key.keyedHash('pairing', clue.key));
    if (!pair) continue;
    for (const file of await findPartFiles(tx, holder, pair.companion_id)) {
      const place = { assetId: pair.host_id, role: pair.role, fileId: file.id, now };
      await addPart(tx, holder, place, file.details);
      joined.push(file.id);
    }
  }
  return joined;
}
