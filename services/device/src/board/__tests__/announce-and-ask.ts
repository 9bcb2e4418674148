/** Announces a device under each name in turn, and prints what an mDNS query then finds. */
import assert from 'node:assert';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import dns from 'dns-packet';
import { delay } from 'es-toolkit';
import { createAnnouncer } from '../mdns';

assert.deepEqual(Object.keys(networkInterfaces()), ['lo'], 'Run this in a network of its own.');
const [id, ...names] = process.argv.slice(2);
const announcer = createAnnouncer('0.0.0.0', { fault: console.error });
const socket = createSocket('udp4');
await once(socket.bind(0, '127.0.0.1'), 'listening');
socket.setMulticastInterface('127.0.0.1');

const heard = {};
socket.on('message', (bytes) => {
  for (const { type, data } of dns.decode(bytes).additionals) {
    if (type === 'A') heard.host = data;
    if (type === 'SRV') heard.port = data.port;
    if (type === 'TXT') heard.txt = Object.fromEntries(data.map((pair) => String(pair).split('=')));
  }
});

const query = dns.encode({ questions: [{ type: 'PTR', name: '_hearthroll._tcp.local' }] });
for (const name of names) {
  announcer.announce({ id, name, port: 8443 });
  while (heard.txt?.name !== name) {
    socket.send(query, 5353, '224.0.0.251');
    await delay(200);
  }
  console.log(JSON.stringify(heard));
}
socket.close();
await announcer.close();
