import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFirebaseVerifier } from '../token-verifier';

const [google, stranger] = await Promise.all([generateKeyPair('RS256'), generateKeyPair('RS256')]);
const keys = createLocalJWKSet({ keys: [{ ...(await exportJWK(google.publicKey)), kid: 'one' }] });
const verify = createFirebaseVerifier('demo-home', keys);

const now = Math.floor(Date.now() / 1000);
const claims = {
  iss: 'https://securetoken.google.com/demo-home',
  aud: 'demo-home',
  sub: 'uid1',
  deviceId: 'device1',
  iat: now,
  exp: now + 3600,
};
const sign = (change, header, key = google.privateKey) =>
  new SignJWT({ ...claims, ...change })
    .setProtectedHeader({ alg: 'RS256', kid: 'one', ...header })
    .sign(key);

test("a token that the project's key signed gives its uid and device", async () => {
  expect(await verify(await sign())).toEqual({ uid: 'uid1', deviceId: 'device1' });
});

test.each([
  ['unsigned', () => new UnsecuredJWT(claims).encode()],
  ['signed by another key', () => sign({}, {}, stranger.privateKey)],
  ['signed under an unknown key id', () => sign({}, { kid: 'two' })],
  ['signed with a shared secret', () => sign({}, { alg: 'HS256' }, new Uint8Array(32))],
  ['for another project', () => sign({ aud: 'demo-other' })],
  ['from another issuer', () => sign({ iss: 'https://securetoken.google.com/demo-other' })],
  ['without an expiry', () => sign({ exp: undefined })],
  ['without a device', () => sign({ deviceId: undefined })],
  ['for a uid that is a path', () => sign({ sub: '../other' })],
  ['not a token at all', () => 'hello'],
])('a token that is %s is invalid', async (_, make) => {
  await expect(verify(await make())).rejects.toMatchObject({ code: 'TOKEN_INVALID' });
});

test('an expired token, and keys that are out of reach, are told apart from a bad token', async () => {
  await expect(verify(await sign({ exp: now - 120 }))).rejects.toMatchObject({
    code: 'TOKEN_EXPIRED',
  });
  const offline = createFirebaseVerifier('demo-home', () =>
    Promise.reject(new TypeError('fetch failed')),
  );
  await expect(offline(await sign())).rejects.toMatchObject({ code: 'TOKEN_CHECK_UNAVAILABLE' });
});

test('a signature is checked once, and the token still expires', async () => {
  const keyFor = vi.fn(keys);
  const remembering = createFirebaseVerifier('demo-home', keyFor);
  const token = await sign();
  expect(await remembering(token)).toEqual(await remembering(token));
  expect(keyFor).toHaveBeenCalledOnce();

  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime((claims.exp + 120) * 1000);
  await expect(remembering(token)).rejects.toMatchObject({ code: 'TOKEN_EXPIRED' });
});
