import { randomUUID } from 'node:crypto';
import { createClaimsVerifier } from '@hearthroll/device/token-verifier';
import { UnsecuredJWT } from 'jose';

export const DEMO_PROJECT_ID = 'demo-hearthroll';

/** The Auth emulator does not sign its tokens, so this checks their claims alone. */
export const verifyEmulatorToken = createClaimsVerifier(
  DEMO_PROJECT_ID,
  async (token, expected) => UnsecuredJWT.decode(token, expected).payload,
);

/** A token as the emulator would issue it, for tests that need no Firebase. */
export function mintEmulatorToken(claims: { uid: string; deviceId: string; expiresAt?: Date }) {
  return new UnsecuredJWT({ deviceId: claims.deviceId })
    .setSubject(claims.uid)
    .setIssuer(`https://securetoken.google.com/${DEMO_PROJECT_ID}`)
    .setAudience(DEMO_PROJECT_ID)
    .setJti(randomUUID())
    .setIssuedAt()
    .setExpirationTime(claims.expiresAt ?? '1h')
    .encode();
}
