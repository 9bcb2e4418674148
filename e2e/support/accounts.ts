import { randomUUID } from 'node:crypto';
import { createNodeFiles, type NodeTransport } from '@hearthroll/cli';
import { openSession } from '@hearthroll/client';
import type { Role } from '@hearthroll/contracts';
import { createLogin } from '@hearthroll/dev/firebase/admin';
import { TEST_LOGINS } from '@hearthroll/dev/logins';
import type { TestDevice } from '@hearthroll/dev/testing/device';
import { asyncNoop } from 'es-toolkit';

export type TestAccount = Awaited<ReturnType<typeof signUp>>;

let peopleCount = 0;
const nextUsername = () => `robin${++peopleCount}`;

/** A new account with its key made, its Firebase sign-in, and a session of its own in Node. */
export async function signUp(device: TestDevice, transport: NodeTransport, as?: Role) {
  const { account, password, recoveryCode, token, phoneKey } = await device.signUp(
    nextUsername(),
    as,
  );
  const { id, username, role } = account;
  await createLogin({ uid: id, username, password, role, deviceId: device.id });

  const files = createNodeFiles(transport);
  const { session } = openSession({
    transport,
    files,
    saved: {
      device: { id: device.id, name: 'Test device', address: device.address },
      account,
      phoneKey,
      tokens: { newest: token, accepted: token, receivedAtMs: Date.now() },
    },
    save: asyncNoop,
    fetchToken: async () => token,
    onRevoked: asyncNoop,
  });
  return { id, username, password, recoveryCode, session, media: session.media, files };
}

export async function inviteMember(device: TestDevice) {
  const login = { ...TEST_LOGINS.newcomer, uid: randomUUID(), username: nextUsername() };
  await device.addAccount({ id: login.uid, username: login.username, role: login.role });
  await createLogin({ ...login, deviceId: device.id });
  return login;
}
