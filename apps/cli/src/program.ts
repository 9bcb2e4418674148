import { hasErrorCode } from '@hearthroll/contracts';
import { Command, CommanderError, Option } from 'commander';
import manifest from '../package.json' with { type: 'json' };
import type { ImportOptions } from './commands/import';
import type { LoginOptions } from './commands/login';
import type { CommandContext, Connection, Terminal } from './context';
import { printLine } from './output';

const LOGIN_HINT = 'Run `hearthroll login`.';
const RESTART_ADVICE =
  'The device has restarted, and this computer is away from home, so it holds its key back. ' +
  'If you know that the device is in safe hands, add --confirm-restart.';
const INTERRUPTED_EXIT_CODE = 130;

async function reportFailure({ stderr }: Terminal, error: Error): Promise<number> {
  if (error instanceof CommanderError) return error.exitCode;
  if (error.name === 'ExitPromptError') return INTERRUPTED_EXIT_CODE;
  // The reader has had enough, as in `hearthroll list | head`.
  if ((error as NodeJS.ErrnoException).code === 'EPIPE') return 1;
  const message = hasErrorCode(error, 'DEVICE_LOCKED') ? RESTART_ADVICE : error.message;
  const needsLogin = hasErrorCode(error, 'PHONE_KEY_INVALID', 'TOKEN_EXPIRED', 'TOKEN_INVALID');
  await printLine(stderr, `error: ${message}${needsLogin ? ` ${LOGIN_HINT}` : ''}`);
  return 1;
}

/** Runs one command and gives its exit code. Each command's libraries load only when it runs. */
export async function runCli(
  args: string[],
  terminal: Terminal,
  connect: () => Promise<Connection>,
): Promise<number> {
  let exitCode = 0;

  async function signedIn(): Promise<CommandContext> {
    const { client, ports } = await connect();
    const state = client.state.getState();
    if (!('session' in state)) throw new Error(`You are not signed in. ${LOGIN_HINT}`);
    const { routes } = state.session;
    // This also learns the owner's choice of route. The command reports any other refusal itself.
    await routes.status().catch((error: unknown) => {
      const { confirmRestart } = program.opts<{ confirmRestart?: boolean }>();
      if (confirmRestart && hasErrorCode(error, 'DEVICE_LOCKED')) return routes.confirmRestart();
      if (hasErrorCode(error, 'DEVICE_LOCKED', 'DEVICE_UNREACHABLE')) throw error;
    });
    return { terminal, ports, session: state.session };
  }

  const program = new Command('hearthroll')
    .description('Import, list and export the photos and videos on your Hearthroll device.')
    .version(manifest.version)
    .option('--confirm-restart', 'away from home, unlock a device that has restarted')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => terminal.stdout.write(text),
      writeErr: (text) => terminal.stderr.write(text),
    });

  program
    .command('login')
    .description('sign this computer in')
    .option('--address <address>', "the device's address, such as 192.168.1.20")
    .option('--username <name>', 'your username')
    .option('--pairing-code', "sign in with a code from the device's owner, which is asked for")
    .option('--forgot-password', 'sign in with your recovery code, and choose a new password')
    .option('--password-stdin', 'read passwords and codes from standard input, and ask nothing')
    .option('--recovery-code-saved', 'if a recovery code is printed, mark it as saved')
    .action(async (options: LoginOptions) => {
      const { login } = await import('./commands/login');
      await login((await connect()).client, terminal, options);
    });

  program
    .command('logout')
    .description('sign this computer out')
    .action(async () => {
      await (await connect()).client.signOut();
      await printLine(terminal.stderr, 'Signed out.');
    });

  program
    .command('import')
    .description('send photos and videos to the device, unchanged, with what their sidecars say')
    .argument('<path...>', 'files, folders and ZIPs, such as all those of a Google Takeout')
    .option('--wait', 'return only when a search can find them')
    // A flag of its own: with an optional value, `--wait PATH` would take the path for it.
    .addOption(
      new Option('--wait=previews', 'return when they have been read and have previews').implies({
        wait: 'previews',
      }),
    )
    .option('--folder <name>', 'put them in this camera folder, which is made if need be')
    .option('--dry-run', 'read everything and say what would happen, but change nothing')
    .option('--restore-deleted', 'also bring back deleted photos that come with a sidecar')
    .action(async (paths: string[], options: ImportOptions) => {
      const { importPaths } = await import('./commands/import');
      exitCode = await importPaths(await signedIn(), paths, options);
    });

  program
    .command('list')
    .description('list the library, newest first')
    .option('--json', 'print one JSON array of assets')
    .action(async (options: { json?: boolean }) => {
      const { list } = await import('./commands/list');
      await list(await signedIn(), options);
    });

  program
    .command('search')
    .description('find photos and videos by what, where, who and when')
    .argument('<text...>', 'such as: dog lisbon 2023')
    .option('--json', 'print one JSON array of assets')
    .action(async (words: string[], options: { json?: boolean }) => {
      const { search } = await import('./commands/search');
      await search(await signedIn(), words, options);
    });

  program
    .command('export')
    .description('save every original and part, with sidecars and albums')
    .argument('<dir>', 'the folder to save them in')
    .option('--verify', 'hash every file that is already there, even if it seems unchanged')
    .action(async (folder: string, options: { verify?: boolean }) => {
      const { exportLibrary } = await import('./commands/export');
      exitCode = await exportLibrary(await signedIn(), folder, options);
    });

  program
    .command('recover')
    .description("save an account's originals from one disk, with no device and no sign-in")
    .argument('<disk>', 'where the disk, or a copy of it, is mounted')
    .argument('<dir>', 'the folder to save them in')
    .option('--username <name>', 'try only this account')
    .option('--password-stdin', 'read the password or recovery code from standard input')
    .action(async (disk: string, folder: string, options: object) => {
      const { recover } = await import('./commands/recover');
      exitCode = await recover(terminal, disk, folder, options);
    });

  program
    .command('api')
    .description("call the device's API and print the body of its answer")
    .argument('<method>', 'such as GET or POST')
    .argument('<path>', 'such as /timeline or /api/v1/timeline')
    .option('--data <json>', 'the body to send')
    .action(async (method: string, path: string, { data }: { data?: string }) => {
      const { api } = await import('./commands/api');
      await api(await signedIn(), { method, path, data });
    });

  try {
    await program.parseAsync(args, { from: 'user' });
    return exitCode;
  } catch (error) {
    return reportFailure(terminal, error as Error);
  }
}
