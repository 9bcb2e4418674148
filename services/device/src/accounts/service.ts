import {
  type Account,
  accountIdSchema,
  type AddPhoneRequest,
  HearthrollError,
  type MakeKeyRequest,
  MAX_SECRET_GUESSES,
  type NewKeyReply,
  type PhoneGrant,
  SECRET_GUESS_WINDOW_MS,
  usernameSchema,
} from '@hearthroll/contracts';
import { memoize } from 'es-toolkit';
import pLimit from 'p-limit';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { AuthService } from '../auth/service';
import type { Caller, Context, Visitor } from '../context';
import { enqueueSnapshot } from '../jobs/queue';
import {
  findAccount,
  findSealedRecoveryCode,
  getAccount,
  insertAccount,
  updateAccount,
} from './queries';

export type AccountService = ReturnType<typeof createAccountService>;
export type NewAccount = Pick<Account, 'id' | 'username' | 'role'>;

const keyAlreadyMade = () =>
  new HearthrollError('KEY_ALREADY_MADE', 'This account has its key. Sign in with its password.');

function tooManyGuesses({ msBeforeNext }: RateLimiterRes): never {
  const seconds = Math.ceil(msBeforeNext / 1000);
  throw new HearthrollError('TOO_MANY_GUESSES', `Too many tries. Wait ${seconds} seconds.`, {
    retryAfterSeconds: seconds,
  });
}

export function createAccountService(context: Context, auth: AuthService) {
  const { db, vault, catalog, profile, now } = context;
  /** Whatever reads or writes an account's wraps takes its turn. */
  const turnsOf = memoize<(accountId: string) => ReturnType<typeof pLimit>>(() => pLimit(1));
  const guesses = new RateLimiterMemory({
    points: MAX_SECRET_GUESSES,
    duration: SECRET_GUESS_WINDOW_MS / 1000,
  });

  async function checkNewPassword(visitor: Visitor, password: string): Promise<void> {
    if ((await getAccount(db, visitor.accountId)).keyId) throw keyAlreadyMade();
    if (await vault.isStrong(password, [visitor.username, profile.get().name, 'hearthroll']))
      return;
    throw new HearthrollError(
      'WEAK_PASSWORD',
      'That password is easy to guess. A few unrelated words make a strong one.',
    );
  }

  async function makeKey(visitor: Visitor, request: MakeKeyRequest): Promise<NewKeyReply> {
    const { accountId } = visitor;
    await checkNewPassword(visitor, request.password);
    // Nothing is encrypted to a key until it is committed, so a crash here loses nothing.
    const key = await vault.makeKey(accountId, request.password);
    const recoveryCode = await vault.makeRecoveryCode(accountId, key);
    if (visitor.role === 'owner') await vault.backUpDeviceKey(key, profile.get().name);
    const account = await catalog.commit(accountId, (tx) =>
      updateAccount(tx, accountId, {
        key_id: key.recipient,
        sealed: key.seal('accounts', accountId, { recoveryCode }),
      }),
    );
    const phoneKey = await auth.addPhone({ accountId, key }, visitor.token, request.phoneName);
    return { account, phoneKey, recoveryCode };
  }

  async function addPhone(visitor: Visitor, request: AddPhoneRequest): Promise<PhoneGrant> {
    const { accountId } = visitor;
    if (!visitor.hasKey) {
      throw new HearthrollError('KEY_NOT_MADE', 'Choose a password for this account first.');
    }
    await guesses.consume(accountId).catch(tooManyGuesses);
    const key = await vault.openByPassphrase(accountId, request.proof, request.secret);
    if (!key) {
      throw request.proof === 'password'
        ? new HearthrollError('WRONG_PASSWORD', 'That password does not open this library.')
        : new HearthrollError('WRONG_RECOVERY_CODE', 'That code does not open this library.');
    }
    await guesses.delete(accountId);
    const phoneKey = await auth.addPhone({ accountId, key }, visitor.token, request.phoneName);
    return { account: await getAccount(db, accountId), phoneKey };
  }

  function inTurn<Who extends { accountId: string }, Rest extends unknown[], Result>(
    action: (who: Who, ...rest: Rest) => Promise<Result>,
  ) {
    return (who: Who, ...rest: Rest) => turnsOf(who.accountId)(() => action(who, ...rest));
  }

  return {
    /** Does nothing if the account is there already. */
    async add(account: NewAccount): Promise<void> {
      const id = accountIdSchema.parse(account.id);
      const username = usernameSchema.parse(account.username);
      if (await findAccount(db, id)) return;
      await catalog.commit(id, (tx) =>
        insertAccount(tx, { id, username, role: account.role, created_at: new Date(now()) }),
      );
    },
    get: (caller: Caller) => getAccount(db, caller.accountId),
    checkNewPassword: inTurn(checkNewPassword),
    makeKey: inTurn(makeKey),
    addPhone: inTurn(addPhone),

    async unsavedRecoveryCode({ accountId, key }: Caller): Promise<{ recoveryCode: string }> {
      const sealed = await findSealedRecoveryCode(db, accountId);
      if (sealed) return key.open('accounts', { id: accountId, sealed });
      throw new HearthrollError('RECOVERY_CODE_ALREADY_SAVED', 'The recovery code was saved.');
    },

    confirmRecoveryCode: ({ accountId }: Caller): Promise<Account> =>
      catalog.commit(accountId, async (tx) => {
        // The journal holds the sealed code until a snapshot replaces it.
        await enqueueSnapshot(tx, accountId);
        return updateAccount(tx, accountId, { sealed: null });
      }),
  };
}
