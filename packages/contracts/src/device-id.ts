import { base32nopad, hex } from '@scure/base';

/** Turns a certificate's SHA-256, in hex, into the id of the device that holds it. */
export function deviceIdOfPin(certSha256: string): string {
  return base32nopad.encode(hex.decode(certSha256.toLowerCase())).toLowerCase();
}

/** The SHA-256, in hex, that the certificate of this device must have. */
export function pinOfDeviceId(deviceId: string): string {
  return hex.encode(base32nopad.decode(deviceId.toUpperCase()));
}
