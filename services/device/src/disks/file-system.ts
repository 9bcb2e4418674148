import { type Dirent, readFile, writeFile } from 'node:fs';
import * as fs from 'node:fs/promises';
import { promisify } from 'node:util';

/** All that the device asks of the system about its disks and boot medium, as Node names it. */
export interface FileSystem {
  /** Flags are given as a number only for reading. */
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

/** For a small file, the calls of `fs/promises` cost the serving thread more than the older ones. */
export const nodeFileSystem: FileSystem = {
  ...fs,
  readFile: promisify(readFile),
  writeFile: promisify(writeFile),
};
