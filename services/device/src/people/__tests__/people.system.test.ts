import { pictureOf, standInModels } from '@hearthroll/dev/stand-ins/models';
import { tracesOnDevice } from '@hearthroll/dev/testing/traces';
import { expect, test, vi } from 'vitest';
import { outcomeOf } from '../../__tests__/support';
import { useUnluckyHome } from '../../restore/__tests__/support';
import { sightOf } from '../../vision/__tests__/support';

const findFaces = vi.fn(standInModels().findFaces);
const home = useUnluckyHome({ createModels: () => ({ ...standInModels(), findFaces }) });

/** Gives the way to let it go on. */
function holdNextLook() {
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  findFaces
    .mockClear()
    .mockImplementationOnce((preview) => held.then(() => standInModels().findFaces(preview)));
  return finish;
}

async function member(username) {
  const api = await home.join(username);
  const sight = sightOf(api);
  await sight.switchFaces(true);
  const facesOf = async ({ id }) => (await api.get(`/people/${id}/faces`)).faces;
  const change = ({ id }, fields) => sight.send('PATCH', `/people/${id}`, fields);
  return { ...api, ...sight, facesOf, change };
}

test('no face is looked for until it is switched on, and off leaves nothing, mid-picture too', async () => {
  const sight = sightOf(home.api);
  const photos = await sight.show(pictureOf('ada'), pictureOf('ada', 'ben'));
  expect(await home.api.get('/vision')).toMatchObject({ faceRecognition: false });
  expect(findFaces).not.toHaveBeenCalled();

  await sight.switchFaces(true);
  await sight.idle();
  const [ada] = await sight.people();
  const [ben] = await sight.people('seenOnce');
  expect([ada.faceCount, ben.faceCount]).toEqual([2, 1]);
  expect(await sight.photosOf(ada)).toEqual(photos.toSorted());
  await sight.send('PATCH', `/people/${ada.id}`, { name: 'Adalberta' });
  const words = ['Adalberta', 'WEBPVP8'];
  const inTheClear = [...words, ...words.map((word) => Buffer.from(word).toString('hex'))];
  expect(await tracesOnDevice(home.device, inTheClear)).toEqual({ tables: [], files: [] });

  const finish = holdNextLook();
  await home.api.add(await pictureOf('twin'));
  await expect.poll(() => findFaces).toHaveBeenCalled();
  await sight.switchFaces(false);
  finish();
  await sight.show(pictureOf('ada'));

  const ids = [ada, ben].flatMap((person) => [person.id, person.coverFaceId]);
  await expect.poll(() => tracesOnDevice(home.device, ids)).toEqual({ tables: [], files: [] });
  expect(await home.query('select from people union all select from face_crops')).toEqual([]);
  expect(await sight.search('adalberta')).toEqual([]);
  expect(findFaces).toHaveBeenCalledOnce();

  await sight.switchFaces(true);
  await sight.idle();
  expect(await sight.people()).toMatchObject([{ name: null, faceCount: 3 }]);
});

