import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  HearthrollError,
  phoneIdOf,
  RECOVERY_SECRET_BYTES,
  recoveryCodeOf,
  type TicketClaims,
} from '@hearthroll/contracts';
import { Encrypter } from 'age-encryption';
import { attempt } from 'es-toolkit';
import type { KeyHolder } from '../context';
import type { Mirror } from '../disks/mirror';
import { type PassphraseKind, paths } from '../disks/paths';
import type { Choices } from '../profile';
import { AccountKey, IDENTITY } from './account-key';
import { deriveKey, seal, unseal } from './cipher';
import type { DeviceKey } from './device-key';
import { createPassphraseWorker } from './passphrase-worker';
import { signTicket } from './tickets';
import { wrapFiles, type WrapStatus } from './wraps';

const PHONE_KEY_BYTES = 32;

export type Vault = ReturnType<typeof createVault>;

export interface VaultOptions {
  now: () => number;
  /** The cost of a new password or recovery wrap. No setting changes it. */
  scryptLogN?: number;
}

const wrappingKeyOf = (phoneKey: string) => deriveKey(phoneKey, 'hearthroll/phone-wrap');

/** A code is 128 random bits, so a fast hash gives nothing away. */
export const recoveryIdOf = (code: string) =>
  createHash('sha256').update(`hearthroll/recovery-id/${code}`).digest('hex');

/** Keeps account keys: wrapped three ways on the disks, and open in memory once unlocked. */
export function createVault(
  mirror: Mirror,
  deviceKey: DeviceKey,
  { now, scryptLogN: logN }: VaultOptions,
) {
  const worker = createPassphraseWorker();
  const unlocked = new Map<string, AccountKey>();
  const lockListeners: ((accountId: string) => void)[] = [];
  const unlockListeners: ((accountId: string) => void)[] = [];

  /** What is wrapped is an age identity file, so `age -d -i password.age` reads originals. */
  const wrap = async (key: AccountKey, passphrase: string) =>
    Buffer.from(
      await worker.run('wrap', { passphrase, text: `${key[IDENTITY]}\n`, logN }),
      'base64',
    );

  const filesOf = (accountId: string, kind: PassphraseKind) => wrapFiles(mirror, accountId, kind);

  return {
    assertStrong: worker.assertStrong,

    async makeKey(accountId: string, password: string): Promise<AccountKey> {
      const key = await AccountKey.generate();
      await filesOf(accountId, 'password').write('kept', randomUUID(), await wrap(key, password));
      return key;
    },

    /** The password works beside the old one, until it is kept or another is offered. */
    async offerPassword({ accountId, key }: KeyHolder, id: string, password: string) {
      await filesOf(accountId, 'password').write('waiting', id, await wrap(key, password));
    },

    async makeRecoveryCode({ accountId, key }: KeyHolder, status: WrapStatus): Promise<string> {
      const code = recoveryCodeOf(randomBytes(RECOVERY_SECRET_BYTES), deviceKey.deviceId);
      await filesOf(accountId, 'recovery').write(status, recoveryIdOf(code), await wrap(key, code));
      return code;
    },

    statusOf: (accountId: string, kind: PassphraseKind, id: string) =>
      filesOf(accountId, kind).statusOf(id),

    /** The waiting password or code takes the old one's place. */
    keepWaiting: (accountId: string, kind: PassphraseKind) =>
      filesOf(accountId, kind).keepWaiting(),

    dropWaiting: (accountId: string, kind: PassphraseKind) =>
      filesOf(accountId, kind).dropWaiting(),

    async makePhoneKey(accountId: string, key: AccountKey): Promise<string> {
      const [random, salt] = [randomBytes(PHONE_KEY_BYTES).toString('base64url'), randomUUID()];
      const phoneKey = `${random}.${salt}.${key.unlockSecretFor(salt)}`;
      const wrapped = seal(wrappingKeyOf(phoneKey), accountId, Buffer.from(key[IDENTITY]));
      await mirror.write(paths.phoneWrap(accountId, phoneIdOf(phoneKey)), wrapped);
      return phoneKey;
    },

    removePhoneKey: (accountId: string, phoneId: string) =>
      mirror.remove([paths.phoneWrap(accountId, phoneId)]),

    async openByPassphrase(
      accountId: string,
      kind: PassphraseKind,
      passphrase: string,
      among: WrapStatus[],
    ) {
      let isReadable = false;
      for (const status of among) {
        const copies = await filesOf(accountId, kind).copies(status);
        for (const base64 of new Set(copies.map((copy) => copy.toString('base64')))) {
          isReadable = true;
          const identity = await worker.run('unwrap', { passphrase, base64 });
          if (identity) return { key: await AccountKey.of(identity.trim()), status };
        }
      }
      if (!isReadable) throw keyUnreadable();
      return undefined;
    },

    /** For a phone that is known to be signed in, so a failure is the disks' and not its own. */
    async openByPhoneKey(accountId: string, phoneKey: string): Promise<AccountKey> {
      for await (const wrapped of mirror.copies(paths.phoneWrap(accountId, phoneIdOf(phoneKey)))) {
        const [, identity] = attempt(() => unseal(wrappingKeyOf(phoneKey), accountId, wrapped));
        if (identity) return AccountKey.of(identity.toString());
      }
      throw keyUnreadable();
    },

    /** Puts the device's key and settings on both disks, where only the owner can open them. */
    async backUpDeviceKey(ownerKeyId: string, choices: Choices): Promise<void> {
      const encrypter = new Encrypter();
      encrypter.addRecipient(ownerKeyId);
      const backup = await encrypter.encrypt(JSON.stringify({ ...deviceKey.tls, ...choices }));
      await mirror.write(paths.deviceKey, backup);
    },

    signTicket: (claims: TicketClaims) => signTicket(deviceKey, claims, now()),

    unlock({ accountId, key }: KeyHolder): void {
      if (unlocked.has(accountId)) return;
      unlocked.set(accountId, key);
      for (const listener of unlockListeners) listener(accountId);
    },
    lock(accountId: string): void {
      unlocked.delete(accountId);
      for (const listener of lockListeners) listener(accountId);
    },

    /** Undefined from a restart until one of the account's phones calls. */
    keyOf: (accountId: string) => unlocked.get(accountId),
    onUnlock: (listener: (accountId: string) => void) => void unlockListeners.push(listener),
    onLock: (listener: (accountId: string) => void) => void lockListeners.push(listener),
    close: worker.close,
  };
}

function keyUnreadable(): HearthrollError {
  return new HearthrollError('NO_SOUND_DISK', "Neither disk can read this account's key.");
}
