import { randomBytes, randomUUID } from 'node:crypto';
import { GRANT_HEADER, HearthrollError, PHONE_KEY_HEADER } from '@hearthroll/contracts';
import { queryOnce } from '@hearthroll/dev/database';
import {
  mintEmulatorToken,
  verifyEmulatorToken,
} from '@hearthroll/dev/stand-ins/emulator-token-verifier';
import { standInModels } from '@hearthroll/dev/stand-ins/models';
import { mapValues, range, xor } from 'es-toolkit';
import { beforeAll, expect, test, vi } from 'vitest';
import { apiFor, outcomeOf, PATIENTLY, useHome } from '../../__tests__/support';
import { contentsOf, furnish } from './access-belongings';
import { requestFor, routesOf } from './access-requests';

/** Under these, a route deals with its caller's own things. */
const PERSONAL =
  /^\/(account|albums|assets|categories|changes|events|faces|files|folders|friends|import-marks|links|memories|people|phones|places|posts|search|tasks|timeline|uploads)\b/;

/** Any other route that needs a phone key must refuse a member, so a new one starts as the owner's. */
const FOR_MEMBERS_TOO = [
  ...['device', 'diagnostics', 'disks', 'openapi.json', 'relatives'].map((name) => `GET /${name}`),
  ...['GET /countries', 'GET /route', 'GET /towns', 'GET /update', 'GET /vision'],
  ...['POST /update/check', 'POST /versions/lookup', 'PUT /vision/faces'],
];

/** Ids that only filter, or that the caller chooses. Another's must count as an unknown one. */
const TAKES_ANY = {
  'GET /account/passwords/{id}': ['passwordChange'],
  'PUT /account/passwords/{id}': ['passwordChange'],
  'POST /albums/{id}/assets/remove': ['asset'],
  'POST /albums/imports': ['contentHash'],
  'POST /assets/corrections': ['asset', 'contentHash'],
  'GET /files/damaged': ['file'],
  'POST /files/lookup': ['contentHash'],
  'POST /files/presence': ['contentHash'],
  'POST /files/verify': ['contentHash'],
  'POST /import-marks': ['contentHash'],
  'POST /import-marks/lookup': ['contentHash'],
  'GET /search': ['person'],
  'GET /search/suggestions': ['person'],
  'PUT /posts/{id}': ['post'],
  'DELETE /posts/{id}': ['post'],
  'GET /posts/{id}/pictures': ['post'],
  'PUT /friends/{id}/posts': ['post'],
  'POST /friends/{id}/pictures': ['post'],
  'POST /friends/{id}/remove': ['friend'],
  'POST /versions/lookup': ['version'],
};

const expired = new Set();
const home = useHome({
  createModels: standInModels,
  verifyToken: async (token) => {
    if (expired.has(token)) throw new HearthrollError('TOKEN_EXPIRED', 'Expired');
    return verifyEmulatorToken(token);
  },
});
const tokenFor = (claims) =>
  mintEmulatorToken({ uid: home.api.account.id, deviceId: home.device.id, ...claims });
const bearing = (token) => ({ ...home.api.headers, authorization: `Bearer ${token}` });

let owner, member, routes;

beforeAll(async () => {
  const friend = await home.join('friend');
  owner = await furnish(home.api, friend, 'Zanzibar');
  member = await furnish(await home.join('member'), friend, 'Timbuktu');
  routes = routesOf(await owner.get('/openapi.json'));
});

const withOwnIds = (route, { ids }) =>
  requestFor(route, { account: member.account.id, next: (kind) => ids[kind] });

async function expectNoWork() {
  const due = 'select from graphile_worker.jobs where run_at <= now()';
  expect(await queryOnce(home.device.databaseUrl, due)).toEqual([]);
  for (const api of [owner, member]) expect(await api.get('/tasks')).toEqual({ tasks: [] });
}

/** The rows and files that differ after `work`, which starts once the device is at rest. */
async function changedBy(work) {
  await vi.waitFor(expectNoWork, PATIENTLY);
  const before = await vi.waitFor(async () => {
    const first = await contentsOf(home.device);
    await expectNoWork();
    expect(xor(first, await contentsOf(home.device))).toEqual([]);
    return first;
  }, PATIENTLY);
  await work();
  return xor(before, await contentsOf(home.device));
}

