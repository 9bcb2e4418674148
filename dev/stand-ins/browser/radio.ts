import { HearthrollError } from '@hearthroll/contracts';
import { radioOver } from '../radio';
import { phoneState, tellPhone } from './phone-state';

export const radio = radioOver(
  (request) => tellPhone('POST', '/radio', request),
  async () => {
    const { bluetooth } = phoneState.getState();
    if (bluetooth === 'on') return;
    const code = bluetooth === 'off' ? 'BLUETOOTH_OFF' : 'BLUETOOTH_DENIED';
    throw new HearthrollError(code, `Bluetooth is ${bluetooth}.`);
  },
);
