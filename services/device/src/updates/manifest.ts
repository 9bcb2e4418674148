import { createPublicKey, type KeyObject } from 'node:crypto';
import { versionSchema } from '@hearthroll/contracts';
import { CompactSign, compactVerify } from 'jose';
import { z } from 'zod';

const ALGORITHM = 'EdDSA';
const MAX_NOTES_LENGTH = 10_000;

const archiveSchema = z.object({
  /** A file beside the manifest. */
  fileName: z.string().regex(/^\w[\w.-]*$/),
  byteSize: z.int().positive(),
  /** The room that it takes on a disk once unpacked. */
  unpackedBytes: z.int().positive(),
  sha256: z.hash('sha256'),
});
export type Archive = z.infer<typeof archiveSchema>;

export const manifestSchema = z.object({
  version: versionSchema,
  /** What is new, as plain text. */
  notes: z.string().trim().min(1).max(MAX_NOTES_LENGTH),
  /** The versions of Node that it runs on, as a semver range. */
  node: z.string(),
  /** By platform, such as `linux-arm64`. */
  archives: z.record(z.string(), archiveSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The form that UPDATE_PUBLIC_KEY takes: the key's 32 bytes in base64url. */
export const publicKeyOf = (privateKey: KeyObject) =>
  createPublicKey(privateKey).export({ format: 'jwk' }).x as string;

/** A JWS, so that the manifest and its signature are one file and are published together. */
export function signManifest(manifest: Manifest, privateKey: KeyObject): Promise<string> {
  const payload = Buffer.from(JSON.stringify(manifestSchema.parse(manifest)));
  return new CompactSign(payload).setProtectedHeader({ alg: ALGORITHM }).sign(privateKey);
}

export async function verifyManifest(signed: string, publicKey: string): Promise<Manifest> {
  const key = { kty: 'OKP', crv: 'Ed25519', x: publicKey };
  const { payload } = await compactVerify(signed.trim(), key, { algorithms: [ALGORITHM] });
  return manifestSchema.parse(JSON.parse(Buffer.from(payload).toString()));
}
