import type { MediaStore } from '@hearthroll/client';
import { noop } from 'es-toolkit';
import { waitForDevice } from '../wait';
import { ridingOutDrops, stopsAllWork } from '../../patience';
import { type AssetRecord, originalOf } from '../../export/manifest';
import type { Sender } from './files';
import type { Tally } from './tally';

export const hasVersions = ({ edit, files }: AssetRecord) =>
  edit !== undefined || files.some(({ role }) => role === 'edit' || role === 'earlier');

/** Makes the asset show what it showed. The device renders an edit anew, so it can be undone. */
export async function showAsBefore(
  { media, sender, tally }: { media: MediaStore; sender: Sender; tally: Tally },
  record: AssetRecord,
  assetId: string,
): Promise<void> {
  const { edit, files } = record;
  const patiently = <Result>(work: () => Promise<Result>) => ridingOutDrops(media, work);
  const { versions, currentVersionId } = await patiently(() => media.listVersions(assetId));
  const versionOf = (name: string) =>
    versions.find((version) => !version.edit && version.contentHash === tally.hashOf(name));
  const uploaded = files.filter(({ role }) => role !== 'rendered');
  // Any other version was made here, after the export.
  if (!uploaded.some(({ name }) => versionOf(name)?.id === currentVersionId)) return;

  const original = versionOf(originalOf(record).name);
  const base = record.shows ? versionOf(record.shows) : original;
  const wasReplaced = original?.role === 'earlier';
  if (wasReplaced) await patiently(() => media.revert(assetId, original.id));
  if (base && (wasReplaced || base.id !== currentVersionId)) {
    await patiently(() => media.revert(assetId, base.id));
  }
  if (!edit) return;

  try {
    if (!base) throw new Error('The file that it was made from did not arrive.');
    await waitForDevice(media, [base.contentHash], noop);
    await patiently(() => media.edit(assetId, { edit, mode: 'replaceThis' }));
  } catch (error) {
    // What was cut away must stay out of sight on a device that cannot render it, too.
    const rendered = files.find(({ role }) => role === 'rendered');
    if (!rendered || stopsAllWork(error)) throw error;
    await sender.sendPart(record, rendered, assetId);
    if (!tally.hashOf(rendered.name)) throw error;
  }
}
