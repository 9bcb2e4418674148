import { useStore } from 'zustand';
import { phoneState, setConditions } from '../../stand-ins/browser/phone-state';
import { Card, Switch } from './controls';

const SWITCHES = [
  ['wifi', 'Wi-Fi'],
  ['mobileData', 'Mobile data'],
  ['awayFromHome', 'Away from home'],
  ['slowLink', 'Slow uploads'],
] as const;

export function NetworkCard() {
  const conditions = useStore(phoneState);
  return (
    <Card title="Network">
      {SWITCHES.map(([name, label]) => (
        <Switch
          key={name}
          label={label}
          value={conditions[name]}
          onChange={(value) => void setConditions({ [name]: value })}
        />
      ))}
    </Card>
  );
}
