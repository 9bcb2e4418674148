import { createNodeTransport } from '@hearthroll/cli';
import { expectSuccess, type DeviceAddress } from '@hearthroll/client';
import {
  API_PREFIX,
  PHONE_KEY_HEADER,
  phoneGrantSchema,
  pinOfDeviceId,
  signInStatusSchema,
  type AddPhoneRequest,
  type MakeKeyRequest,
  type RouteChoice,
} from '@hearthroll/contracts';
import { createLogin, hasLogin, keepSignedIn } from '../firebase/admin';
import { TEST_LOGINS, type TestLogin } from '../logins';
import { mintEmulatorToken } from '../stand-ins/emulator-token-verifier';

const FAMILY: TestLogin[] = Object.values(TEST_LOGINS);
const PHONE_NAME = 'Dev set-up';

/** Makes the missing Firebase sign-ins. One that is there keeps the password that it has. */
export async function ensureLogins(deviceId: string, logins = FAMILY): Promise<void> {
  await Promise.all(
    logins.map(async (login) => {
      if (!(await hasLogin(login.uid))) await createLogin({ ...login, deviceId });
      await keepSignedIn(login.uid);
    }),
  );
}

export interface Home {
  id: string;
  address: DeviceAddress;
}

/** One call to the device's API, as that login. */
async function call(
  home: Home,
  { uid }: TestLogin,
  route: string,
  body?: object,
  phoneKey?: string,
) {
  const transport = createNodeTransport();
  const [method = '', path = ''] = route.split(' ');
  try {
    const url = (await transport.connect(home.address, pinOfDeviceId(home.id))) + API_PREFIX + path;
    const headers = {
      authorization: `Bearer ${mintEmulatorToken({ uid, deviceId: home.id })}`,
      ...(body && { 'content-type': 'application/json' }),
      ...(phoneKey && { [PHONE_KEY_HEADER]: phoneKey }),
    };
    const reply = await transport.request({ method, url, headers, body: JSON.stringify(body) });
    return JSON.parse(expectSuccess(reply).body || 'null') as unknown;
  } finally {
    await transport.close();
  }
}

/** Makes the missing account keys through the device's API, and leaves no phone signed in. */
export async function ensureKeys(home: Home, logins = FAMILY, firstRoute?: RouteChoice) {
  for (const login of logins) {
    const { hasKey } = signInStatusSchema.parse(await call(home, login, 'GET /sign-in'));
    if (!login.startsWithKey || hasKey) continue;

    const request: MakeKeyRequest = { password: login.password, phoneName: PHONE_NAME };
    const { phoneKey } = phoneGrantSchema.parse(
      await call(home, login, 'POST /sign-in/key', request),
    );
    if (firstRoute) await call(home, login, 'PUT /route', firstRoute, phoneKey);
    await call(home, login, 'DELETE /phones/current', undefined, phoneKey);
  }
}

export async function addPhone(home: Home, login: TestLogin) {
  const request: AddPhoneRequest = {
    proof: 'password',
    secret: login.password,
    phoneName: PHONE_NAME,
  };
  return phoneGrantSchema.parse(await call(home, login, 'POST /sign-in/phone', request));
}
