import { createHash } from 'node:crypto';
import type { CloudReply, PairSide, Role } from '@hearthroll/contracts';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type CollectionReference, getFirestore, type Timestamp } from 'firebase-admin/firestore';

const app = initializeApp();
export const auth = getAuth(app);
export const store = getFirestore(app);

/** Firestore removes the document some time after this: see firestore.indexes.json. */
interface Expiring {
  expiresAt: Timestamp;
}

interface Code extends Expiring, Omit<CloudReply<'redeemCode'>, 'customToken'> {
  accountId: string;
  /** Set once it is used. */
  attemptHash?: string;
}

/** The inviter comes first. Until a second has joined, it has a code and expires. */
interface Pair extends Partial<Expiring> {
  /** Its own. The rules refuse a query by a document's name where there is no such document. */
  id: string;
  members: string[];
  sides: PairSide[];
  codeHash?: string;
}

const collection = <Fields>(name: string) => store.collection(name) as CollectionReference<Fields>;

/** By device id. */
export const devices = collection<{ ownerId: string }>('devices');
/** By account id. The owner is one too. */
export const members = collection<{ deviceId: string; role: Role }>('members');
/** By the hash of the code. */
export const codes = collection<Code>('codes');
/** By an id that both devices derive from the friend code. */
export const pairs = collection<Pair>('pairs');
/** By account id: each of its pairs, with the other member. The rules read only this. */
export const friendLists = collection<{ pairs: Record<string, string> }>('friendLists');
/** Wrong codes, by the hash of what they are counted against. */
export const guesses = collection<Expiring & { count: number }>('guesses');
/** By the hash of the device's and the ticket's id. */
export const spentTickets = collection<Expiring>('spentTickets');

export const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest('hex');