/** Every way of putting another's ids among one's own, in each direction. */
function mixtures() {
  const pairs = [
    [owner, member],
    [member, owner],
    [member, owner].map((api) => ({ ...api, ids: { ...api.ids, ...api.otherIds } })),
  ];
  return pairs.flatMap(([caller, other]) =>
    routes.flatMap((route) =>
      range(1, 2 ** route.kinds.length).map((mask) => {
        const isForeign = (place) => mask & (1 << place);
        const kinds = route.kinds.filter((_, place) => isForeign(place));
        const isFree = (kind) => TAKES_ANY[route.name]?.includes(kind);

        async function answerWith(foreign) {
          let place = 0;
          const [method, path, { headers, ...content }] = requestFor(route, {
            account: other.account.id,
            next(kind, isRequired) {
              if (isForeign(place++)) return foreign[kind];
              // Under an id that is in use, it would count as a repeat and go unread.
              if (route.method === 'PUT' && isFree(kind)) return randomUUID();
              return isRequired ? caller.ids[kind] : undefined;
            },
          });
          headers[GRANT_HEADER] = caller.grant;
          const reply = await caller.call(method, path, { headers, ...content });
          return `${reply.status} ${await reply.text()}`.replace(/\b[0-9a-f]{32}\b/g, 'new grant');
        }

        const label = `${route.name} by ${caller.account.username}, with another's ${kinds}`;
        async function check(status) {
          const madeUp = mapValues(other.ids, (id) =>
            id.includes('-') ? randomUUID() : randomBytes(id.length / 2).toString('hex'),
          );
          const answer = await answerWith(other.ids);
          expect.soft(answer, label).toMatch(status);
          expect.soft(answer, label).toBe(await answerWith(madeUp));
        }
        return { caller, takesAny: kinds.every(isFree), check };
      }),
    ),
  );
}

test('only greetings, recovery and grants are open, and only signing in does without a phone key', () => {
  const needing = (count) => routes.filter(({ needs }) => needs === count).map(({ name }) => name);
  expect(new Set(needing(0))).toEqual(
    new Set([
      'GET /hello',
      'GET /route/proof',
      'POST /sign-in/recovery',
      'POST /peer/listings',
      'GET /peer/assets/{id}/versions/{currentVersionId}/playable',
      'GET /peer/assets/{id}/versions/{currentVersionId}/{rendition}',
    ]),
  );
  expect(needing(1).filter((name) => !name.includes(' /sign-in'))).toEqual([]);
  expect(needing(2).length).toBeGreaterThan(90);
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
])('every route refuses %s, and changes nothing', async (_, from, outcome, credentials) => {
  const api = apiFor(home.device, credentials());
  const changes = await changedBy(async () => {
    for (const route of routes.filter(({ needs }) => needs >= from)) {
      expect.soft(await outcomeOf(api.call(...withOwnIds(route, owner))), route.name).toBe(outcome);
    }
  });
  expect(changes).toEqual([]);
});

test("every route of the owner's refuses a member, and changes nothing", async () => {
  const ownersOnly = routes.filter(
    ({ name, pattern, needs }) =>
      needs === 2 && !PERSONAL.test(pattern) && !FOR_MEMBERS_TOO.includes(name),
  );
  expect(ownersOnly.length).toBeGreaterThan(10);
  const changes = await changedBy(async () => {
    for (const route of ownersOnly) {
      const outcome = await outcomeOf(member.call(...withOwnIds(route, member)));
      expect.soft(outcome, route.name).toBe('403 OWNER_ONLY');
    }
  });
  expect(changes).toEqual([]);
});

test("every route refuses another's ids just as it does unknown ones, and changes nothing", async () => {
  expect(new Set(routes.flatMap(({ kinds }) => kinds))).toEqual(new Set(Object.keys(owner.ids)));
  const changes = await changedBy(async () => {
    for (const { takesAny, check } of mixtures()) {
      if (!takesAny) await check(/^404 |^409 .*(FRIEND_REMOVED|CHANGE_REPLACED)/);
    }
  });
  expect(changes).toEqual([]);
});

test("with their own ids, each reads their own things and nothing of the other's", async () => {
  const reading = routes.filter(({ name }) => /^GET (?!\/events|\/route\/proof)/.test(name));
  for (const [caller, other] of [
    [owner, member],
    [member, owner],
  ]) {
    let read = '';
    for (const route of reading) {
      const ids = route.name.endsWith('/keyframes') ? caller.otherIds : caller.ids;
      const [method, path] = withOwnIds(route, { ids });
      const reply = await caller.call(method, path, { headers: { [GRANT_HEADER]: caller.grant } });
      read += await reply.text();
      expect.soft(reply.headers.get('hearthroll-error'), path).not.toBe('NOT_FOUND');
    }
    const secrets = [caller.word, other.word, other.link.token, ...Object.values(other.ids)];
    expect(secrets.filter((secret) => read.includes(secret))).toEqual([caller.word]);
  }
});

test("where any id will do, another's tells nothing and touches only the caller's own", async () => {
  for (const api of [owner, member]) {
    const changes = await changedBy(async () => {
      for (const { caller, takesAny, check } of mixtures()) {
        if (takesAny && caller === api) await check(/^20[04] /);
      }
    });
    expect(changes.filter((change) => !change.includes(api.account.id))).toEqual([]);
  }
  const sameFile = { sha256: owner.ids.contentHash };
  const { byteSize } = await owner.get(`/assets/${owner.ids.asset}`);
  expect(await member.begin('', sameFile, byteSize)).toMatchObject({ offset: 0, assetId: null });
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
