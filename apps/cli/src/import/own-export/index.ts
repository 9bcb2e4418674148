/** Reads an export back, as the library that it was made from. */
import { access, constants } from 'node:fs/promises';
import type { MediaStore } from '@hearthroll/client';
import { sortBy } from 'es-toolkit';
import type { CommandContext } from '../../context';
import { systemPath } from '../../platform/paths';
import type { ShowProgress } from '../../progress';
import { DELETED, type Report } from '../report';
import type { OwnExport } from './contents';
import { statesOf } from './deleted';
import { restoreLibrary } from './library';
import { createTally, type Tally } from './tally';

interface Setting {
  context: CommandContext;
  report: Report;
  options: { dryRun?: boolean; restoreDeleted?: boolean };
}

async function rehearse(media: MediaStore, own: OwnExport, tally: Tally, restoreDeleted: boolean) {
  const files = own.files.filter(({ role }) => role !== 'rendered');
  const states = await statesOf(media, files);
  for (const { name, contentHash } of files) {
    const state = states.get(contentHash);
    if (state === 'deleted' && !restoreDeleted) {
      tally.skip(name, DELETED);
      continue;
    }
    try {
      await access(systemPath(tally.pathOf(name)), constants.R_OK);
      tally.stored(name, contentHash, !state || state === 'deleted');
      states.set(contentHash, 'ready');
    } catch (error) {
      tally.fail(name, error);
    }
  }
}

/**
 * It can be stopped and run again, and what has been changed in the library meanwhile stays.
 * Resolves to the hashes of the files that are on the device.
 */
export async function importExport(
  { context, report, options }: Setting,
  own: OwnExport,
  show: ShowProgress,
): Promise<string[]> {
  const { dryRun, restoreDeleted = false } = options;
  const tally = createTally(own, report);
  if (dryRun) {
    await rehearse(context.session.media, own, tally, restoreDeleted);
    return tally.close();
  }
  try {
    for (const manifest of sortBy(own.manifests, ['writtenAtMs']).reverse()) {
      await restoreLibrary({ context, tally, restoreDeleted }, manifest, show);
    }
  } catch (error) {
    tally.failTheRest(error);
    tally.notApplied(`The details and albums of ${own.folder}`, error);
  }
  return tally.close();
}
