import {
  type Account,
  accountIdSchema,
  type AddPhoneRequest,
  HearthrollError,
  type MakeKeyRequest,
  type NewKeyReply,
  newPasswordSchema,
  type PasswordChangeRequest,
  type PhoneGrant,
  usernameSchema,
} from '@hearthroll/contracts';
import type { AuthService } from '../auth/service';
import type { Caller, Context, Visitor } from '../context';
import type { PassphraseKind } from '../disks/paths';
import { enqueueSnapshot } from '../jobs/queue';
import { notFound } from '../not-found';
import { createTurnsByKey } from '../turns-by-key';
import { recoveryIdOf } from '../vault/vault';
import { createGuessLimit } from './guesses';
import {
  findAccount,
  findOwner,
  findSealedRecoveryCode,
  getAccount,
  insertAccount,
  updateAccount,
} from './queries';
import { createRecovery } from './recovery';

export type AccountService = ReturnType<typeof createAccountService>;
export type NewAccount = Pick<Account, 'id' | 'username' | 'role'>;

const keyAlreadyMade = () =>
  new HearthrollError('KEY_ALREADY_MADE', 'This account has its key. Sign in with its password.');

export function createAccountService(context: Context, auth: AuthService) {
  const { db, vault, catalog, profile, now } = context;
  /** Whatever reads or writes an account's wraps takes its turn. */
  const inTurnOf = createTurnsByKey();
  const guess = createGuessLimit();

  function inTurn<Who extends { accountId: string }, Rest extends unknown[], Result>(
    action: (who: Who, ...rest: Rest) => Promise<Result>,
  ) {
    return (who: Who, ...rest: Rest) => inTurnOf(who.accountId, () => action(who, ...rest));
  }

  /** Does nothing if the account is there already. */
  async function add(account: NewAccount): Promise<void> {
    const id = accountIdSchema.parse(account.id);
    const username = usernameSchema.parse(account.username);
    if (await findAccount(db, id)) return catalog.settle(id);
    await catalog.commit(id, (tx) =>
      insertAccount(tx, { id, username, role: account.role, created_at: new Date(now()) }),
    );
  }

  const assertStrong = (username: string, password: string) =>
    vault.assertStrong(password, username, profile.get().name);

  async function checkNewPassword(visitor: Visitor, password: string): Promise<void> {
    if ((await getAccount(db, visitor.accountId)).keyId) throw keyAlreadyMade();
    await assertStrong(visitor.username, password);
  }

  async function giveKey({ id: accountId, role }: NewAccount, password: string) {
    // Nothing is encrypted to a key until it is committed, so a crash here loses nothing.
    const key = await vault.makeKey(accountId, password);
    const recoveryCode = await vault.makeRecoveryCode({ accountId, key }, 'kept');
    if (role === 'owner') await vault.backUpDeviceKey(key.recipient, profile.get());
    const sealed = key.seal('accounts', accountId, { recoveryCode });
    const account = await catalog.commit(accountId, (tx) =>
      updateAccount(tx, accountId, { key_id: key.recipient, sealed }),
    );
    return { key, account, recoveryCode };
  }

  async function makeKey(visitor: Visitor, request: MakeKeyRequest): Promise<NewKeyReply> {
    const { accountId, token } = visitor;
    await checkNewPassword(visitor, request.password);
    const { key, ...made } = await giveKey({ ...visitor, id: accountId }, request.password);
    return { ...made, phoneKey: await auth.addPhone({ accountId, key }, token, request.phoneName) };
  }

  async function addPhone(visitor: Visitor, request: AddPhoneRequest): Promise<PhoneGrant> {
    const { accountId } = visitor;
    if (!visitor.hasKey) {
      throw new HearthrollError('KEY_NOT_MADE', 'Choose a password for this account first.');
    }
    const { key, status } = await guess(accountId, request.proof, () =>
      vault.openByPassphrase(accountId, request.proof, request.secret, ['kept', 'waiting']),
    );
    // Firebase has just taken this password, so the change is done but for its last step.
    if (request.proof === 'password' && status === 'waiting') {
      await vault.keepWaiting(accountId, 'password');
    }
    const phoneKey = await auth.addPhone({ accountId, key }, visitor.token, request.phoneName);
    return { account: await getAccount(db, accountId), phoneKey };
  }

  /** A phone's guesses are counted apart, so that a token alone cannot use them up. */
  async function confirmPassword({ accountId, phoneId }: Caller, password: string): Promise<void> {
    await guess(phoneId, 'password', () =>
      vault.openByPassphrase(accountId, 'password', password, ['kept']),
    );
  }

  async function keep({ accountId }: Caller, kind: PassphraseKind, id: string): Promise<void> {
    const status = await vault.statusOf(accountId, kind, id);
    if (status === 'waiting') await vault.keepWaiting(accountId, kind);
    if (status === 'unknown') {
      throw new HearthrollError('CHANGE_REPLACED', 'A newer change has replaced this one.');
    }
  }

  const confirmRecoveryCode = ({ accountId }: Caller): Promise<Account> =>
    catalog.commit(accountId, async (tx) => {
      // The journal holds the sealed code until a snapshot replaces it.
      await enqueueSnapshot(tx, accountId);
      return updateAccount(tx, accountId, { sealed: null });
    });

  return {
    add,
    get: (caller: Caller) => getAccount(db, caller.accountId),
    checkNewPassword: inTurn(checkNewPassword),
    makeKey: inTurn(makeKey),
    addPhone: inTurn(addPhone),
    confirmPassword: inTurn(confirmPassword),
    recover: createRecovery(context),

    /** Makes the key of the owner that `add` has added, with no token. A key that exists stays. */
    async createOwner(login: { username: string; password: string }): Promise<void> {
      const password = newPasswordSchema.parse(login.password);
      const owner = (await findOwner(db)) ?? notFound('owner');
      await inTurnOf(owner.id, async () => {
        if ((await getAccount(db, owner.id)).keyId) return;
        await assertStrong(login.username, password);
        await giveKey(owner, password);
      });
    },

    /** Whoever held that phone may have made a recovery code and left it unconfirmed. */
    signOutPhone: async (caller: Caller, phoneId: string) => {
      await auth.signOut(caller, phoneId);
      await inTurnOf(caller.accountId, () => vault.dropWaiting(caller.accountId, 'recovery'));
    },

    offerPassword: inTurn(async (caller: Caller, id: string, change: PasswordChangeRequest) => {
      if (change.currentPassword) await confirmPassword(caller, change.currentPassword);
      await assertStrong(caller.username, change.password);
      await vault.offerPassword(caller, id, change.password);
    }),
    passwordStatus: inTurn((caller: Caller, id: string) =>
      vault.statusOf(caller.accountId, 'password', id),
    ),
    keepPassword: inTurn((caller: Caller, id: string) => keep(caller, 'password', id)),

    async unsavedRecoveryCode({ accountId, key }: Caller): Promise<{ recoveryCode: string }> {
      const sealed = await findSealedRecoveryCode(db, accountId);
      if (sealed) return key.open('accounts', { id: accountId, sealed });
      throw new HearthrollError('RECOVERY_CODE_ALREADY_SAVED', 'The recovery code was saved.');
    },
    confirmRecoveryCode,

    offerRecoveryCode: inTurn(async (caller: Caller, password: string) => {
      await confirmPassword(caller, password);
      return { recoveryCode: await vault.makeRecoveryCode(caller, 'waiting') };
    }),
    keepRecoveryCode: inTurn(async (caller: Caller, code: string) => {
      const id = recoveryIdOf(code);
      const isKnown = (await vault.statusOf(caller.accountId, 'recovery', id)) !== 'unknown';
      // In this order, no crash leaves the first code to be handed out once it opens nothing.
      if (isKnown) await confirmRecoveryCode(caller);
      await keep(caller, 'recovery', id);
    }),
  };
}
