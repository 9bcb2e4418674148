import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { SecretStore } from '@hearthroll/client';
import writeFileAtomic from 'write-file-atomic';

/** One file for each secret, replaced whole, that only its owner can read. */
export function createSecretFiles(configDir: string): SecretStore {
  const pathOf = (name: string) => join(configDir, `${encodeURIComponent(name)}.secret`);
  return {
    getItem: (name) =>
      readFile(pathOf(name), 'utf8').catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    async setItem(name, value) {
      await mkdir(configDir, { recursive: true, mode: 0o700 });
      await writeFileAtomic(pathOf(name), value, { mode: 0o600 });
    },
    removeItem: (name) => rm(pathOf(name), { force: true }),
  };
}
