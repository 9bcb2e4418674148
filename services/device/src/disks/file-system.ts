import { closeSync, type Dirent, fstatSync, open, read, writeFile } from 'node:fs';
import * as fs from 'node:fs/promises';
import { promisify } from 'node:util';

/** All that the device asks of the system about its disks and boot medium, as Node names it. */
export interface FileSystem {
  /** Flags are given as a number only for a file that is there. */
  open: (path: string, flags: 'r' | 'w' | 'r+' | number, mode?: number) => Promise<fs.FileHandle>;
  readFile: (path: string) => Promise<Buffer>;
  writeFile: (
    path: string,
    bytes: Uint8Array | string,
    options: { mode: number; flush: boolean },
  ) => Promise<void>;
  readdir: (path: string, options: { withFileTypes: true }) => Promise<Dirent[]>;
  stat: (path: string) => Promise<{ size: number; mtimeMs: number }>;
  statfs: (
    path: string,
  ) => Promise<{ bsize: number; blocks: number; bfree: number; bavail: number }>;
  mkdir: (path: string, options: { recursive: true; mode: number }) => Promise<string | undefined>;
  rename: (from: string, to: string) => Promise<void>;
  unlink: (path: string) => Promise<void>;
  rmdir: (path: string) => Promise<void>;
  rm: (path: string, options: { recursive: true; force: true }) => Promise<void>;
}

const openFd = promisify(open);
const readFd = promisify(read);

/** Node hands four steps to its thread pool, though only these two can wait for a disk. */
async function readFile(path: string): Promise<Buffer> {
  const fd = await openFd(path, 'r');
  try {
    const bytes = Buffer.allocUnsafe(fstatSync(fd).size);
    let filled = 0;
    for (let bytesRead = 1; bytesRead > 0 && filled < bytes.length; filled += bytesRead) {
      ({ bytesRead } = await readFd(fd, bytes, filled, bytes.length - filled, filled));
    }
    return bytes.subarray(0, filled);
  } finally {
    closeSync(fd);
  }
}

/** For a small file, the calls of `fs/promises` cost the serving thread more than the older ones. */
export const nodeFileSystem: FileSystem = { ...fs, readFile, writeFile: promisify(writeFile) };
