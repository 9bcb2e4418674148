/** Backs pictures up to the built server that it is given, and prints what is then found. */
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { getOneMessage } from 'execa';
import { sample, upload } from '../../../../../bench/upload';

const { entry, folder, pictures, searches } = await getOneMessage();
const { createModels, startDevice } = await import(entry);
const device = await startTestDevice({ createModels, freeTextSource: { folder } }, startDevice);
try {
  const { headers } = await device.signUp('owner', 'owner');
  const get = async (path) => (await device.call(path, { headers })).json();
  for (const name of ['faces', 'free-text']) {
    const json = { ...headers, 'content-type': 'application/json' };
    await device.call(`/vision/${name}`, {
      method: 'PUT',
      headers: json,
      body: '{"enabled":true}',
    });
  }
  for (const [name, bytes] of Object.entries(pictures)) {
    await upload(device.call, headers, sample(name, Buffer.from(bytes)));
  }
  const isBusy = async () => (await get('/tasks')).tasks.some(({ state }) => state === 'running');
  while ((await isBusy()) || (await isBusy())) await sleep(200);

  const found = {};
  for (const words of searches) {
    found[words] = (await get(`/search?q=${words}`)).assets.map((asset) => asset.fileName);
  }
  const peopleCount = (await get('/people?shelf=seenOnce')).people.length;
  console.log(JSON.stringify({ networks: Object.keys(networkInterfaces()), found, peopleCount }));
} finally {
  await device.stop();
}
