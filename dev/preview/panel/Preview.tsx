import { useEffect, useRef, useState } from 'react';
import { PHONE_STARTED_EVENT, type DevPhone } from '../protocol';
import { Card, Choice } from './controls';
import { DisksCard } from './DisksCard';
import { LoginsCard } from './LoginsCard';
import { NetworkCard } from './NetworkCard';
import { PhoneFrame } from './PhoneFrame';
import { RollCard } from './RollCard';
import { SetupCard } from './SetupCard';
import { SystemCard } from './SystemCard';

const SCREENS = {
  small: { width: 320, height: 660 },
  regular: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

export function Preview() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<DevPhone>();
  const [screen, setScreen] = useState<keyof typeof SCREENS>('regular');
  const [scheme, setScheme] = useState('system');

  useEffect(() => {
    const onStarted = () => setPhone(frame.current?.contentWindow?.devPhone);
    window.addEventListener(PHONE_STARTED_EVENT, onStarted);
    return () => window.removeEventListener(PHONE_STARTED_EVENT, onStarted);
  }, []);

  return (
    <div className="preview" style={{ colorScheme: scheme === 'system' ? 'light dark' : scheme }}>
      <PhoneFrame ref={frame} scheme={scheme} {...SCREENS[screen]} />
      <aside className="panel" aria-label="Dev panel">
        <header>
          <h1>Hearthroll</h1>
          <p>
            The real app, talking to a real home device on this computer. This panel plays the rest
            of the phone.
          </p>
        </header>
        <div className="column">
          <LoginsCard frame={frame} />
          <RollCard />
          <DisksCard />
        </div>
        <div className="column">
          <SetupCard />
          <NetworkCard />
          <Card title="Phone">
            <Choice
              label="Screen"
              options={{ small: 'Small', regular: 'Regular', large: 'Large' }}
              value={screen}
              onChange={setScreen}
            />
            <Choice<string>
              label="Theme"
              options={{ system: 'System', light: 'Light', dark: 'Dark' }}
              value={scheme}
              onChange={setScheme}
            />
            <div className="row">
              <a href="phone.html">Open without the frame</a>
              <button onClick={() => frame.current?.contentWindow?.location.reload()}>
                Restart the app
              </button>
            </div>
          </Card>
          {phone && <SystemCard phone={phone} />}
        </div>
      </aside>
    </div>
  );
}
