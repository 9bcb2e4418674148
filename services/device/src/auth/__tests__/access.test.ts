import { randomBytes } from 'node:crypto';
import { HearthrollError, PHONE_KEY_HEADER } from '@hearthroll/contracts';
import {
  mintEmulatorToken,
  verifyEmulatorToken,
} from '@hearthroll/dev/stand-ins/emulator-token-verifier';
import { beforeAll, expect, test } from 'vitest';
import { apiFor, BLOCK, outcomeOf, pathOf, sha256, useHome } from '../../__tests__/support';

const expired = new Set();
const home = useHome({
  verifyToken: async (token) => {
    if (expired.has(token)) throw new HearthrollError('TOKEN_EXPIRED', 'Expired');
    return verifyEmulatorToken(token);
  },
});
const tokenFor = (claims) =>
  mintEmulatorToken({ uid: home.api.account.id, deviceId: home.device.id, ...claims });
const bearing = (token) => ({ ...home.api.headers, authorization: `Bearer ${token}` });

const original = randomBytes(2 * BLOCK);
let member, asset, routes;

beforeAll(async () => {
  member = await home.join('member');
  await home.api.add(original);
  asset = await home.api.add(randomBytes(100), { partOf: sha256(original), role: 'motion' });
  const { paths } = await home.api.get('/openapi.json');
  routes = Object.entries(paths).flatMap(([pattern, methods]) =>
    Object.entries(methods).map(([method, { security }]) => ({
      method: method.toUpperCase(),
      path: pattern.replace('/api/v1', '').replace(/{\w+}/g, asset.id),
      needs: Object.keys(security[0] ?? {}).length,
    })),
  );
});

test('only the greetings and recovery are open, and only signing in does without a phone key', () => {
  const needing = (count) => routes.filter(({ needs }) => needs === count).map(({ path }) => path);
  expect(needing(0).sort()).toEqual(['/hello', '/route/proof', '/sign-in/recovery']);
  expect(needing(1).filter((path) => !path.startsWith('/sign-in'))).toEqual([]);
  expect(needing(2).length).toBeGreaterThan(20);
});

test.each([
  ['no token', 1, '401 TOKEN_MISSING', () => ({ [PHONE_KEY_HEADER]: home.api.phoneKey })],
  ['a broken token', 1, '401 TOKEN_INVALID', () => bearing('nonsense')],
  [
    "another device's token",
    1,
    '401 TOKEN_INVALID',
    () => bearing(tokenFor({ deviceId: 'other' })),
  ],
  [
    'an expired token',
    1,
    '401 TOKEN_EXPIRED',
    () => bearing(tokenFor({ expiresAt: new Date(1e12) })),
  ],
  [
    'no phone key',
    2,
    '401 PHONE_KEY_MISSING',
    () => ({ authorization: home.api.headers.authorization }),
  ],
  [
    'a made-up phone key',
    2,
    '401 PHONE_KEY_INVALID',
    () => ({ ...home.api.headers, [PHONE_KEY_HEADER]: '../x' }),
  ],
  ["another account's token", 2, '401 PHONE_KEY_INVALID', () => bearing(member.token)],
])('every route refuses %s', async (_, from, outcome, credentials) => {
  const api = apiFor(home.device, credentials());
  const { change } = await home.api.get('/timeline');
  for (const { method, path } of routes.filter(({ needs }) => needs >= from)) {
    expect(await outcomeOf(api.call(method, path)), `${method} ${path}`).toBe(outcome);
  }
  expect((await home.api.get('/timeline')).change).toBe(change);
});

test("one account reaches nothing of another's", async () => {
  const unfinished = await home.api.begin(randomBytes(3 * BLOCK));
  const finished = await home.api.begin(original);
  const json = { assetIds: [asset.id], favourite: true };
  const tries = [
    ...[
      `/assets/${asset.id}`,
      `/assets/${asset.id}/motion`,
      `/assets/${asset.id}/parts/${asset.parts[0].id}/file`,
      ...['file', 'full', 'large', 'preview', 'thumbnail'].map((name) => pathOf(asset, name)),
    ].map((path) => member.call('GET', path)),
    ...['favourite', 'delete', 'restore', 'purge'].map((action) =>
      member.call('POST', `/assets/${action}`, { json }),
    ),
    ...[unfinished, finished].flatMap(({ uploadId }) => [
      member.tus('HEAD', `/${uploadId}`),
      member.tus('DELETE', `/${uploadId}`),
      member.patch(uploadId, 0, original),
    ]),
    member.create(randomBytes(9), { partOf: sha256(original), role: 'edit' }),
  ];
  expect(new Set(await Promise.all(tries.map(outcomeOf)))).toEqual(new Set(['404 NOT_FOUND']));

  expect(await member.list()).toEqual([]);
  expect(await member.lookUp(original)).toBeUndefined();
  expect(await member.begin(original)).toMatchObject({ offset: 0, assetId: null });
  expect(await member.get('/timeline')).toMatchObject({ days: [] });
  expect(await member.get('/changes?since=0')).toMatchObject({ assets: [], removedIds: [] });
  expect(await home.api.list()).toEqual([asset]);
  expect(await home.api.offsetOf(unfinished.uploadId)).toBe(0);
});

test('at home, the last verified token outlives its expiry and a restart, and no other does', async () => {
  const tokens = [tokenFor(), tokenFor()];
  const [earlier, last] = tokens.map((token) => apiFor(home.device, bearing(token)));
  await earlier.get('/account');
  await last.get('/account');
  for (const token of tokens) expired.add(token);
  await home.device.restart();

  expect(await outcomeOf(earlier.call('GET', '/account'))).toBe('401 TOKEN_EXPIRED');
  expect(await outcomeOf(last.call('GET', '/account'))).toBe('200');
  expect(await outcomeOf(last.call('GET', '/sign-in'))).toBe('401 TOKEN_EXPIRED');
});
