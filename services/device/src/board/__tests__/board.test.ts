import { randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { announcementSchema, deviceIdOfPin, PROTOCOL_VERSION } from '@hearthroll/contracts';
import { decode, encode } from 'dns-packet';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createBoard } from '..';
import { createAnnouncer } from '../mdns';

const LOOPBACK = '127.0.0.1';

test('answers an mDNS query with its id, protocol, address and latest name', async () => {
  const id = deviceIdOfPin(randomBytes(32).toString('hex'));
  const log = { fault: vi.fn() };
  const announcer = createAnnouncer(LOOPBACK, log);
  onTestFinished(announcer.close);
  const socket = createSocket('udp4');
  onTestFinished(() => void socket.close());
  await once(socket.bind(0, LOOPBACK), 'listening');
  socket.setMulticastInterface(LOOPBACK);

  const heard = {};
  socket.on('message', (bytes) => {
    const { answers, additionals } = decode(bytes);
    for (const { name, type, data } of [...answers, ...additionals]) {
      if (name.startsWith(`hearthroll-${id.slice(0, 4)}.`)) heard[type] = data;
    }
  });
  function ask() {
    const questions = [{ type: 'PTR', name: '_hearthroll._tcp.local' }];
    socket.send(encode({ type: 'query', questions }), 5353, '224.0.0.251');
    const txt = Object.fromEntries(heard.TXT.map((entry) => entry.toString().split('=')));
    return { ...announcementSchema.parse(txt), host: heard.A, port: heard.SRV.port };
  }

  const rest = { protocol: String(PROTOCOL_VERSION), host: LOOPBACK };
  for (const name of ['Hearthroll AB12', `St. Mary’s ${'家'.repeat(29)}`]) {
    announcer.announce({ id, name, port: 8443 });
    await expect.poll(ask).toEqual({ id, name, port: 8443, ...rest });
  }
  expect(log.fault).not.toHaveBeenCalled();
});

test('a plain computer offers the folders that exist, erases neither, and needs a cable', async () => {
  const dir = await mkdtemp(join(tmpdir(), 'hearthroll-folders-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  const [a, b] = [join(dir, 'a'), join(dir, 'b')];
  const { disks, network } = createBoard({ host: LOOPBACK, diskDirs: [a, b] });
  await mkdir(a);
  await writeFile(join(a, 'letter.txt'), 'Keep me');
  expect(await disks.list()).toHaveLength(1);
  await symlink(a, b);
  expect(await disks.list()).toHaveLength(1);
  await rm(b);
  await mkdir(b);
  expect(await disks.list()).toHaveLength(2);

  await disks.prepare((await disks.list())[0], a);
  expect(await readdir(a)).toEqual(['letter.txt']);
  expect(await network.addresses()).toEqual([LOOPBACK]);
  await expect(network.joinWifi({ ssid: 'Home', password: '' })).rejects.toThrow('cable');
});
