import { text } from 'node:stream/consumers';
import { ownerSecretSchema, usernameSchema } from '@hearthroll/contracts';
import type { OfflineAccount, OfflineDisk } from '@hearthroll/device/recovery';
import { password } from '@inquirer/prompts';
import { compact } from 'es-toolkit';
import type { Terminal } from '../context';

export interface UnlockOptions {
  username?: string;
  passwordStdin?: boolean;
}

async function readSecret({ stdin, stderr }: Terminal, { passwordStdin }: UnlockOptions) {
  if (passwordStdin) return (await text(stdin)).split(/\r?\n/)[0];
  if (!stdin.isTTY) throw new Error('With no terminal to ask in, give --password-stdin.');
  const message = 'Password or recovery code';
  return password({ message, mask: true }, { input: stdin, output: stderr });
}

const nameOf = ({ id, username }: OfflineDisk['accounts'][number]) => username ?? id;

/** The secret itself shows whose it is, and whether it is a password or a recovery code. */
export async function unlockAccount(
  disk: OfflineDisk,
  terminal: Terminal,
  options: UnlockOptions,
): Promise<OfflineAccount> {
  const { username } = options;
  const wanted = [username, usernameSchema.safeParse(username).data];
  const accounts = disk.accounts.filter((account) => !username || wanted.includes(nameOf(account)));
  if (accounts.length === 0) {
    throw new Error(
      `This disk has no such account. It has ${disk.accounts.map(nameOf).join(', ')}.`,
    );
  }

  const secret = await readSecret(terminal, options);
  const readings = compact(
    ['recovery', 'password'].map((proof) => ownerSecretSchema.safeParse({ proof, secret }).data),
  );
  const opened = new Map<string, OfflineAccount>();
  for (const account of accounts) {
    let found;
    for (const reading of readings) found ??= await disk.unlock(account.id, reading);
    if (found) opened.set(nameOf(account), found);
  }

  const [only, another] = opened.values();
  if (another) {
    throw new Error(`That opens ${[...opened.keys()].join(' and ')}. Choose one with --username.`);
  }
  if (only) return only;
  throw new Error(
    'That opens no account on this disk. A disk takes the password and recovery code of the day ' +
      'on which it was last used; if one is refused, try the other.',
  );
}
