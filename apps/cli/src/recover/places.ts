import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { memoize } from 'es-toolkit';
import { createFolderNamer, createNamer, type StoredFile } from '../export/names';

export type Places = ReturnType<typeof createPlaces>;

export interface Place<File> {
  file: File;
  /** From the top of the folder that is being filled. */
  path: string;
  /** An earlier run wrote it. */
  isPresent: boolean;
}

/** Finds each file a name of its own in the folders under `root`, as an export does in one. */
export function createPlaces(root: string) {
  const namerOf = memoize(async (folder: string) => {
    await mkdir(join(root, folder), { recursive: true });
    return createNamer(join(root, folder));
  });

  return {
    folderFor: createFolderNamer(),

    /** For the files of one asset at a time. */
    async place<File extends StoredFile>(folder: string, files: File[]): Promise<Place<File>[]> {
      const placements = await (await namerOf(folder))(files);
      return placements.map(({ name, ...rest }) => ({ ...rest, path: join(folder, name) }));
    },
  };
}
