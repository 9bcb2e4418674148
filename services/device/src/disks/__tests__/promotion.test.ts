import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Folder } from '../folder';
import { inspectDisks, labelNewDisks, recordSoleDisk } from '../labels';
import { Mirror } from '../mirror';

test('a disk that has caught up is called sound only once a restart would agree', async () => {
  const root = await mkdtemp(join(tmpdir(), 'hearthroll-promotion-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const [bootMedium, ...folders] = ['state', 'a', 'b'].map((name) => new Folder(join(root, name)));
  for (const folder of [bootMedium, ...folders]) await mkdir(folder.root);
  const asAtAStart = () => inspectDisks(bootMedium, folders, 'device');
  await labelNewDisks(folders, 'device');
  await recordSoleDisk(bootMedium, (await asAtAStart())[0].diskId);
  const mirror = new Mirror(await asAtAStart(), bootMedium);
  expect(await mirror.states()).toEqual(['ok', 'degraded']);

  const promoting = mirror.pair.promote(mirror.pair.disks[1]);
  expect(await mirror.states()).toEqual(['ok', 'ok']);
  const found = await asAtAStart();
  await promoting;
  expect(found).toMatchObject([{ state: 'ok' }, { state: 'ok' }]);
});
