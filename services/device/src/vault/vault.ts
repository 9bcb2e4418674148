import { createHash, randomBytes } from 'node:crypto';
import { HearthrollError, recoveryCodeSchema, type TicketClaims } from '@hearthroll/contracts';
import { base32crockford } from '@scure/base';
import { Encrypter } from 'age-encryption';
import { attempt } from 'es-toolkit';
import type { Mirror } from '../disks/mirror';
import { type PassphraseKind, paths } from '../disks/paths';
import { AccountKey, IDENTITY } from './account-key';
import { deriveKey, seal, unseal } from './cipher';
import type { DeviceKey } from './device-key';
import { createPassphraseWorker } from './passphrase-worker';
import { signTicket } from './tickets';

const PHONE_KEY_BYTES = 32;
const RECOVERY_CODE_BYTES = 20;

export type Vault = ReturnType<typeof createVault>;

export function phoneIdOf(phoneKey: string): string {
  return createHash('sha256').update(`hearthroll/phone-id/${phoneKey}`).digest('hex').slice(0, 32);
}

const wrappingKeyOf = (phoneKey: string) => deriveKey(phoneKey, 'hearthroll/phone-wrap');

/** Keeps account keys: wrapped three ways on the disks, and open in memory once unlocked. */
export function createVault(mirror: Mirror, deviceKey: DeviceKey, now: () => number) {
  const worker = createPassphraseWorker();
  const unlocked = new Map<string, AccountKey>();
  const unlockListeners: ((accountId: string) => void)[] = [];

  /** What is wrapped is an age identity file, so `age -d -i password.age` reads originals. */
  async function wrap(accountId: string, key: AccountKey, kind: PassphraseKind, secret: string) {
    const wrapped = await worker.run('wrap', { passphrase: secret, text: `${key[IDENTITY]}\n` });
    await mirror.write(paths.passphraseWrap(accountId, kind), Buffer.from(wrapped, 'base64'));
  }

  async function unlock(accountId: string, identity: string): Promise<AccountKey> {
    const key = await AccountKey.of(identity);
    if (!unlocked.has(accountId)) {
      unlocked.set(accountId, key);
      for (const listener of unlockListeners) listener(accountId);
    }
    return key;
  }

  return {
    isStrong: (password: string, knownWords: string[]) =>
      worker.run('isStrong', { password, knownWords }),

    async makeKey(accountId: string, password: string): Promise<AccountKey> {
      const key = await AccountKey.generate();
      await wrap(accountId, key, 'password', password);
      return key;
    },

    /** The new code replaces any earlier one. */
    async makeRecoveryCode(accountId: string, key: AccountKey): Promise<string> {
      const digits = base32crockford.encode(randomBytes(RECOVERY_CODE_BYTES));
      const code = recoveryCodeSchema.parse(digits);
      await wrap(accountId, key, 'recovery', code);
      return code;
    },

    async makePhoneKey(accountId: string, key: AccountKey): Promise<string> {
      const phoneKey = randomBytes(PHONE_KEY_BYTES).toString('base64url');
      const wrapped = seal(wrappingKeyOf(phoneKey), accountId, Buffer.from(key[IDENTITY]));
      await mirror.write(paths.phoneWrap(accountId, phoneIdOf(phoneKey)), wrapped);
      return phoneKey;
    },

    removePhoneKey: (accountId: string, phoneId: string) =>
      mirror.remove([paths.phoneWrap(accountId, phoneId)]),

    async openByPassphrase(accountId: string, kind: PassphraseKind, passphrase: string) {
      const copies = await mirror.currentCopies(paths.passphraseWrap(accountId, kind));
      if (copies.length === 0) throw keyUnreadable();
      for (const base64 of new Set(copies.map((copy) => copy.toString('base64')))) {
        const identity = await worker.run('unwrap', { passphrase, base64 });
        if (identity) return unlock(accountId, identity.trim());
      }
      return undefined;
    },

    /** For a phone that is known to be signed in, so a failure is the disks' and not its own. */
    async openByPhoneKey(accountId: string, phoneKey: string): Promise<AccountKey> {
      for await (const wrapped of mirror.copies(paths.phoneWrap(accountId, phoneIdOf(phoneKey)))) {
        const [, identity] = attempt(() => unseal(wrappingKeyOf(phoneKey), accountId, wrapped));
        if (identity) return unlock(accountId, identity.toString());
      }
      throw keyUnreadable();
    },

    /** Puts the device's key and name on both disks, where only the owner can open them. */
    async backUpDeviceKey(ownerKey: AccountKey, name: string): Promise<void> {
      const encrypter = new Encrypter();
      encrypter.addRecipient(ownerKey.recipient);
      const backup = await encrypter.encrypt(JSON.stringify({ ...deviceKey.tls, name }));
      await mirror.write(paths.deviceKey, backup);
    },

    signTicket: (claims: TicketClaims) => signTicket(deviceKey, claims, now()),

    /** Undefined from a restart until one of the account's phones calls. */
    keyOf: (accountId: string) => unlocked.get(accountId),
    onUnlock: (listener: (accountId: string) => void) => void unlockListeners.push(listener),
    close: worker.close,
  };
}

function keyUnreadable(): HearthrollError {
  return new HearthrollError('NO_SOUND_DISK', "Neither disk can read this account's key.");
}
