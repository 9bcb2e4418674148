import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { phoneIdOf } from '@hearthroll/contracts';
import { queryOnce } from '@hearthroll/dev/database';
import { pictureOf } from '@hearthroll/dev/stand-ins/models';
import { makeVideo } from '@hearthroll/dev/testing/media-files';
import { BLOCK, filesUnder, sha256 } from '../../__tests__/support';
import { sightOf } from '../../vision/__tests__/support';

async function befriend(api, friend, ownName) {
  const ours = await sightOf(api).send('POST', '/friends', { ownName });
  const { pairId, secretHalf } = ours;
  const theirs = await sightOf(friend).send('POST', '/friends', { ownName, secretHalf });
  const json = { accountId: friend.account.id, hello: theirs.hello, card: null };
  await api.call('PUT', `/friends/${pairId}/side`, { json });
  return pairId;
}

/** Gives an account one of everything that has an id, each named `word`. */
export async function furnish(api, friend, word) {
  const { send, switchFaces, idle, people } = sightOf(api);
  await switchFaces(true);
  const folder = await send('POST', '/folders', { name: word });
  const photo = await pictureOf('ada');
  const stored = await api.upload(photo, { filename: `${word}.png`, folderId: folder.id });
  await api.settled(photo);
  const asset = await api.add(randomBytes(100), { partOf: sha256(photo), role: 'motion' });
  const video = await api.add(await makeVideo({ seconds: 2 }));
  const album = await send('POST', '/albums', { title: word, assetIds: [asset.id] });
  const link = await send('POST', `/albums/${album.id}/links`, { days: 7 });
  const pairId = await befriend(api, friend, word);
  const [post, passwordChange] = [randomUUID(), randomUUID()];
  const audience = { friendIds: [pairId], assetIds: [asset.id] };
  const { grants } = await send('PUT', `/posts/${post}`, audience);
  const json = { password: `${word}-quince-harbour-71` };
  await api.call('PUT', `/account/passwords/${passwordChange}`, { json });
  const unfinished = await api.begin(randomBytes(3 * BLOCK), { filename: word });
  await idle();
  const [person] = [...(await people()), ...(await people('seenOnce'))];
  await send('PATCH', `/people/${person.id}`, { name: word });
  await idle();

  const ids = {
    asset: asset.id,
    version: asset.currentVersionId,
    part: asset.parts[0].id,
    file: stored.uploadId,
    contentHash: sha256(photo),
    upload: unfinished.uploadId,
    album: album.id,
    folder: folder.id,
    link: link.id,
    friend: pairId,
    post,
    person: person.id,
    face: person.coverFaceId,
    phone: phoneIdOf(api.phoneKey),
    passwordChange,
  };
  // Some routes serve only videos, and a stored file still answers to its upload's id.
  const otherIds = { asset: video.id, version: video.currentVersionId, upload: stored.uploadId };
  return { ...api, word, ids, otherIds, link, grant: grants[pairId] };
}

/** Every row, and every file with its hash, but for when phones last called and how far indexers are. */
export async function contentsOf({ databaseUrl, diskDirs, stateDir }) {
  const tables = await queryOnce(
    databaseUrl,
    "select tablename as name from pg_tables where schemaname = 'public' and tablename !~ 'phone_tokens|_cursors'",
  );
  const selects = tables.map(({ name }) => `select '${name}' || t::text as row from "${name}" t`);
  const rows = await queryOnce(databaseUrl, selects.join(' union all '));
  const paths = (await Promise.all([...diskDirs, stateDir].map(filesUnder))).flat();
  const files = paths.map(async (path) => `${path} ${sha256(await readFile(path))}`);
  return [...rows.map(({ row }) => row), ...(await Promise.all(files))];
}
