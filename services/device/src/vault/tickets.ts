import { createPrivateKey, randomUUID, X509Certificate } from 'node:crypto';
import { TICKET_AUDIENCE, TICKET_LIFETIME_MS, type TicketClaims } from '@hearthroll/contracts';
import { SignJWT } from 'jose';
import type { DeviceKey } from './device-key';

export function signTicket({ tls }: DeviceKey, claims: TicketClaims, nowMs: number) {
  const certificate = new X509Certificate(tls.cert).raw.toString('base64');
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', x5c: [certificate] })
    .setAudience(TICKET_AUDIENCE)
    .setJti(randomUUID())
    .setExpirationTime(new Date(nowMs + TICKET_LIFETIME_MS))
    .sign(createPrivateKey(tls.key));
}
