import { Resolver } from 'node:dns/promises';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { API_PREFIX } from '@hearthroll/contracts';
import { freePort } from '@hearthroll/dev/free-port';
import { startTestRelay } from '@hearthroll/dev/testing/relay';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { PATIENTLY, useHome } from '../../__tests__/support';

const host = '127.0.0.1';
const freeAddress = async () => `${host}:${await freePort()}`;
const [authority, management, dns] = [
  await freeAddress(),
  await freeAddress(),
  await freeAddress(),
];
const directory = `https://${authority}/dir`;
const relay = await startTestRelay({ DOMAIN: 'localhost', ACME_DIRECTORY_URL: directory });
const cwd = await mkdtemp(join(tmpdir(), 'hearthroll-pebble-'));
const servers = [];

let aheadMs = 0;
const home = useHome({ relayUrl: relay.url, now: () => Date.now() + aheadMs });
const status = () => home.api.get('/route');
const browserState = async () => (await status()).browser.state;
const failures = () => home.log.filter((line) => line.includes('No certificate'));

async function get(url, options = {}) {
  const [reply] = await once(https.get(url, options), 'response');
  const { serialNumber: serial, valid_from, valid_to } = reply.socket.getPeerCertificate();
  const lifeMs = Date.parse(valid_to) - Date.parse(valid_from);
  return { status: reply.statusCode, serial, lifeMs, body: await text(reply) };
}

/** As a browser would, trusting only the authority's root. */
async function browse(path = '/') {
  const { body: ca } = await get(`https://${management}/roots/0`);
  const { hostname: servername, port } = new URL((await status()).browser.url);
  const options = { agent: false, ca, servername, headers: home.api.headers };
  return get(`https://${host}:${port}${path}`, options);
}

/** The device looks at its certificate at each heartbeat, and whenever it links. */
async function linkAgain() {
  await relay.restart(() => expect.poll(status).toMatchObject({ state: 'failed' }));
  await home.api.call('PUT', '/route', { json: { route: 'relay' } });
  await expect.poll(status).toMatchObject({ state: 'ready' });
}

async function startPebble() {
  const pebble = {
    listenAddress: authority,
    managementListenAddress: management,
    certificate: 'cert.pem',
    privateKey: 'key.pem',
    tlsPort: relay.address.port,
  };
  await writeFile(join(cwd, 'config.json'), JSON.stringify({ pebble }));
  const env = { PEBBLE_VA_NOSLEEP: '1', PEBBLE_WFE_NONCEREJECT: '0', PEBBLE_AUTHZREUSE: '0' };
  const run = execa({ cwd, env, reject: false });
  servers.push(
    run`pebble-challtestsrv -dns01 ${dns} -management ${await freeAddress()} -defaultIPv6= -http01= -https01= -tlsalpn01=`,
    run`pebble -config config.json -dnsserver ${dns}`,
  );
  const resolver = new Resolver();
  resolver.setServers([dns]);
  await vi.waitFor(() => resolver.resolve4('relay.example'), PATIENTLY);
  await vi.waitFor(() => get(directory), PATIENTLY);
}

beforeAll(async () => {
  await execa({ cwd })`openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes
    -keyout key.pem -out cert.pem -subj /CN=pebble -addext subjectAltName=IP:${host}`;
  https.globalAgent.options.ca = await readFile(join(cwd, 'cert.pem'));
});

afterAll(async () => {
  for (const server of servers) server.kill();
  await Promise.all([...servers, relay.stop()]);
  await rm(cwd, { recursive: true });
});

it('says that the authority is out of reach, and waits before it asks again', async () => {
  await home.api.call('PUT', '/route', { json: { route: 'relay' } });
  await expect.poll(browserState).toBe('failed');
  await startPebble();
  await linkAgain();
  expect(await browserState()).toBe('failed');
  expect(failures()).toEqual([expect.stringContaining('could not be reached')]);
});

it('gets a certificate that browsers trust, and serves no account API under it', async () => {
  aheadMs = 6 * 60_000;
  await linkAgain();
  await expect.poll(browserState).not.toBe('requesting');
  expect(failures().slice(1)).toEqual([]);
  expect((await status()).browser.url).not.toContain(home.device.id);
  for (const path of ['/hello', '/assets']) {
    expect((await browse(API_PREFIX + path)).status).toBe(404);
  }
});

it('keeps it across a restart, and renews it when a third of its life is left', async () => {
  const { serial, lifeMs } = await browse();
  aheadMs = 0.65 * lifeMs;
  await home.device.restart();
  expect(await browserState()).toBe('ready');
  await linkAgain();
  expect((await browse()).serial).toBe(serial);

  aheadMs = 0.68 * lifeMs;
  await linkAgain();
  await expect.poll(async () => failures()[1] ?? (await browse()).serial).not.toBe(serial);
  expect(failures().slice(1)).toEqual([]);
});
