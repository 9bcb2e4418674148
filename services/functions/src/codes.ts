import { randomBytes } from 'node:crypto';
import {
  type CloudReply,
  type CloudRequest,
  MAX_SECRET_GUESSES,
  PAIRING_CODE_LIFETIME_MS,
  pairingCodeSchema,
  SECRET_GUESS_WINDOW_MS,
} from '@hearthroll/contracts';
import { base32crockford } from '@scure/base';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { refusal } from './callable';
import { codes, guesses, sha256, store } from './firebase';

const CODE_BYTES = 10;
/** Many homes can share an address. */
const MAX_GUESSES_PER_ADDRESS = 20;

const invalidCode = () =>
  refusal('PAIRING_CODE_INVALID', 'That code is wrong, used or expired. Ask for a new one.');

export async function voidCodes(accountId: string): Promise<void> {
  const { docs } = await codes.where('accountId', '==', accountId).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

export async function issueCode(
  accountId: string,
  welcome: Omit<CloudReply<'redeemCode'>, 'customToken'>,
) {
  const code = pairingCodeSchema.parse(base32crockford.encode(randomBytes(CODE_BYTES)));
  const expiresAt = Timestamp.fromMillis(Date.now() + PAIRING_CODE_LIFETIME_MS);
  await codes.doc(sha256(code)).create({ accountId, ...welcome, expiresAt });
  return { code, expiresAt: expiresAt.toDate().toISOString() };
}

/** Refuses once `subject` has had its wrong guesses. Otherwise gives the way to count one more. */
export async function checkGuesses(tx: Transaction, subject: string, limit: number) {
  const ref = guesses.doc(sha256(subject));
  const saved = (await tx.get(ref)).data();
  const { count, expiresAt } =
    saved && saved.expiresAt.toMillis() > Date.now()
      ? saved
      : { count: 0, expiresAt: Timestamp.fromMillis(Date.now() + SECRET_GUESS_WINDOW_MS) };
  if (count < limit) return () => tx.set(ref, { count: count + 1, expiresAt });
  const retryAfterSeconds = Math.ceil((expiresAt.toMillis() - Date.now()) / 1000);
  throw refusal('TOO_MANY_GUESSES', 'Too many tries. Wait a few minutes.', { retryAfterSeconds });
}

/**
 * Uses a code up. A wrong one counts against its sender's address, and also against its first
 * group: that bounds the tries at any one code, however many addresses they come from.
 */
export async function spendCode(request: CloudRequest<'redeemCode'>, address: string) {
  const code = pairingCodeSchema.safeParse(request.code).data;
  if (!code) throw invalidCode();
  const attemptHash = sha256(request.attemptId);
  const spent = await store.runTransaction(async (tx) => {
    const counters = [
      await checkGuesses(tx, `address/${address}`, MAX_GUESSES_PER_ADDRESS),
      await checkGuesses(tx, `group/${code.split('-')[0]}`, MAX_SECRET_GUESSES),
    ];
    const ref = codes.doc(sha256(code));
    const found = (await tx.get(ref)).data();
    const isLive = found && found.expiresAt.toMillis() > Date.now();
    if (isLive && (found.attemptHash ?? attemptHash) === attemptHash) {
      tx.update(ref, { attemptHash });
      return found;
    }
    for (const count of counters) count();
    return undefined;
  });
  if (!spent) throw invalidCode();
  return spent;
}
