import { createNodeTransport } from '@hearthroll/cli';
import { expectSuccess, type DeviceAddress, type HttpHeaders } from '@hearthroll/client';
import {
  API_PREFIX,
  newKeyReplySchema,
  PHONE_KEY_HEADER,
  pinOfDeviceId,
  signInStatusSchema,
  type MakeKeyRequest,
} from '@hearthroll/contracts';
import { createLogin, hasLogin, keepSignedIn } from '../firebase/admin';
import { TEST_LOGINS } from '../logins';
import { mintEmulatorToken } from '../stand-ins/emulator-token-verifier';

/** Makes the missing Firebase sign-ins. One that is there keeps the password that it has. */
export async function ensureLogins(deviceId: string): Promise<void> {
  await Promise.all(
    Object.values(TEST_LOGINS).map(async (login) => {
      if (!(await hasLogin(login.uid))) await createLogin({ ...login, deviceId });
      await keepSignedIn(login.uid);
    }),
  );
}

/** Makes the missing account keys through the device's API, and leaves no phone signed in. */
export async function ensureKeys(deviceId: string, address: DeviceAddress): Promise<void> {
  const transport = createNodeTransport();
  const api = (await transport.connect(address, pinOfDeviceId(deviceId))) + API_PREFIX;
  const call = async (method: string, path: string, headers: HttpHeaders, body?: string) =>
    expectSuccess(await transport.request({ method, url: api + path, headers, body })).body;

  try {
    for (const { uid, password, startsWithKey } of Object.values(TEST_LOGINS)) {
      const authorization = `Bearer ${mintEmulatorToken({ uid, deviceId })}`;
      const status = await call('GET', '/sign-in', { authorization });
      if (!startsWithKey || signInStatusSchema.parse(JSON.parse(status)).hasKey) continue;

      const request: MakeKeyRequest = { password, phoneName: 'Dev set-up' };
      const asJson = { authorization, 'content-type': 'application/json' };
      const made = await call('POST', '/sign-in/key', asJson, JSON.stringify(request));
      const { phoneKey } = newKeyReplySchema.parse(JSON.parse(made));
      await call('DELETE', '/phones/current', { authorization, [PHONE_KEY_HEADER]: phoneKey });
    }
  } finally {
    await transport.close();
  }
}
