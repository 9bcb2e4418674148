import { basename, dirname, resolve } from 'node:path';
import { difference, groupBy } from 'es-toolkit';
import { isManifestName } from '../../export/manifest';
import { reasonOf } from '../../platform/files';
import type { LeftOut } from '../report';
import { openExport, type OwnExport } from './contents';

/** Picks Hearthroll's own exports out of the paths that a scan meets. */
export function createExportFinder() {
  const ownExports: OwnExport[] = [];
  const brokenManifests: Omit<LeftOut, 'isFailure'>[] = [];

  async function withoutExports(entries: string[]): Promise<string[]> {
    const manifests = entries.filter((path) => isManifestName(basename(path)));
    for (const ofOneFolder of Object.values(groupBy(manifests, (path) => dirname(resolve(path))))) {
      try {
        ownExports.push(await openExport(ofOneFolder));
      } catch (error) {
        brokenManifests.push(...ofOneFolder.map((path) => ({ path, reason: reasonOf(error) })));
      }
    }
    return difference(entries, manifests).filter(
      (path) => !ownExports.some((own) => own.claims(path)),
    );
  }

  return { ownExports, brokenManifests, withoutExports };
}