test('names, merges and hiding hold for later photos, and only for their own account', async () => {
  const [me, other] = [await member('maria'), await member('noor')];
  const young = await me.show(pictureOf('youngGrandma'), pictureOf('youngGrandma'));
  const [girl] = await me.people();
  expect(await me.change(girl, { name: ' Zoe\u0308\n' })).toMatchObject({ name: 'Zoë' });
  const old = await me.show(pictureOf('oldGrandma'));
  const [lady] = await me.people('seenOnce');
  const merge = (api, id, intoId) => api.call('POST', `/people/${id}/merge`, { json: { intoId } });
  const grandma = await (await merge(me, girl.id, lady.id)).json();
  expect(grandma).toMatchObject({ id: lady.id, name: 'Zoë', faceCount: 3 });

  const [later] = await Promise.all([
    me.show(pictureOf('youngGrandma'), pictureOf('oldGrandma')),
    other.show(pictureOf('oldGrandma')),
  ]);
  expect(await me.people('seenOnce')).toEqual([]);
  expect((await me.search('zoe')).sort()).toEqual([...young, ...old, ...later].sort());

  const [stranger] = await other.people('seenOnce');
  const move = (faceIds, personId) =>
    other.call('POST', '/faces/move', { json: { faceIds, personId } });
  const attempts = [
    other.call('GET', `/people/${grandma.id}`),
    other.call('GET', `/people/${grandma.id}/faces`),
    other.call('GET', `/faces/${grandma.coverFaceId}/picture`),
    other.call('PATCH', `/people/${grandma.id}`, { json: { hidden: true } }),
    merge(other, grandma.id, stranger.id),
    merge(other, stranger.id, grandma.id),
    move([stranger.coverFaceId, grandma.coverFaceId], null),
    move([stranger.coverFaceId], grandma.id),
  ];
  expect(await Promise.all(attempts.map(outcomeOf))).toEqual(attempts.map(() => '404 NOT_FOUND'));
  expect([await other.search('zoe'), await other.photosOf(grandma)]).toEqual([[], []]);
  expect(await other.people('seenOnce')).toEqual([stranger]);
  expect(await outcomeOf(merge(me, grandma.id, grandma.id))).toBe('400 BAD_REQUEST');
  await expect(me.change(grandma, { name: ' ' })).rejects.toThrow('BAD_REQUEST');
  await other.switchFaces(false);

  await me.post('/assets/delete', { assetIds: young });
  expect(await me.people()).toMatchObject([{ name: 'Zoë', faceCount: 3 }]);
  await me.change(grandma, { hidden: true });
  await me.show(pictureOf('oldGrandma'));
  expect([await me.people(), await me.search('zoe')]).toEqual([[], []]);
  expect(await me.people('hidden')).toMatchObject([{ name: 'Zoë', faceCount: 4 }]);
});

test('twins in one picture stay two, and a moved face stays moved through edits and a restore', async () => {
  const me = await member('olga');
  const [first, second] = await me.show(pictureOf('twin'), pictureOf('otherTwin', 'ben'));
  const [together] = await me.show(pictureOf('twin', 'otherTwin'));
  const [twin] = await me.people();
  const singles = await me.people('seenOnce');
  const theirPhotos = await Promise.all(singles.map(me.photosOf));
  const sister = singles[theirPhotos.findIndex(([id]) => id === together)];
  expect([twin.faceCount, singles.length]).toEqual([3, 2]);

  const wrong = (await me.facesOf(twin)).find((face) => face.assetId === second);
  await me.send('POST', '/faces/move', { faceIds: [wrong.id], personId: sister.id });
  await me.change(sister, { name: 'Ines' });
  const [third, fourth] = await me.show(pictureOf('twin'), pictureOf('otherTwin'));
  async function expectBothRight() {
    await me.idle();
    expect(await me.photosOf(twin)).toEqual([first, together, third].sort());
    expect((await me.search('ines')).sort()).toEqual([second, together, fourth].sort());
    expect(await me.facesOf(sister)).toContainEqual(wrong);
    expect((await me.people())[0]).toMatchObject({ name: 'Ines', faceCount: 3 });
    expect((await me.get(`/faces/${wrong.id}/picture`)).uri).toMatch(
      /^data:image\/webp;base64,UklGR/,
    );
  }
  await expectBothRight();

  const onlyBen = { edit: { crop: { x: 0.5, y: 0, w: 0.5, h: 1 } }, mode: 'replaceThis' };
  const finish = holdNextLook();
  await me.post(`/assets/${second}/edits`, onlyBen);
  await expect.poll(() => me.search('ines')).not.toContain(second);
  finish();
  await me.idle();
  expect((await me.people())[0]).toMatchObject({ name: 'Ines', faceCount: 2 });
  expect(await outcomeOf(me.call('GET', `/faces/${wrong.id}/picture`))).toBe('404 NOT_FOUND');
  await me.post(`/assets/${second}/revert`, {});
  await expectBothRight();

  await home.device.restart(home.loseDatabase);
  await expectBothRight();
  expect(await me.search('dog')).toHaveLength(5);
});

test('someone who was seen only in an edit is not listed once it is reverted', async () => {
  const me = await member('petra');
  findFaces.mockResolvedValueOnce([]);
  const [id] = await me.show(pictureOf('ada', 'ben'));
  const closeUp = { edit: { crop: { x: 0.5, y: 0, w: 0.5, h: 1 } }, mode: 'replaceThis' };
  await me.post(`/assets/${id}/edits`, closeUp);
  await me.idle();
  expect(await me.people('seenOnce')).toHaveLength(1);

  findFaces.mockResolvedValueOnce([]);
  await me.post(`/assets/${id}/revert`, {});
  expect(await me.people('seenOnce')).toEqual([]);
});
