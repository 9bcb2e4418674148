/** What NetworkManager is told of a Wi-Fi network, and what its refusals mean. */
import { HearthrollError, type WifiDetails } from '@hearthroll/contracts';
import { Variant } from '@jellybrick/dbus-next';

export const PROFILE_NAME = 'Hearthroll';

// From NetworkManager's nm-dbus-interface.h and nm-setting-wireless.h.
const REASON = { noSecrets: 7, supplicantDisconnect: 8, ssidNotFound: 53 };
const POWER_SAVING_OFF = 2;
const PRIVACY_FLAG = 0x1;
const KEY_FLAG = { psk: 0x100, sae: 0x400, owe: 0x800 };

export type AccessPoint = { Ssid: Buffer; Flags: number; WpaFlags: number; RsnFlags: number };
type Security = 'open' | 'owe' | 'wpa-psk' | 'sae';

const wrongPassword = () =>
  new HearthrollError('WIFI_PASSWORD_WRONG', 'That is not the password of this Wi-Fi network.');
export const failed = (why: string) => new HearthrollError('WIFI_FAILED', `Wi-Fi failed: ${why}.`);

export function failureOf(reason: number | undefined): HearthrollError {
  if (reason === REASON.noSecrets || reason === REASON.supplicantDisconnect) return wrongPassword();
  if (reason === REASON.ssidNotFound) {
    return new HearthrollError('WIFI_NOT_FOUND', 'No Wi-Fi network of that name is in range.');
  }
  return failed(reason ? `NetworkManager's reason ${reason}` : 'the network gave no address');
}

/** A password never leads to an open network, which anyone could have put up under that name. */
export function securityOf(points: AccessPoint[], password: string): Security {
  if (points.length === 0) return password ? 'wpa-psk' : 'open';
  const offers = (flag: number) => points.some((point) => (point.WpaFlags | point.RsnFlags) & flag);
  const isOpen = points.some((point) => !(point.Flags & PRIVACY_FLAG));
  const withPassword = offers(KEY_FLAG.psk) ? 'wpa-psk' : offers(KEY_FLAG.sae) && 'sae';
  const without = offers(KEY_FLAG.owe) ? 'owe' : isOpen && 'open';
  const security = password ? withPassword : without;
  if (security) return security;
  throw withPassword || without ? wrongPassword() : failed('WEP and 802.1X are not supported');
}

export function profileOf(
  wifi: WifiDetails,
  security: Security,
  uuid: string,
  autoconnect: boolean,
) {
  return {
    connection: {
      id: new Variant('s', PROFILE_NAME),
      uuid: new Variant('s', uuid),
      type: new Variant('s', '802-11-wireless'),
      autoconnect: new Variant('b', autoconnect),
      // For ever: after a power cut the router may be the last to start.
      'autoconnect-retries': new Variant('i', 0),
    },
    '802-11-wireless': {
      ssid: new Variant('ay', Buffer.from(wifi.ssid)),
      // A hidden network that has answered a scan looks like any other, so all are asked for by name.
      hidden: new Variant('b', true),
      // A dozing adapter answers late, and a phone gives home two seconds.
      powersave: new Variant('u', POWER_SAVING_OFF),
    },
    ...(security !== 'open' && {
      '802-11-wireless-security': {
        'key-mgmt': new Variant('s', security),
        ...(wifi.password && { psk: new Variant('s', wifi.password) }),
      },
    }),
    ipv4: { method: new Variant('s', 'auto'), 'may-fail': new Variant('b', false) },
    ipv6: { method: new Variant('s', 'auto') },
  };
}
