import { createNodeFiles, createNodeTransport } from '@hearthroll/cli';
import { createFeed, type DeviceAddress, type FeedState, type FeedStore } from '@hearthroll/client';
import { findFriendCode, type PhoneGrant } from '@hearthroll/contracts';
import { invariant, once } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import type { Browser } from 'playwright-core';
import { adminAuth, hasLogin } from '../firebase/admin';
import { authEmulatorUrl, firestoreEmulatorUrl, functionsEmulatorUrl } from '../firebase/emulators';
import { DEMO_PROJECT_ID, mintEmulatorToken } from '../stand-ins/emulator-token-verifier';
import { openStoreIn } from './feed-in-browser';
import { signInToFeed } from './feed-sign-in';
import { storageOver } from './memory-storage';
import { openTestSession, savedSessionOf } from './session';

const PATIENCE_MS = 90_000;

interface FeedPhoneOptions {
  /** Where Firestore's SDK runs. Tests give one: in Node a listener can fall silent for a minute. */
  browser?: Browser;
  /** An earlier phone's, for the same app started again. */
  saved?: Map<string, string>;
  /** Stands between the feed and Firestore, to count or to hold what passes. */
  through?: (store: FeedStore) => FeedStore;
}

export type FeedPhone = Awaited<ReturnType<typeof openFeedPhone>>;

/** The app's feed with no screens, signed in to a real device and to the emulators. */
export async function openFeedPhone(
  device: { id: string; address: DeviceAddress },
  { account, phoneKey }: PhoneGrant,
  { browser, saved = new Map<string, string>(), through = (store) => store }: FeedPhoneOptions = {},
) {
  const uid = account.id;
  if (!(await hasLogin(uid))) {
    await adminAuth().createUser({ uid });
    await adminAuth().setCustomUserClaims(uid, { deviceId: device.id, role: account.role });
  }
  const login = {
    projectId: DEMO_PROJECT_ID,
    authUrl: authEmulatorUrl(),
    firestoreUrl: firestoreEmulatorUrl(),
    customToken: await adminAuth().createCustomToken(uid),
  };
  const { auth, store } = await signInToFeed(login);
  const inPage = browser && (await openStoreIn(browser, login));
  const functions = getFunctions(auth.app, functionsEmulatorUrl());

  const transport = createNodeTransport();
  const files = createNodeFiles(transport);
  const token = mintEmulatorToken({ uid, deviceId: device.id });
  const opened = openTestSession(
    { transport, files },
    savedSessionOf(device, { account, phoneKey, token }),
  );
  const { session } = opened;
  const ports = { auth, functions, openFeedStore: () => through(inPage?.store ?? store) };
  const feed = createFeed(ports, session, storageOver(saved));
  const stops = [session.listen(), feed.follow(), () => opened.close()];

  return {
    ...{ feed, session, files, functions, saved },

    /** Resolves to what `find` first finds in the feed's state. */
    until: <Found>(find: (state: FeedState) => Found | false | undefined) =>
      new Promise<Found>((resolve, reject) => {
        const late = new Error(`The feed never showed ${find.toString()}`);
        const timer = setTimeout(reject, PATIENCE_MS, late);
        const stop = feed.state.subscribe(look);
        function look(state: FeedState) {
          const found = find(state);
          if (!found) return;
          stop();
          clearTimeout(timer);
          resolve(found);
        }
        look(feed.state.getState());
      }),

    close: once(async () => {
      for (const stop of stops) stop();
      await Promise.all([transport.close(), deleteApp(auth.app), inPage?.close()]);
    }),
  };
}

export async function inviteFriend({ feed }: FeedPhone, ownName: string) {
  const id = await feed.friends.invite(ownName);
  const invited = feed.state.getState().friends.find((friend) => friend.id === id);
  const code = findFriendCode(invited?.invitation?.code ?? '');
  invariant(code, 'The invitation has no code.');
  return { id, code };
}

/** Resolves to the pair's id, once both sides have its key. */
export async function pairFriends(inviter: FeedPhone, invited: FeedPhone, names: [string, string]) {
  const { id, code } = await inviteFriend(inviter, names[0]);
  await invited.feed.friends.accept(code, names[1]);
  await inviter.until(({ friends }) => friends.some((f) => f.id === id && f.state === 'paired'));
  return id;
}
