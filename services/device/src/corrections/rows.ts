import { compact } from 'es-toolkit';
import { takenAtColumns, takenAtIn } from '../assets/record';
import type { KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { timestampOf } from '../media/taken-at';
import type { AccountKey } from '../vault/account-key';
import { type Corrections, joined } from './layers';
import { type CorrectableRow, findRows, updateRows } from './queries';
import { correctedTakenAt } from './ranking';

const asStored = ({ user = {}, sidecar = {} }: Corrections) => JSON.stringify([user, sidecar]);

/** The row with other corrections; or the very same row, if they come to what it has. */
export function recorrected(
  key: AccountKey,
  row: CorrectableRow,
  change: (before: Corrections) => Corrections,
): CorrectableRow {
  const stored = key.open('assets', row);
  const before = stored.corrections ?? {};
  const corrections = change(before);
  if (asStored(corrections) === asStored(before)) return row;

  // Until the file has been read, the row alone holds the guess at its date.
  const dating = stored.dating ?? { time: timestampOf(takenAtIn(row)), isInFile: false };
  const details = { ...stored, dating, corrections };
  const isNewlyMarked = corrections.sidecar?.favourite === true && !before.sidecar?.favourite;
  return {
    id: row.id,
    ...takenAtColumns(correctedTakenAt(details) ?? takenAtIn(row)),
    favourite: row.favourite || isNewlyMarked,
    sealed: key.seal('assets', row.id, details),
  };
}

/** For assets that become one with `heirId`, inside `catalog.commit`. */
export async function passCorrectionsOn(
  tx: Database,
  { accountId, key }: KeyHolder,
  leaving: { id: string; sealed: Buffer }[],
  heirId: string,
): Promise<void> {
  const left = compact(leaving.map((row) => key.open('assets', row).corrections));
  const [heir] = left.length > 0 ? await findRows(tx, accountId, [heirId]) : [];
  if (!heir) return;
  const row = recorrected(key, heir, (own) => left.reduce(joined, own));
  await updateRows(tx, [{ ...row, favourite: heir.favourite }]);
}
