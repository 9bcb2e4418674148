/**
 * A model of a disk that loses, in a power cut, every write that was not flushed: a file's bytes
 * without a flush of that file, and a new, moved or removed name without a flush of its folder.
 * What was last flushed is kept in `notesDir`, so that it outlasts the process.
 */
import { createHash } from 'node:crypto';
import * as sync from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DeviceOptions } from '@hearthroll/device';
import { sortBy } from 'es-toolkit';

/** Long enough for a flush that nobody waits for to be overtaken. */
const FLUSH_MS = 2;
const FOLDER = 'folder';

export interface ForgetfulDisk {
  notesDir: string;
  /** A pattern for the paths whose flushes do nothing, as if they had been taken out of the code. */
  ignoredFlushes?: string;
}

/** Each name's inode, unless it is a folder. */
interface Listing {
  folder: string;
  names: Record<string, string>;
}

function inodeOf(path: string): string | undefined {
  const found = sync.statSync(path, { bigint: true, throwIfNoEntry: false });
  return found && (found.isDirectory() ? FOLDER : String(found.ino));
}

export function createForgetfulDisk({
  notesDir,
  ignoredFlushes,
}: ForgetfulDisk): NonNullable<DeviceOptions['fileSystem']> {
  const noted = (name: string) => join(notesDir, name);
  const listingOf = (folder: string) => `${createHash('md5').update(folder).digest('hex')}.listing`;
  sync.mkdirSync(notesDir, { recursive: true });

  function note(name: string, content: Buffer | string): void {
    sync.writeFileSync(noted('draft'), content);
    sync.renameSync(noted('draft'), noted(name));
  }

  /** A second name keeps the file, and its inode's number, whatever becomes of the first. */
  function pin(path: string): string | undefined {
    const inode = inodeOf(path);
    if (inode && inode !== FOLDER && !sync.existsSync(noted(inode)))
      sync.linkSync(path, noted(inode));
    return inode;
  }

  const noteBytes = (inode: string) => note(`${inode}.bytes`, sync.readFileSync(noted(inode)));

  function noteNames(folder: string): void {
    const names = sync.readdirSync(folder).map((name) => [name, pin(join(folder, name))] as const);
    note(listingOf(folder), JSON.stringify({ folder, names: Object.fromEntries(names) }));
  }

  function beforeRenaming(path: string): void {
    const folder = dirname(path);
    if (sync.existsSync(folder) && !sync.existsSync(noted(listingOf(folder)))) noteNames(folder);
  }

  async function open(path: string, flags: 'r' | 'w' | 'r+' | number, mode?: number) {
    if (flags === 'w') {
      beforeRenaming(path);
      sync.closeSync(sync.openSync(path, 'a', mode));
    }
    const inode = flags === 'w' || flags === 'r+' ? pin(path) : undefined;
    if (inode && !sync.existsSync(noted(`${inode}.bytes`))) noteBytes(inode);

    const file = await fs.open(path, flags, mode);
    file.sync = file.datasync = async () => {
      await sleep(FLUSH_MS);
      if (ignoredFlushes && new RegExp(ignoredFlushes).test(path)) return;
      const flushed = inode ?? pin(path);
      if (flushed === FOLDER) noteNames(path);
      else if (flushed) noteBytes(flushed);
    };
    return file;
  }

  // Names change on this thread, so that none is halfway through a move when a folder is noted.
  return {
    ...fs,
    open,
    async writeFile(path, bytes, { mode, flush }) {
      const file = await open(path, 'w', mode);
      try {
        await file.writeFile(bytes);
        if (flush) await file.sync();
      } finally {
        await file.close();
      }
    },
    async mkdir(path, options) {
      for (let made = path; !sync.existsSync(made); made = dirname(made)) beforeRenaming(made);
      return sync.mkdirSync(path, options);
    },
    async rename(from, to) {
      [from, to].forEach(beforeRenaming);
      sync.renameSync(from, to);
    },
    async unlink(path) {
      beforeRenaming(path);
      sync.unlinkSync(path);
    },
    async rmdir(path) {
      beforeRenaming(path);
      sync.rmdirSync(path);
    },
    async rm(path, options) {
      const inside = inodeOf(path) === FOLDER ? sync.readdirSync(path, { recursive: true }) : [];
      for (const name of ['', ...inside]) beforeRenaming(join(path, String(name)));
      sync.rmSync(path, options);
    },
  };
}

/** Puts everything back as it was last flushed. The process that wrote must have ended. */
export function cutPower({ notesDir }: ForgetfulDisk): void {
  if (!sync.existsSync(notesDir)) return;
  const notes = (ending: string) =>
    sync
      .readdirSync(notesDir)
      .filter((name) => name.endsWith(ending))
      .map((name) => join(notesDir, name));

  for (const path of notes('.bytes')) {
    sync.writeFileSync(path.replace(/\.bytes$/, ''), sync.readFileSync(path));
  }
  const listings = notes('.listing').map(
    (path) => JSON.parse(sync.readFileSync(path, 'utf8')) as Listing,
  );
  for (const { folder, names } of sortBy(listings, [(listing) => listing.folder.length])) {
    if (!sync.existsSync(folder)) continue;
    for (const name of new Set([...sync.readdirSync(folder), ...Object.keys(names)])) {
      const [path, inode] = [join(folder, name), names[name]];
      if (inodeOf(path) === inode) continue;
      sync.rmSync(path, { recursive: true, force: true });
      if (inode === FOLDER) sync.mkdirSync(path);
      else if (inode) sync.copyFileSync(join(notesDir, inode), path);
    }
  }
  sync.rmSync(notesDir, { recursive: true });
}
