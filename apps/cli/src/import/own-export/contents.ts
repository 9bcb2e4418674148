import { stat } from 'node:fs/promises';
import { dirname, relative, sep } from 'node:path';
import { fold } from '@hearthroll/contracts/file-names';
import { pick } from 'es-toolkit';
import { type FileRecord, originalOf, readManifest } from '../../export/manifest';
import { SIDECAR_ENDING } from '../../export/names';
import { systemPath } from '../../platform/paths';

export type OwnExport = Awaited<ReturnType<typeof openExport>>;

export interface Manifest {
  path: string;
  assetCount: number;
  writtenAtMs: number;
}

/** `repeats` names the file that an album's link or a rendered edit was made from. */
type Claim = { kind: 'file' | 'former' | 'sidecar' } | { kind: 'repeat'; repeats: string };

/** Learns which files make an export from one folder's manifests. Throws if one is damaged. */
export async function openExport(manifestPaths: string[]) {
  const folder = dirname(manifestPaths[0] ?? '');
  const manifests: Manifest[] = [];
  const files = new Map<string, Pick<FileRecord, 'name' | 'role' | 'contentHash'>>();
  const claims = new Map<string, Claim>();
  const found = new Map<string, Claim>();

  function claim(name: string, what: Claim): void {
    if (what.kind === 'file' || !claims.has(fold(name))) claims.set(fold(name), what);
  }

  for (const path of manifestPaths) {
    const manifest = { path, assetCount: 0, writtenAtMs: (await stat(systemPath(path))).mtimeMs };
    manifests.push(manifest);
    for await (const line of readManifest(path)) {
      if (line.type === 'former') claim(line.name, { kind: 'former' });
      if (line.type !== 'asset') continue;
      manifest.assetCount += 1;
      for (const file of line.files) {
        const { name, role, links = [] } = file;
        const isRendered = role === 'rendered';
        const repeat: Claim = {
          kind: 'repeat',
          repeats: isRendered ? originalOf(line).name : name,
        };
        if (!isRendered || !files.has(name))
          files.set(name, pick(file, ['name', 'role', 'contentHash']));
        claim(name, isRendered ? repeat : { kind: 'file' });
        for (const link of links) claim(link, repeat);
      }
    }
  }

  function claimOf(key: string): Claim | undefined {
    const isSidecar =
      key.endsWith(SIDECAR_ENDING) && claims.has(key.slice(0, -SIDECAR_ENDING.length));
    return claims.get(key) ?? (isSidecar ? { kind: 'sidecar' } : undefined);
  }

  return {
    folder,
    manifests,
    /** What the manifests list, each once. */
    files: [...files.values()],
    /** By name: what `claims` has taken. */
    found,

    /** Takes this path if it is one of the export's. */
    claims(path: string): boolean {
      const name = relative(folder, path).replaceAll(sep, '/');
      const what = claimOf(fold(name));
      if (what) found.set(name, what);
      return what !== undefined;
    },
  };
}
