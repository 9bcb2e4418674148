import { formatAddress } from '@hearthroll/contracts';
import type { RefObject } from 'react';
import { useStore } from 'zustand';
import { FRIEND_HOME_NAME, FRIEND_LOGIN, TEST_LOGINS, type TestLogin } from '../../logins';
import { phoneState } from '../../stand-ins/browser/phone-state';
import { Card, Problem } from './controls';
import { typeSignIn } from './type-sign-in';
import { useTask } from './use-task';

export function LoginsCard({ frame }: { frame: RefObject<HTMLIFrameElement | null> }) {
  const { deviceAddress, announced } = useStore(phoneState);
  const friendHome = announced?.find(({ name }) => name === FRIEND_HOME_NAME);
  const logins = [...Object.values(TEST_LOGINS), ...(friendHome ? [FRIEND_LOGIN] : [])];
  const { busy, problem, run } = useTask();

  function signIn(login: TestLogin) {
    const phone = frame.current?.contentWindow;
    const address =
      friendHome && login === FRIEND_LOGIN ? formatAddress(friendHome.address) : deviceAddress;
    if (phone) run(() => typeSignIn(phone, address, login));
  }

  return (
    <Card title="Start here: test logins">
      <p>
        One click types a login into the app. Backup then fills its library from the camera roll.
      </p>
      {logins.map((login) => (
        <div className="row login" key={login.uid}>
          <div>
            <strong>{login.username}</strong>
            {!login.startsWithKey && <small> first sign-in</small>}
            {login === FRIEND_LOGIN && <small> in a second home</small>}
            <br />
            <code>{login.password}</code>
          </div>
          <button
            className={login === TEST_LOGINS.owner ? 'primary' : undefined}
            disabled={busy}
            onClick={() => signIn(login)}
          >
            Sign in as {login.username}
          </button>
        </div>
      ))}
      <div className="row login">
        Device address <code>{deviceAddress}</code>
      </div>
      <Problem message={problem} />
    </Card>
  );
}
