import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { orderBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { folderOf, userOn } from '../../__tests__/support';
import { describeLibrary, upload } from '../../export/__tests__/sample-library';

let device;
beforeAll(async () => void (device = await startTestDevice()));
afterAll(() => device?.stop());

const FULL = JSON.stringify({ code: 'DEVICE_FULL', message: 'Full.', params: {} });

// A photo and its copy have one date, so their random ids decide which the device lists first.
test.each(['asc', 'desc'])(
  'a stopped import tells a photo from its unfinished copy, listed by their parts %s',
  async (order) => {
    const [anna, ben] = [await userOn(device, 'anna'), await userOn(device, 'ben')];
    const id = await upload(anna.session, await makeJpeg(), 'a.jpg');
    const { contentHash: partOf } = await anna.session.media.getAsset(id);
    for (const name of ['first edit.jpg', 'second edit.jpg']) {
      await upload(anna.session, await makeJpeg(), name, { partOf, role: 'edit' });
    }
    await anna.session.media.edit(id, { edit: { rotate: 90 }, mode: 'copy' });
    const out = await folderOf();
    await anna.run('export', out);

    const { request } = ben.ports.transport;
    ben.ports.transport.request = async (call) =>
      call.url.endsWith('/edits') ? { status: 507, headers: {}, body: FULL } : request(call);
    expect((await ben.run('import', out)).exitCode).toBe(1);

    ben.ports.transport.request = async (call) => {
      const reply = await request(call);
      if (!call.url.includes('/assets?')) return reply;
      const page = JSON.parse(reply.body);
      const assets = orderBy(page.assets, [({ parts }) => parts.length], [order]);
      return { ...reply, body: JSON.stringify({ ...page, assets }) };
    };
    expect((await ben.run('import', out, '--wait=previews')).exitCode).toBe(0);
    expect(await describeLibrary(ben.session)).toEqual(await describeLibrary(anna.session));
  },
);
