import { useStore } from 'zustand';
import { phoneState, setConditions } from '../../stand-ins/browser/phone-state';
import { Card, Choice, Problem } from './controls';
import { useTask } from './use-task';

export function SetupCard() {
  const { nearby, bluetooth } = useStore(phoneState);
  const { problem, run } = useTask();
  const facts = nearby && [
    ['Setup code', nearby.code],
    ...nearby.networks.map(({ ssid, password }) => [`Wi-Fi “${ssid}”`, password]),
    ['Address by cable', nearby.address],
  ];

  return (
    <Card title="A second device, new in its box">
      <p>
        {nearby
          ? `While signed out, choose “Set up a new device” in the app, then ${nearby.name}.`
          : 'It is starting…'}
      </p>
      {facts?.map(([label, value]) => (
        <div className="row login" key={label}>
          {label} <code>{value}</code>
        </div>
      ))}
      <Choice
        label="Bluetooth"
        options={{ on: 'On', off: 'Off', denied: 'Not allowed' }}
        value={bluetooth}
        onChange={(next) => run(() => setConditions({ bluetooth: next }))}
      />
      <Problem message={problem} />
    </Card>
  );
}
