import type { DiskCare } from './care';
import type { FileSystem } from './file-system';
import { Folder } from './folder';

export interface DiskOptions {
  /** On the boot medium. It holds the device key. */
  stateDir: string;
  diskDirs: readonly [string, string];
  /** What lies under the boot medium and both disks: Node's own, unless another is given. */
  fileSystem?: FileSystem;
  /** Without them, `diskDirs` serve as they are and nothing is ever erased. */
  diskCare?: DiskCare;
}

export function openFolders({ stateDir, diskDirs, fileSystem }: DiskOptions) {
  return {
    bootMedium: new Folder(stateDir, fileSystem),
    folders: diskDirs.map((root) => new Folder(root, fileSystem)),
  };
}
