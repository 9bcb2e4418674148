import { execFile } from 'node:child_process';
import { copyFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createSessionStorage } from '@hearthroll/client';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { expect, onTestFinished, test } from 'vitest';
import { createSecretFiles } from '../platform/secrets';
import { folderOf, hashesIn, sha256, signedInComputer } from './support';

const run = promisify(execFile);
const WORKSPACE = join(import.meta.dirname, '../..');

test('the built program imports, exports and saves its sign-in, away from node_modules', async () => {
  const photo = await makeJpeg();
  const cwd = await folderOf({ 'a.jpg': photo });
  await run('npm', ['run', 'build'], { cwd: WORKSPACE });
  await copyFile(join(WORKSPACE, 'dist/hearthroll.cjs'), join(cwd, 'hearthroll'));
  expect(await readFile(join(cwd, 'hearthroll'), 'utf8')).toMatch(/\ncommander [\d.]+\n-+\n.*MIT/);

  const device = await startTestDevice();
  onTestFinished(() => device.stop());
  const saved = await createSessionStorage((await signedInComputer(device)).secrets).load();
  const storage = createSessionStorage(createSecretFiles(cwd));
  await storage.save({ ...saved, tokens: { ...saved.tokens, accepted: 'an earlier token' } });

  const env = {
    ...process.env,
    HEARTHROLL_CONFIG_DIR: cwd,
    HEARTHROLL_FIREBASE_API_KEY: 'unused',
    HEARTHROLL_FIREBASE_PROJECT_ID: 'demo-hearthroll',
  };
  await run('./hearthroll', ['import', 'a.jpg'], { cwd, env });
  await run('./hearthroll', ['export', 'out'], { cwd, env });
  expect(await hashesIn(join(cwd, 'out'))).toEqual({ 'a.jpg': sha256(photo) });
  expect((await storage.load()).tokens).toEqual(saved.tokens);
  await expect(run('./hearthroll', ['import', 'b.jpg'], { cwd, env })).rejects.toMatchObject({
    code: 1,
  });
});
