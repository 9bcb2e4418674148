import { randomUUID } from 'node:crypto';
import { MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { outcomeOf, useHome } from '../../__tests__/support';

const home = useHome();
let anna, ben, cleo;
beforeAll(async () => {
  [anna, ben, cleo] = [home.api, await home.join('ben'), await home.join('cleo')];
});

const answerTo = async (who, method, path, json) => (await who.call(method, path, { json })).json();
const photo = async () => anna.add(await makeJpeg({ width: 64, height: 48 }));
const idsOf = (...assets) => ({ assetIds: assets.map(({ id }) => id) });

async function shownTo(who, assets) {
  const asked = { versionIds: assets.map((asset) => asset.currentVersionId) };
  const { versionIds } = await answerTo(who, 'POST', '/versions/lookup', asked);
  expect(asked.versionIds).toEqual(expect.arrayContaining(versionIds));
  return assets.filter((asset) => versionIds.includes(asset.currentVersionId));
}

test('a version is shown while it is current, to its owner and in a family album', async () => {
  const [kept, removed, edited, deleted, purged, secret] = await Promise.all(range(6).map(photo));
  const shared = [kept, removed, edited, deleted, purged];
  const { id } = await answerTo(anna, 'POST', '/albums', { title: 'Lake', ...idsOf(...shared) });
  await anna.call('PUT', `/albums/${id}/members`, { json: { accountIds: [ben.account.id] } });
  expect(await shownTo(ben, [...shared, secret])).toEqual(shared);
  expect(await shownTo(ben, [kept])).toEqual([kept]);
  expect(await shownTo(cleo, shared)).toEqual([]);

  await anna.post(`/albums/${id}/assets/remove`, idsOf(removed));
  const edit = { edit: { rotate: 90 }, mode: 'replaceThis', requestId: 'once' };
  const turned = await (await anna.post(`/assets/${edited.id}/edits`, edit)).json();
  await anna.post('/assets/delete', idsOf(deleted, purged));
  await anna.post('/assets/purge', idsOf(purged));
  const all = [...shared, secret, turned];
  expect(await shownTo(ben, all)).toEqual([kept, turned]);
  expect(await shownTo(anna, all)).toEqual([kept, removed, secret, turned]);

  await ben.post(`/albums/${id}/leave`);
  expect(await shownTo(ben, all)).toEqual([]);
});

test("a friend's picture is shown to its reader alone, while they are friends", async () => {
  const first = await answerTo(anna, 'POST', '/friends', { ownName: 'Anna' });
  const { pairId, secretHalf } = first;
  const second = await answerTo(ben, 'POST', '/friends', { ownName: 'Ben', secretHalf });
  const meet = (who, { account }, { hello }) =>
    who.call('PUT', `/friends/${pairId}/side`, {
      json: { accountId: account.id, hello, card: null },
    });
  await meet(anna, ben, second);
  await meet(ben, anna, first);
  const [id, audience] = [randomUUID(), { friendIds: [pairId], ...idsOf(await photo()) }];
  const { grants } = await answerTo(anna, 'PUT', `/posts/${id}`, audience);
  const post = { id, grant: grants[pairId], createdAt: new Date().toISOString() };
  const [{ asset }] = (await answerTo(ben, 'POST', `/friends/${pairId}/pictures`, post)).pictures;

  expect([await shownTo(ben, [asset]), await shownTo(cleo, [asset])]).toEqual([[asset], []]);
  await ben.post(`/friends/${pairId}/remove`);
  expect(await shownTo(ben, [asset])).toEqual([]);
});

test('one call asks about a batch at most', async () => {
  function ask(count) {
    const json = { versionIds: range(count).map(() => randomUUID()) };
    return outcomeOf(ben.call('POST', '/versions/lookup', { json }));
  }
  expect(await ask(MAX_BATCH_SIZE)).toBe('200');
  expect(await ask(MAX_BATCH_SIZE + 1)).toBe('400 BAD_REQUEST');
});
