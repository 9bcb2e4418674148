import { startTestDevice } from '@hearthroll/dev/testing/device';
import { standInModels } from '@hearthroll/dev/stand-ins/models';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { expect, onTestFinished, test } from 'vitest';
import { folderOf, hearthroll, signedInComputer } from './support';

test('what import --wait has sent is found at once, by content too', async () => {
  const device = await startTestDevice({ createModels: standInModels });
  onTestFinished(() => device.stop());
  const ports = await signedInComputer(device);
  const run = (...args) => hearthroll(ports, args);
  const shot = { width: 64, height: 48, takenAt: '2023-12-09 10:11:12' };
  const lisbon = await folderOf({
    'tram.jpg': await makeJpeg({ ...shot, gps: { lat: 38.71, lon: -9.14 } }),
  });
  const home = await folderOf({ 'hall.jpg': await makeJpeg(shot) });

  expect((await run('import', '--wait=previews', home)).stdout).toBe('1 imported.\n');
  expect(JSON.parse((await run('list', '--json')).stdout)).toMatchObject([
    { pictureState: 'ready' },
  ]);
  expect((await run('import', '--wait', lisbon)).stdout).toBe('1 imported.\n');

  const found = await run('search', 'puppies lisbon', '2023', '--json');
  expect(JSON.parse(found.stdout)).toMatchObject([
    { fileName: 'tram.jpg', placeName: 'Lisbon, Portugal' },
  ]);
  expect((await run('search', 'hall')).stdout).toMatch(/^2023-12-09 10:11 .* hall\.jpg\n$/);
  expect(await run('search', 'zebra', '--json')).toMatchObject({
    exitCode: 0,
    stdout: '[]\n',
    stderr: '',
  });
  expect(await run('search', ' ')).toMatchObject({
    exitCode: 1,
    stderr: 'error: A search has from 1 to 200 characters.\n',
  });
});
