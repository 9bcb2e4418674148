import { randomBytes, randomUUID } from 'node:crypto';
import { callCloud } from '@hearthroll/client';
import {
  MAX_SECRET_GUESSES,
  PAIRING_CODE_LIFETIME_MS,
  signInEmail,
  TICKET_LIFETIME_MS,
} from '@hearthroll/contracts';
import { adminAuth } from '@hearthroll/dev/firebase/admin';
import { authEmulatorUrl, functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { adminStore, tracesInFirebase } from '@hearthroll/dev/firebase/traces';
import { base32crockford } from '@scure/base';
import { asyncNoop, countBy, range } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  initializeAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
} from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { freePort } from '@hearthroll/dev/free-port';
import { describe, expect, test } from 'vitest';
import { loadDeviceKey } from '../../device/src/vault/device-key';
import { signTicket } from '../../device/src/vault/tickets';

const WHEREABOUTS = {
  name: 'Hall',
  localAddress: '192.0.2.7:8443',
  route: 'customRelay',
  routeUrl: 'https://relay.example.com',
};

const newSecret = () => randomBytes(32).toString('hex');
const wrongCode = () => base32crockford.encode(randomBytes(10));
const outcomeOf = (work) =>
  work.then(
    () => 'ok',
    (error) => error.code,
  );

function newPhone(url = functionsEmulatorUrl()) {
  const auth = initializeAuth(initializeApp({ apiKey: 'emulator' }, randomUUID()));
  connectAuthEmulator(auth, authEmulatorUrl(), { disableWarnings: true });
  const functions = getFunctions(auth.app, url);
  return { auth, call: (name, request) => callCloud({ functions }, name, request) };
}

const stranger = newPhone();
const redeem = (code, attemptId = randomUUID()) => stranger.call('redeemCode', { code, attemptId });
const claimsOf = async ({ user }) => (await user.getIdTokenResult()).claims;
const signIn = ({ email, secret }, { auth } = newPhone()) =>
  signInWithEmailAndPassword(auth, email, secret);

/** A device's real key, claimed by an owner who is signed in. */
async function newHome() {
  const key = await loadDeviceKey({ read: asyncNoop, write: asyncNoop }, asyncNoop);
  const id = key.deviceId;
  const ticket = (purpose, { accountId, username }, nowMs = Date.now()) =>
    signTicket(key, { purpose, accountId, username }, nowMs);
  const person = (username) => ({
    accountId: randomUUID(),
    username,
    email: signInEmail(username, id),
    secret: newSecret(),
    phone: newPhone(),
  });
  const owner = person('ada');
  const home = {
    id,
    owner,
    person,
    ticket,
    claim: async (who) =>
      stranger.call('claimDevice', { ticket: await ticket('claim', who), secret: who.secret }),
    pair: async (who, by = owner.phone) =>
      by.call('pairMember', { ticket: await ticket('pair', who), device: WHEREABOUTS }),
    recover: async (who) =>
      stranger.call('recoverSignIn', { ticket: await ticket('recover', who) }),
    tell: async (purpose, who) =>
      stranger.call('changeStanding', { ticket: await ticket(purpose, who) }),
    async join(username) {
      const member = person(username);
      const { customToken } = await redeem((await home.pair(member)).code);
      const { user } = await signInWithCustomToken(member.phone.auth, customToken);
      await updatePassword(user, member.secret);
      return member;
    },
  };
  await home.claim(owner);
  await signIn(owner, owner.phone);
  return home;
}

const home = await newHome();
const nextDoor = await newHome();

describe('claiming a device', () => {
  test('makes its owner, and can be repeated without losing the family', async () => {
    const member = await home.join('stays');
    await home.claim(home.owner);
    expect(await claimsOf(await signIn(home.owner, home.owner.phone))).toMatchObject({
      sub: home.owner.accountId,
      deviceId: home.id,
      role: 'owner',
    });
    expect(await outcomeOf(signIn(member))).toBe('ok');
  });

  test('for a new owner leaves nothing of the earlier family', async () => {
    const sold = await newHome();
    const member = await sold.join('ben');
    const buyer = sold.person('ada');
    await sold.claim(buyer);
    expect((await signIn(buyer)).user.uid).toBe(buyer.accountId);
    expect(await tracesInFirebase(sold.owner.accountId)).toEqual([]);
    expect(await tracesInFirebase(member.accountId)).toEqual([]);
  });
});

