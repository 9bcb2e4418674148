import { X509Certificate } from 'node:crypto';
import {
  deviceIdOfPin,
  TICKET_AUDIENCE,
  type TicketClaims,
  ticketClaimsSchema,
} from '@hearthroll/contracts';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import { refusal } from './callable';
import { sha256, spentTickets } from './firebase';

export const invalidTicket = () =>
  refusal('TICKET_INVALID', "The device's ticket is used, expired or not for this. Try again.");

async function verify(ticket: string) {
  const [encoded = ''] = decodeProtectedHeader(ticket).x5c ?? [];
  const certificate = new X509Certificate(Buffer.from(encoded, 'base64'));
  const { payload } = await jwtVerify<{ exp: number }>(ticket, certificate.publicKey, {
    algorithms: ['ES256'],
    audience: TICKET_AUDIENCE,
    requiredClaims: ['exp', 'jti'],
  });
  const deviceId = deviceIdOfPin(sha256(certificate.raw));
  return {
    claims: { ...ticketClaimsSchema.parse(payload), deviceId },
    id: sha256(`${deviceId}/${payload.jti}`),
    expiresAt: Timestamp.fromMillis(payload.exp * 1000),
  };
}

/**
 * Uses a ticket up. Anyone can make a certificate, so a ticket speaks only for the device id
 * that comes back with it.
 */
export async function spendTicket<Purpose extends TicketClaims['purpose']>(
  ticket: string,
  ...purposes: Purpose[]
) {
  const { claims, id, expiresAt } = await verify(ticket).catch(() => {
    throw invalidTicket();
  });
  if (!purposes.some((purpose) => purpose === claims.purpose)) throw invalidTicket();
  try {
    await spentTickets.doc(id).create({ expiresAt });
  } catch (error) {
    const isSpent = (error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS;
    throw isSpent ? invalidTicket() : error;
  }
  return claims as typeof claims & { purpose: Purpose };
}
