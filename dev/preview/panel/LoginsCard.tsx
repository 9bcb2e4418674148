import type { RefObject } from 'react';
import { useStore } from 'zustand';
import { TEST_LOGINS, type TestLogin } from '../../logins';
import { phoneState } from '../../stand-ins/browser/phone-state';
import { Card, Problem } from './controls';
import { typeSignIn } from './type-sign-in';
import { useTask } from './use-task';

export function LoginsCard({ frame }: { frame: RefObject<HTMLIFrameElement | null> }) {
  const { deviceAddress } = useStore(phoneState);
  const { busy, problem, run } = useTask();

  function signIn(login: TestLogin) {
    const phone = frame.current?.contentWindow;
    if (phone) run(() => typeSignIn(phone, deviceAddress, login));
  }

  return (
    <Card title="Start here: test logins">
      <p>
        One click types a login into the app. Backup then fills its library from the camera roll.
      </p>
      {Object.values(TEST_LOGINS).map((login) => (
        <div className="row login" key={login.uid}>
          <div>
            <strong>{login.username}</strong>
            {!login.startsWithKey && <small> first sign-in</small>}
            <br />
            <code>{login.password}</code>
          </div>
          <button
            className={login.role === 'owner' ? 'primary' : undefined}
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
