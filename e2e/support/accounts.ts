import { randomUUID } from 'node:crypto';
import { createNodeFiles, type NodeTransport } from '@hearthroll/cli';
import type { Role } from '@hearthroll/contracts';
import { createLogin } from '@hearthroll/dev/firebase/admin';
import { TEST_LOGINS } from '@hearthroll/dev/logins';
import type { TestDevice } from '@hearthroll/dev/testing/device';
import { openTestSession, savedSessionOf } from '@hearthroll/dev/testing/session';

export type TestAccount = Awaited<ReturnType<typeof signUp>>;

let peopleCount = 0;
const nextUsername = () => `robin${++peopleCount}`;

/** A new account with its key made, its Firebase sign-in, and a session of its own in Node. */
export async function signUp(device: TestDevice, transport: NodeTransport, as?: Role) {
  const login = await device.signUp(nextUsername(), as);
  const { account, password, recoveryCode } = login;
  const { id, username, role } = account;
  await createLogin({ uid: id, username, password, role, deviceId: device.id });

  const files = createNodeFiles(transport);
  const { session } = openTestSession({ transport, files }, savedSessionOf(device, login));
  return { id, username, password, recoveryCode, session, media: session.media, files };
}

export async function inviteMember(device: TestDevice) {
  const login = { ...TEST_LOGINS.newcomer, uid: randomUUID(), username: nextUsername() };
  await device.addAccount({ id: login.uid, username: login.username, role: login.role });
  await createLogin({ ...login, deviceId: device.id });
  return login;
}
