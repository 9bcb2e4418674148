import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { noop, retry } from 'es-toolkit';
import { createCleanup } from '../cleanup';
import { FRIEND_LOGIN, TEST_LOGINS, type TestLogin } from '../logins';
import type { CameraRoll } from '../preview/server/camera-roll';
import { planShots } from '../samples/trips';
import { openFeedPhone, pairFriends, type FeedPhone } from '../testing/feed';
import { addPhone, type Home } from './accounts';
import { inDevDir } from './dev-dir';

/** A Cloud Function's first call can outlast the app's patience on a busy computer. */
const RETRIES = 3;

/** The oldest first, each with the pictures of one of the sample trips. */
const POSTS = [
  { trip: 'tromso', text: 'Three nights of waiting in the cold, and then this.', talk: [] },
  {
    trip: 'sydney',
    text: 'A whole day by the water, from the first swim to the fireworks. 🎆',
    talk: ['What a day! Who was steering?', 'Me, for about ten minutes.'],
  },
  { trip: 'goreme', text: 'Up at four for the balloons. Worth every yawn.', talk: [] },
];

const FAVOURITE_TRIP = 'provence';

async function upload(
  { files, session }: FeedPhone,
  path: string,
  filename: string,
  signal: AbortSignal,
) {
  const { handle, size, sha256 } = await files.prepare(path, {
    allowNetwork: false,
    signal,
    onProgress: noop,
  });
  let status = await session.media.initUpload(sha256, size, {
    filename,
    intent: 'import',
    timeZone: 'UTC',
  });
  while (!status.assetId) {
    const { uploadId, offset } = status;
    const rest = { handle, offset, length: size - offset };
    status = await session.media.putChunk(uploadId, offset, rest, { signal });
  }
  return status.assetId;
}

async function pairAfresh(owner: FeedPhone, friend: FeedPhone) {
  for (const { feed } of [owner, friend]) {
    await feed.refresh();
    for (const { id, state } of feed.state.getState().friends) {
      if (state === 'invited') await feed.friends.remove(id);
    }
  }
  return pairFriends(owner, friend, ['Robin', 'Noor']);
}

type Homes = Record<'own' | 'friends', Home>;

async function postSamples(homes: Homes, roll: CameraRoll, signal: AbortSignal) {
  const cleanup = createCleanup();
  async function signIn(home: Home, login: TestLogin) {
    signal.throwIfAborted();
    const phone = await openFeedPhone(home, await addPhone(home, login));
    cleanup.add(phone.close);
    cleanup.add(() => phone.session.call('DELETE', '/phones/current'));
    return phone;
  }

  async function uploadTrip(phone: FeedPhone, trip: string) {
    const assetIds = [];
    for (const { name } of planShots(Date.now()).filter(({ seed }) => seed.startsWith(trip))) {
      const [part] = roll.items().find(({ fileName }) => fileName.startsWith(name))?.parts ?? [];
      const path = part && roll.locate(part.source);
      if (part && typeof path === 'string')
        assetIds.push(await upload(phone, path, part.fileName, signal));
    }
    return assetIds;
  }

  try {
    const owner = await signIn(homes.own, TEST_LOGINS.owner);
    await owner.session.media.setFavourite(await uploadTrip(owner, FAVOURITE_TRIP), true);
    const friend = await signIn(homes.friends, FRIEND_LOGIN);
    await owner.session.routes.choose({ route: 'relay' });
    // An earlier try may have ended half-way.
    const earlier = await friend.until((state) => state.source === 'live' && state);
    const pairId =
      earlier.friends.find(({ state }) => state === 'paired')?.id ??
      (await pairAfresh(owner, friend));

    for (const { trip, text, talk } of POSTS) {
      if (earlier.posts.some((post) => post.text === text)) continue;
      const assetIds = await uploadTrip(friend, trip);
      await friend.feed.post({ text, assetIds, friendIds: [pairId] });
      const post = await owner.until(({ posts }) => posts.find((each) => each.text === text));
      for (const [turn, words] of talk.entries()) {
        await (turn % 2 === 0 ? owner : friend).feed.comment(post, pairId, words);
        for (const phone of [owner, friend]) await phone.until(({ outbox }) => outbox.length === 0);
      }
    }
  } finally {
    await cleanup.run();
  }
}

/** Once for each DEV_DIR: marks favourites, joins the relay, pairs the two owners, and posts. */
export async function ensureSamplePosts(homes: Homes, roll: CameraRoll, signal: AbortSignal) {
  const marker = inDevDir('friend-home/posted');
  if (existsSync(marker)) return;
  await retry(() => postSamples(homes, roll, signal), { retries: RETRIES, signal });
  await writeFile(marker, '');
}
