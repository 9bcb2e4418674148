import { nodePbkdf2 } from '@hearthroll/cli';
import { signInSecret } from '@hearthroll/client';
import { signInEmail } from '@hearthroll/contracts';
import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { TestLogin } from '../logins';
import { DEMO_PROJECT_ID } from '../stand-ins/emulator-token-verifier';
import { authEmulatorUrl } from './emulators';

export const adminAuth = once(() => {
  // Throws where there is no emulator, in which case the SDK would go to Google.
  authEmulatorUrl();
  process.env.METADATA_SERVER_DETECTION = 'none';
  return getAuth(initializeApp({ projectId: DEMO_PROJECT_ID }, 'dev'));
});

/** Makes a person's Firebase sign-in for one device, in the emulator. */
export async function createLogin(
  login: Omit<TestLogin, 'startsWithKey'> & { deviceId: string },
): Promise<void> {
  const { uid, deviceId, role } = login;
  const email = signInEmail(login.username, deviceId);
  const password = await signInSecret(nodePbkdf2, email, login.password);
  await adminAuth().createUser({ uid, email, password });
  await adminAuth().setCustomUserClaims(uid, { deviceId, role });
}

export async function hasLogin(uid: string): Promise<boolean> {
  return (await adminAuth().getUsers([{ uid }])).users.length > 0;
}

/**
 * The emulator voids a user's tokens when it reads its saved data back, which would sign every
 * phone out at a restart. The Admin SDK can only move that date forward, so this uses the REST API.
 */
export async function keepSignedIn(uid: string): Promise<void> {
  const project = `identitytoolkit.googleapis.com/v1/projects/${DEMO_PROJECT_ID}`;
  const response = await fetch(`${authEmulatorUrl()}/${project}/accounts:update`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ localId: uid, validSince: '1' }),
  });
  if (!response.ok) throw new Error(`The Auth emulator refused: ${await response.text()}`);
}
