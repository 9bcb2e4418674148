import { KeyObject, webcrypto, X509Certificate } from 'node:crypto';
import { deviceIdOfPin } from '@hearthroll/contracts';
import { z } from 'zod';
import type { Folder } from '../disks/folder';

const FILE_NAME = 'device-key.json';
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

export const tlsSchema = z.object({ key: z.string(), cert: z.string() });
type Tls = z.infer<typeof tlsSchema>;

export interface DeviceKey {
  deviceId: string;
  tls: Tls;
}

export function withId(tls: Tls): DeviceKey {
  const pin = new X509Certificate(tls.cert).fingerprint256.replaceAll(':', '');
  return { deviceId: deviceIdOfPin(pin), tls };
}

async function generate(): Promise<Tls> {
  // Needed once in a device's life, so not loaded at every start.
  await import('reflect-metadata');
  const x509 = await import('@peculiar/x509');
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: 'CN=Hearthroll',
    // Phones pin it, so it cannot be renewed; and a new board's clock may be anywhere.
    notBefore: new Date('2000-01-01T00:00:00Z'),
    notAfter: new Date('9999-12-31T23:59:59Z'),
    signingAlgorithm: ALGORITHM,
    keys,
    extensions: [new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth])],
  });
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { key: key.toString(), cert: certificate.toString('pem') };
}

export async function hasDeviceKey(bootMedium: Folder): Promise<boolean> {
  return (await bootMedium.read(FILE_NAME)) !== undefined;
}

export function saveDeviceKey(bootMedium: Folder, { tls }: DeviceKey): Promise<void> {
  return bootMedium.write(FILE_NAME, JSON.stringify(tls));
}

/**
 * Reads the device key from the boot medium. A new device makes one, and keeps it only once
 * `claim` has succeeded, so a first start that fails half-way can be made again.
 */
export async function loadDeviceKey(
  bootMedium: Folder,
  claim: (deviceId: string) => Promise<void>,
): Promise<DeviceKey> {
  const saved = await bootMedium.read(FILE_NAME);
  if (saved) return withId(tlsSchema.parse(JSON.parse(saved.toString())));
  const made = withId(await generate());
  await claim(made.deviceId);
  await saveDeviceKey(bootMedium, made);
  return made;
}
