import { webcrypto } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hearthroll/contracts';
import * as x509 from '@peculiar/x509';
import { noop, range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { Folder } from '../../disks/folder';
import { loadBrowserCertificate } from '../browser-certificate';

const NAME = 'home.relay.example';
const START_MS = Date.UTC(2027, 0, 1);
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** The example in RFC 9773. */
const ISSUER_KEY_ID = '69885b6b87464041e1b37b847ba0ae2cde01c8d4';
const SERIAL = '0087654321';
const RENEWAL_INFO_PATH = '/renewal/aYhba4dGQEHhs3uEe6CuLN4ByNQ.AIdlQyE';

async function chainOf(lifeMs) {
  const common = {
    notBefore: new Date(START_MS),
    notAfter: new Date(START_MS + lifeMs),
    signingAlgorithm: ALGORITHM,
    keys: await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']),
  };
  const extensions = [
    new x509.SubjectAlternativeNameExtension([{ type: 'dns', value: NAME }]),
    new x509.AuthorityKeyIdentifierExtension(ISSUER_KEY_ID),
  ];
  const make = (more) => x509.X509CertificateGenerator.createSelfSigned({ ...common, ...more });
  return [await make({ serialNumber: SERIAL, extensions }), await make({})].join('\n');
}

/** A device with a clock to set, and an authority that checks nothing and issues one chain. */
async function startDevice(lifeMs = 90 * DAY_MS) {
  let ageMs = 0;
  const asked = [];
  const authority = createServer(({ url }, response) => {
    asked.push({ url, ageMs });
    const { status = 200, headers, body = {} } = replies[url] ?? { status: 404 };
    response.writeHead(status, { 'replay-nonce': 'nonce', location: at(url), ...headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(authority, 'listening');
  const at = (path) => `http://127.0.0.1:${authority.address().port}${path}`;
  const replies = {
    '/': {
      body: {
        newNonce: at('/nonce'),
        newAccount: at('/account'),
        newOrder: at('/order'),
        renewalInfo: at('/renewal'),
      },
    },
    '/nonce': {},
    '/account': { status: 201 },
    '/order': { status: 201, body: { authorizations: [], finalize: at('/finalize') } },
    '/finalize': { body: { status: 'valid', certificate: at('/chain') } },
    '/chain': { body: await chainOf(lifeMs) },
  };

  const bootMedium = new Folder(await mkdtemp(join(tmpdir(), 'hearthroll-renewal-')));
  onTestFinished(async () => {
    authority.close();
    await rm(bootMedium.root, { recursive: true });
  });
  const reasons = [];
  const log = { fault: (_what, _error, { why }) => reasons.push(why) };
  const context = { bootMedium, log, now: () => START_MS + ageMs };
  const certificate = await loadBrowserCertificate(context, NAME, noop);

  return {
    replies,
    reasons,
    state: certificate.state,
    timesOf: (path) => asked.filter(({ url }) => url === path).map(({ ageMs }) => ageMs),
    async heartbeatsAt(...agesMs) {
      for (ageMs of agesMs) await certificate.keepFresh(at('/'));
    },
  };
}

const windowFrom = (ageMs) => ({
  body: {
    suggestedWindow: {
      start: new Date(START_MS + ageMs),
      end: new Date(START_MS + ageMs + DAY_MS),
    },
  },
});

it.each([
  [90 * 24, 60 * 24],
  [64 * 24, 1024],
  [45 * 24, 30 * 24],
  [160, 80],
])('unadvised, renews a certificate of %i hours after %i', async (life, due) => {
  const device = await startDevice(life * HOUR_MS);
  await device.heartbeatsAt(0, due * HOUR_MS - 1, due * HOUR_MS);
  expect(device.timesOf('/order')).toEqual([0, due * HOUR_MS]);
  expect(device.state()).toBe('ready');
});

it('asks every six hours when to renew, and renews early when told to', async () => {
  const device = await startDevice();
  const hours = (...each) => each.map((hour) => hour * HOUR_MS);
  device.replies[RENEWAL_INFO_PATH] = windowFrom(59 * DAY_MS);
  await device.heartbeatsAt(...hours(0, 48));
  device.replies[RENEWAL_INFO_PATH] = windowFrom(56 * HOUR_MS);
  await device.heartbeatsAt(...hours(53, 54, 55, 56));
  expect(device.timesOf(RENEWAL_INFO_PATH)).toEqual(hours(48, 54));
  expect(device.timesOf('/order')).toEqual(hours(0, 56));
  expect(device.reasons).toEqual([]);
});

it('finds no fault with an authority that gives no such advice', async () => {
  const device = await startDevice();
  delete device.replies['/'].body.renewalInfo;
  await device.heartbeatsAt(0, 2 * DAY_MS, 3 * DAY_MS);
  expect([device.timesOf('/order'), device.reasons]).toEqual([[0], []]);
});

it('fails fewer than five times in an hour', async () => {
  const device = await startDevice();
  device.replies['/order'] = { status: 403 };
  await device.heartbeatsAt(...range(0, 2 * HOUR_MS, MINUTE_MS));
  expect(device.timesOf('/order').map((ms) => ms / MINUTE_MS)).toEqual([0, 5, 15, 35, 75]);
});

it.each([
  ['/order', 429, 'seconds', () => 3.5 * 3600],
  ['/order', 429, 'a date', () => new Date(Date.now() + 3.5 * HOUR_MS).toUTCString()],
  ['/', 503, 'seconds', () => 3.5 * 3600],
])('waits as long as %s asks with a %i, in %s', async (path, status, _, wait) => {
  const device = await startDevice();
  const body = { detail: 'too many certificates' };
  device.replies[path] = { status, headers: { 'retry-after': wait() }, body };
  await device.heartbeatsAt(0, 3 * HOUR_MS, 4 * HOUR_MS);
  expect(device.timesOf(path)).toEqual([0, 4 * HOUR_MS]);
  expect(device.reasons[0]).toContain(body.detail);
});

it('takes less than one certificate in 34 hours when its clock runs far ahead', async () => {
  const device = await startDevice();
  const aheadMs = 365 * DAY_MS;
  await device.heartbeatsAt(...range(aheadMs, aheadMs + 4 * DAY_MS, HOUR_MS));
  expect(device.timesOf('/order').map((ms) => (ms - aheadMs) / HOUR_MS)).toEqual([0, 36, 72]);
});
