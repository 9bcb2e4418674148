import {
  API_PREFIX,
  deviceIdOfPin,
  HearthrollError,
  tunnelProofSchema,
  tunnelStatement,
} from '@hearthroll/contracts';
import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64, hex, utf8 } from '@scure/base';
import { attempt } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import type { Transport } from '../ports';
import { errorOfReply, parseJson } from './replies';
import { sendRequest } from './request';

/** In DER: the name of the curve P-256, then the bit string that holds the key. */
const PUBLIC_KEY = /06082a8648ce3d030107034200(04[\da-f]{128})/;

/**
 * The id of the device that signs for `url` as its tunnel. A tunnel shows no pin, so without this
 * a mistyped or lapsed name could stand in for the device, or in front of it.
 */
export async function deviceBehindTunnel(transport: Transport, url: string, signal: AbortSignal) {
  const nonce = uuid();
  const to = { url: `${url}${API_PREFIX}/route/proof?nonce=${nonce}`, headers: {} };
  const reply = await sendRequest(transport, 'GET', to, { signal });
  const proof = parseJson(tunnelProofSchema, reply.body);
  if (!proof && errorOfReply(reply).code === 'DEVICE_UNREACHABLE') throw errorOfReply(reply);

  const [, id] = attempt(() => {
    if (!proof) return null;
    const certificate = base64.decode(proof.certificate);
    const key = hex.decode(PUBLIC_KEY.exec(hex.encode(certificate))?.[1] ?? '');
    const statement = utf8.decode(tunnelStatement(url, nonce));
    const isSigned = p256.verify(base64.decode(proof.signature), statement, key, { lowS: false });
    return isSigned ? deviceIdOfPin(hex.encode(sha256(certificate))) : null;
  });
  if (id) return id;
  throw new HearthrollError('DEVICE_MISMATCH', `${url} is not the tunnel of your device.`);
}
