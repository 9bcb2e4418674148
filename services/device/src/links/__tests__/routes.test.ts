import { readFile, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { once } from 'node:events';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { freePort } from '@hearthroll/dev/free-port';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { startTestRelay } from '@hearthroll/dev/testing/relay';
import { readZip } from '@hearthroll/dev/testing/zip';
import { browserName } from '@hearthroll/relay/wire';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { sha256, useHome } from '../../__tests__/support';
import { itemUrl, share, shownBy } from './support';

const host = '127.0.0.1';
const relay = await startTestRelay({ DOMAIN: 'localhost' });
const tunnelPort = await freePort();
const home = useHome({ relayUrl: relay.url, tunnelPort, linkPort: await freePort() });
afterAll(() => relay.stop());

let photo, link;
beforeAll(async () => {
  photo = await home.api.add(await makeJpeg(), { filename: 'lake.jpg' });
  link = await share(home.api, [photo]);
});

const choose = (route, routeUrl) => home.api.call('PUT', '/route', { json: { route, routeUrl } });
async function present() {
  const { reach, links } = await home.api.get(`/albums/${link.albumId}/links`);
  return { reach, url: links[0].url };
}

/** As an authority would have left it. */
async function issueCertificate(name) {
  const cwd = home.device.stateDir;
  await execa({ cwd })`openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes
    -keyout key.pem -out cert.pem -subj /CN=links -addext subjectAltName=DNS:${name}`;
  const [key, cert] = await Promise.all(
    ['key.pem', 'cert.pem'].map((file) => readFile(join(cwd, file), 'utf8')),
  );
  await writeFile(
    join(cwd, 'browser-certificate.json'),
    JSON.stringify({ directory: '', key, cert }),
  );
  return cert;
}

it("has the tunnel's address on that route", async () => {
  await choose('tunnel', 'photos.example.com');
  expect(await present()).toEqual({
    reach: 'tunnel',
    url: `https://photos.example.com/s/${link.token}`,
  });
  expect(await shownBy({ url: `http://${host}:${tunnelPort}/s/${link.token}` })).toEqual([
    photo.id,
  ]);
});

it('keeps its home address, and says so, where the relay gives no certificates', async () => {
  await choose('relay');
  expect(await present()).toEqual({ reach: 'relayWithoutLinks', url: link.url });
});

it("opens through the relay under the browsers' name, which has no account API", async () => {
  const servername = browserName(home.device.id, 'localhost');
  const ca = await issueCertificate(servername);
  const { port } = relay.address;
  async function browse(url, headers) {
    const path = new URL(url, link.url).pathname;
    const [reply] = await once(
      get({ host, port, path, servername, ca, headers, agent: false }),
      'response',
    );
    return { status: reply.statusCode, body: await buffer(reply) };
  }

  await home.device.restart();
  await expect.poll(async () => String((await browse(link.url)).body)).toContain('lake.jpg');
  expect(sha256((await browse(itemUrl(link, photo))).body)).toBe(photo.contentHash);
  expect(await readZip((await browse(`${link.url}/album.zip`)).body)).toHaveLength(1);
  expect((await browse('/api/v1/assets', home.api.headers)).status).toBe(404);

  const url = `https://${servername}:${port}/s/${link.token}`;
  expect(await present()).toEqual({ reach: 'relay', url });
  expect(await shownBy(link)).toEqual([photo.id]);
  await relay.restart(() => expect.poll(present).toEqual({ reach: 'routeDown', url }));
});