describe('a ticket', () => {
  const recover = (ticket) => outcomeOf(stranger.call('recoverSignIn', { ticket }));

  test('works once, also in a race', async () => {
    const ticket = await home.ticket('recover', home.owner);
    const outcomes = await Promise.all([recover(ticket), recover(ticket)]);
    expect(outcomes.sort()).toEqual(['TICKET_INVALID', 'ok']);
  });

  test('is refused when expired, meant for something else, or not signed by the device', async () => {
    const [header, payload] = (await home.ticket('recover', home.owner)).split('.');
    const [, , otherSignature] = (await nextDoor.ticket('recover', home.owner)).split('.');
    const unsigned = { ...JSON.parse(Buffer.from(header, 'base64url')), alg: 'none' };
    for (const ticket of [
      await home.ticket('recover', home.owner, Date.now() - TICKET_LIFETIME_MS - 2000),
      await home.ticket('pair', home.owner),
      `${header}.${payload}.${otherSignature}`,
      `${Buffer.from(JSON.stringify(unsigned)).toString('base64url')}.${payload}.`,
      '',
    ]) {
      expect(await recover(ticket)).toBe('TICKET_INVALID');
    }
    expect(await recover(7)).toBe('BAD_REQUEST');
  });
});

describe('only the owner of the same device', () => {
  test('pairs anyone, even with a true ticket in hand', async () => {
    const member = await home.join('ben');
    const newcomer = home.person('cy');
    for (const phone of [stranger, member.phone, nextDoor.owner.phone]) {
      expect(await outcomeOf(home.pair(newcomer, phone))).toBe('OWNER_ONLY');
      expect(await outcomeOf(home.pair(member, phone))).toBe('OWNER_ONLY');
    }
    expect(await tracesInFirebase(newcomer.accountId)).toEqual([]);
    expect(await outcomeOf(signIn(member))).toBe('ok');
  });

  test("reaches its people: another device's tickets do nothing to them", async () => {
    for (const victim of [home.owner, await home.join('dee')]) {
      for (const attempt of [
        () => nextDoor.claim(victim),
        () => nextDoor.pair(victim),
        () => nextDoor.recover(victim),
        ...['disable', 'enable', 'delete'].map((purpose) => () => nextDoor.tell(purpose, victim)),
      ]) {
        expect(await outcomeOf(attempt())).toBe('TICKET_INVALID');
      }
      expect((await claimsOf(await signIn(victim))).deviceId).toBe(home.id);
    }
  });
});

describe('a pairing code', () => {
  test('signs its member in and says where the device is, however it is typed', async () => {
    const member = home.person('eve');
    const { code, expiresAt } = await home.pair(member);
    expect(Date.parse(expiresAt)).toBeLessThanOrEqual(Date.now() + PAIRING_CODE_LIFETIME_MS);
    expect(await tracesInFirebase(code)).toEqual([]);
    expect(await tracesInFirebase(code.replaceAll('-', ''))).toEqual([]);

    const typed = code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
    const { customToken, ...welcome } = await redeem(` ${typed}\n`);
    expect(welcome).toEqual({ username: 'eve', device: { ...WHEREABOUTS, id: home.id } });
    expect(
      await claimsOf(await signInWithCustomToken(member.phone.auth, customToken)),
    ).toMatchObject({
      sub: member.accountId,
      email: member.email,
      deviceId: home.id,
      role: 'member',
    });
  });

  test('works for one phone, also in a race, which may ask again for a lost answer', async () => {
    const { code } = await home.pair(home.person('fay'));
    const attempts = [randomUUID(), randomUUID()];
    const outcomes = await Promise.all(attempts.map((id) => outcomeOf(redeem(code, id))));
    expect(outcomes.toSorted()).toEqual(['PAIRING_CODE_INVALID', 'ok']);
    expect(await outcomeOf(redeem(code))).toBe('PAIRING_CODE_INVALID');
    expect(await outcomeOf(redeem(code, attempts[outcomes.indexOf('ok')]))).toBe('ok');
  });

  test('ends when it expires, when another is made, and when its member is removed', async () => {
    const member = home.person('gus');
    const codes = adminStore().collection('codes').where('accountId', '==', member.accountId);
    for (const end of [
      async () => (await codes.get()).docs[0].ref.update({ expiresAt: new Date(Date.now() - 1) }),
      () => home.pair(member),
      () => home.tell('disable', member),
    ]) {
      const { code } = await home.pair(member);
      await end();
      expect(await guess(code, randomUUID())).toBe('PAIRING_CODE_INVALID');
    }
  });

  /** The emulator has no front end, so this adds the last address as Google's would. */
  async function guess(code, address, forged = randomUUID()) {
    const reply = await fetch(`${functionsEmulatorUrl()}/redeemCode`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': `${forged}, ${address}` },
      body: JSON.stringify({ data: { code, attemptId: randomUUID() } }),
    });
    return (await reply.json()).error?.details.code ?? 'ok';
  }

  test('cannot be guessed at for long from one address, whatever that claims to be', async () => {
    const { code } = await home.pair(home.person('hal'));
    const address = randomUUID();
    const outcomes = [];
    for (const wrong of range(22).map(wrongCode)) outcomes.push(await guess(wrong, address));
    expect(countBy(outcomes, String)).toEqual({ PAIRING_CODE_INVALID: 20, TOO_MANY_GUESSES: 2 });
    expect(await guess(code, address)).toBe('TOO_MANY_GUESSES');
    expect(await guess(code, randomUUID(), address)).toBe('ok');
  });

  test('cannot be guessed at for long from many addresses', async () => {
    const { code } = await home.pair(home.person('ivy'));
    for (const wrong of range(MAX_SECRET_GUESSES).map(wrongCode)) {
      const nearMiss = code.slice(0, 4) + wrong.slice(4);
      expect(await guess(nearMiss, randomUUID())).toBe('PAIRING_CODE_INVALID');
    }
    expect(await guess(code, randomUUID())).toBe('TOO_MANY_GUESSES');
  });
});

