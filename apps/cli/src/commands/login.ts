import { text } from 'node:stream/consumers';
import type { Client } from '@hearthroll/client';
import { hasErrorCode } from '@hearthroll/contracts';
import { confirm, input, password } from '@inquirer/prompts';
import type { Terminal } from '../context';
import { printLine } from '../output';

export interface LoginOptions {
  address?: string;
  username?: string;
  pairingCode?: boolean;
  forgotPassword?: boolean;
  passwordStdin?: boolean;
  recoveryCodeSaved?: boolean;
}

/** Where the answers come from: a person at a terminal, or a script. */
interface Answers {
  missing(option: string, question: string): Promise<string>;
  secret(name: string): Promise<string>;
  choosePassword(client: Client): Promise<void>;
  hasSavedCode(): Promise<boolean>;
}

function askPerson({ stdin, stderr }: Terminal): Answers {
  if (!stdin.isTTY) {
    throw new Error('With no terminal to ask in, give --address, --username and --password-stdin.');
  }
  // Each prompt ends the stream that it is given, which Node ignores for stderr.
  const streams = { input: stdin, output: stderr };
  const askSecret = (message: string) => password({ message, mask: true }, streams);
  return {
    missing: (_option, message) => input({ message, required: true }, streams),
    secret: askSecret,
    async choosePassword(client) {
      await printLine(stderr, 'Choose a password that only you know.');
      for (;;) {
        const chosen = await askSecret('New password');
        if (chosen !== (await askSecret('New password again'))) {
          await printLine(stderr, 'The two passwords differ.');
          continue;
        }
        try {
          return await client.choosePassword(chosen);
        } catch (error) {
          if (!hasErrorCode(error, 'WEAK_PASSWORD')) throw error;
          await printLine(stderr, error.message);
        }
      }
    },
    hasSavedCode: () => confirm({ message: 'Have you written it down?', default: false }, streams),
  };
}

async function readScript({ stdin }: Terminal): Promise<Answers> {
  const lines = (await text(stdin)).split(/\r?\n/);
  function nextLine(name: string): string {
    const line = lines.shift();
    if (line) return line;
    throw new Error(`This sign-in needs your ${name.toLowerCase()} on the next line of its input.`);
  }
  return {
    missing: (option) => Promise.reject(new Error(`--password-stdin needs ${option}.`)),
    secret: async (name) => nextLine(name),
    choosePassword: async (client) => client.choosePassword(nextLine('New password')),
    hasSavedCode: async () => false,
  };
}

async function signIn(client: Client, answers: Answers, options: LoginOptions): Promise<void> {
  if (options.pairingCode) return client.signInByPairingCode(await answers.secret('Pairing code'));
  const address = options.address ?? (await answers.missing('--address', "The device's address"));
  const device = await client.findDevice(address);
  if (options.forgotPassword) {
    return client.signInByRecoveryCode(device, await answers.secret('Recovery code'));
  }
  const username = options.username ?? (await answers.missing('--username', 'Username'));
  return client.signIn(device, username, await answers.secret('Password'));
}

export async function login(client: Client, terminal: Terminal, options: LoginOptions) {
  const { stdout, stderr } = terminal;
  const answers = options.passwordStdin ? await readScript(terminal) : askPerson(terminal);
  const step = () => client.state.getState().step;
  await signIn(client, answers, options);
  if (step() === 'openLibrary') {
    await printLine(stderr, 'Your sign-in was reset. Only your recovery code opens your library.');
    await client.openLibrary(await answers.secret('Recovery code'));
  }
  if (step() === 'choosePassword') await answers.choosePassword(client);

  const state = client.state.getState();
  if ('session' in state) await printLine(stderr, `Signed in to ${state.session.device.name}.`);
  if (state.step !== 'saveRecoveryCode') return;
  await printLine(stderr, 'If you forget your password, this recovery code opens your library:');
  await printLine(stdout, state.recoveryCode);
  if (options.recoveryCodeSaved || (await answers.hasSavedCode())) {
    await client.confirmRecoveryCode();
  } else {
    await printLine(stderr, 'It is not marked as saved, so your next sign-in will show it again.');
  }
}
