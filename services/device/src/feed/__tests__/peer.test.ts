import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { MAX_PEER_PICTURE_BYTES, MAX_POST_ASSETS, PEER_TIME_LIMITS } from '@hearthroll/contracts';
import { makeDeviceKey } from '@hearthroll/dev/testing/relay';
import { mapValues, noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { makeCertificate } from '../../../../../packages/client/src/connection/__tests__/tunnel-proxy';
import { proveTunnel } from '../../remote/tunnel';
import { isOnTheInternet } from '../peer-address';
import { openPeerOffers } from '../peer-offers';

const GRANT = 'ab'.repeat(16);
const ITEM = {
  id: randomUUID(),
  currentVersionId: randomUUID(),
  kind: 'photo',
  contentHash: 'c'.repeat(64),
  fileName: 'a.jpg',
  mimeType: 'image/jpeg',
  byteSize: 10,
  takenAt: '2024-05-01T10:00:00+02:00',
  width: 4,
  height: 3,
  durationMs: null,
  pictureState: 'ready',
  thumbHash: null,
};
const UNREACHABLE = { code: 'FRIEND_UNREACHABLE' };

const [friend, impostor, tunnel] = [
  await makeDeviceKey(),
  await makeDeviceKey(),
  await makeCertificate(),
];

/** A server of the test's own, where the friend's device is said to be. */
async function peerThat(answer, { kind = 'relay', tls = friend.tls, limits } = {}) {
  const asked = [];
  const server = createServer(tls, (request, response) => {
    const url = new URL(request.url, away.url);
    asked.push(url.pathname.split('/').at(-1));
    answer(response, url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const cut = new AbortController();
  onTestFinished(() => (cut.abort(), server.close().closeAllConnections()));
  const away = { kind, url: `https://127.0.0.1:${server.address().port}` };
  const terms = { isVouchedFor: true, signal: cut.signal, ca: tunnel.cert, limits };
  return { asked, cut, ...openPeerOffers({ deviceId: friend.deviceId, away, ...terms }) };
}

const listing = (items) => (response) => response.end(JSON.stringify({ listings: [items] }));

test("only addresses on the internet count, and not the home's own", () => {
  const networks = ['192.168.1.20/24', '2a02:8070:1:2::20/64'];
  const near = `127.0.0.1 0.0.0.0 10.1.2.3 172.16.0.9 192.168.7.1 169.254.3.4 100.64.0.1 224.0.0.251
    255.255.255.255 :: ::1 fe80::1 fd12::1 ::ffff:192.168.7.1 64:ff9b::a01:203 2a02:8070:1:2::1`;
  const far = ['20.30.40.50', '2a02:8070:9:9::1'];
  const all = [...near.split(/\s+/), ...far];
  expect(all.filter((address) => isOnTheInternet(address, networks))).toEqual(far);
});

test('behind a relay, another certificate is told nothing', async () => {
  const peer = await peerThat(listing([ITEM]), { tls: impostor.tls });
  await expect(peer.list([GRANT])).rejects.toMatchObject(UNREACHABLE);
  expect(peer.asked).toEqual([]);
});

test.each([
  ['the friend', friend, undefined, ['proof', 'listings']],
  ['another device', impostor, undefined, ['proof']],
  ['the friend, for another URL', friend, 'https://elsewhere.invalid', ['proof']],
])('a tunnel that is signed for by %s', async (_, signer, signedUrl, asked) => {
  function answer(response, { origin, searchParams }) {
    const nonce = searchParams.get('nonce');
    if (!nonce) return listing([ITEM])(response);
    response.end(JSON.stringify(proveTunnel(signer.tls, signedUrl ?? origin, nonce)));
  }
  const peer = await peerThat(answer, { kind: 'tunnel', tls: tunnel });
  const outcome = await peer.list([GRANT]).catch((error) => error);
  expect(outcome).toMatchObject(asked.includes('listings') ? [[ITEM]] : UNREACHABLE);
  expect(peer.asked).toEqual(asked);
});

const list = (peer) => peer.list([GRANT]);
const thumbnail = (peer) => peer.download(GRANT, ITEM, 'thumbnail');
const file = async (peer) => buffer((await peer.download(GRANT, ITEM, 'file')).source.read(0, 10));
const hugePicture = 'RIFF0000WEBP'.padEnd(MAX_PEER_PICTURE_BYTES.thumbnail + 1);

test.each([
  ['a redirect', list, (response) => response.writeHead(307, { location: '/elsewhere' }).end()],
  ['no JSON', list, (response) => response.end('<html>')],
  ['too many items', list, listing(Array(MAX_POST_ASSETS + 1).fill(ITEM))],
  ['a path for an id', list, listing([{ ...ITEM, id: '../../account' }])],
  ['a page for a picture', thumbnail, (response) => response.end('<html>')],
  ['too large a picture', thumbnail, (response) => response.end(hugePicture)],
  ['too few bytes', file, (response) => response.writeHead(206).end('short')],
  ['too many bytes', file, (response) => response.writeHead(206).end('rather too long')],
])('%s is not taken', async (_, ask, answer) => {
  const peer = await peerThat(answer);
  await expect(ask(peer)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  expect(peer.asked).toHaveLength(1);
});

test('odd details give way to harmless ones', async () => {
  const odd = { mimeType: 'text/html', fileName: `${'n'.repeat(999)}.jpg`, width: -1, extra: 1 };
  const [[item]] = await list(await peerThat(listing([{ ...ITEM, ...odd }])));
  const fileName = `${'n'.repeat(251)}.jpg`;
  expect(item).toEqual({ ...ITEM, mimeType: 'application/octet-stream', fileName, width: null });
});

function drip(response) {
  const dripping = setInterval(() => response.write(' '), 20);
  response.on('close', () => clearInterval(dripping));
}

test.each([
  ['never finishes the handshake', 'connectMs', noop, { ...friend.tls, SNICallback: noop }],
  ['never answers', 'silenceMs', noop, friend.tls],
  ['falls silent half-way', 'silenceMs', (response) => response.write('{'), friend.tls],
  ['drips its answer', 'answerMs', drip, friend.tls],
  ['never ends its answer', 'longestAnswerMs', drip, friend.tls],
])('a peer that %s is given up after %s', async (_, limit, answer, tls) => {
  const limits = { ...mapValues(PEER_TIME_LIMITS, () => 1e9), [limit]: 200 };
  const peer = await peerThat(answer, { tls, limits });
  await expect(list(peer)).rejects.toMatchObject(UNREACHABLE);
});

test('hanging up ends an answer that has stalled', async () => {
  const peer = await peerThat((response) => response.writeHead(206).write('half'));
  const pieces = (await peer.download(GRANT, ITEM, 'file')).source.read(0, 10);
  await pieces.next();
  peer.cut.abort();
  await expect(pieces.next()).rejects.toMatchObject(UNREACHABLE);
});