test('a member cannot give themselves a role', async () => {
  const { phone, accountId } = await home.join('ned');
  const idToken = await phone.auth.currentUser.getIdToken();
  const url = `${authEmulatorUrl()}/identitytoolkit.googleapis.com/v1/accounts:update?key=emulator`;
  const reply = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ idToken, customAttributes: '{"role":"owner"}' }),
  });
  expect((await reply.json()).error.message).toBe('INSUFFICIENT_PERMISSION');
  expect((await adminAuth().getUser(accountId)).customClaims.role).toBe('member');
});

test('whoever registered an address or an id beforehand is replaced', async () => {
  const member = home.person('jo');
  const byId = { email: `${randomUUID()}@example.com`, secret: newSecret() };
  await createUserWithEmailAndPassword(newPhone().auth, member.email, member.secret);
  await adminAuth().createUser({ uid: member.accountId, email: byId.email, password: byId.secret });
  await home.pair(member);
  expect(await outcomeOf(signIn(member))).toBe('auth/wrong-password');
  expect(await outcomeOf(signIn(byId))).toBe('auth/user-not-found');
  expect((await adminAuth().getUserByEmail(member.email)).uid).toBe(member.accountId);
});

test('a reset ends the old password, and the owner cannot reset themselves', async () => {
  const member = await home.join('kit');
  await home.pair(member);
  expect(await outcomeOf(signIn(member))).toBe('auth/wrong-password');
  expect(await outcomeOf(home.pair(home.owner))).toBe('BAD_REQUEST');
});

test('recovering ends no password, and brings back a user that a client deleted', async () => {
  const member = await home.join('lou');
  await home.recover(member);
  await (await signIn(member)).user.delete();
  const { customToken } = await home.recover(member);
  expect(await claimsOf(await signInWithCustomToken(member.phone.auth, customToken))).toMatchObject(
    {
      email: member.email,
      deviceId: home.id,
      role: 'member',
    },
  );
});

test('a member is disabled, enabled again, and deleted without a trace', async () => {
  const member = await home.join('max');
  await home.tell('disable', member);
  expect(await outcomeOf(signIn(member))).toBe('auth/user-disabled');
  expect(await outcomeOf(home.recover(member))).toBe('ACCOUNT_DISABLED');
  await home.tell('enable', member);
  expect(await outcomeOf(signIn(member))).toBe('ok');

  await home.pair(member);
  expect(await tracesInFirebase(member.accountId)).toEqual(['users', 'codes', 'members']);
  await Promise.all([home.tell('delete', member), home.tell('delete', member)]);
  expect(await outcomeOf(home.recover(member))).toBe('ACCOUNT_DISABLED');
  expect(await tracesInFirebase(member.accountId)).toEqual([]);
});

test("deleting the last owner takes the device's record too", async () => {
  await nextDoor.tell('delete', nextDoor.owner);
  expect(await tracesInFirebase(nextDoor.id)).toEqual([]);
});

test('a service that does not answer, or lacks the function, is told apart', async () => {
  const request = { code: wrongCode(), attemptId: randomUUID() };
  const at = (url) => outcomeOf(newPhone(url).call('redeemCode', request));
  expect(await at(`http://127.0.0.1:${await freePort()}`)).toBe('SIGN_IN_UNREACHABLE');
  expect(await at(`${functionsEmulatorUrl()}-elsewhere`)).toBe('SIGN_IN_REFUSED');
});
