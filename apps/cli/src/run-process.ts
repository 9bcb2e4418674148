import { constants } from 'node:os';
import { noop } from 'es-toolkit';
import type { Connection } from './context';
import { write } from './output';
import { runCli } from './program';

/** Runs the command that this process was started with, then ends the process. */
export async function runProcess(connect: () => Promise<Connection>): Promise<never> {
  // Leaving by `exit` lets a command remove its partial files.
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
  // A failed write is reported to whoever made it.
  const outputs = [process.stdout, process.stderr].map((stream) => stream.on('error', noop));

  const exitCode = await runCli(process.argv.slice(2), process, connect);
  await Promise.allSettled(outputs.map((stream) => write(stream, '')));
  // A call to Firebase that was given up cannot be cancelled, and would keep the process alive.
  process.exit(exitCode);
}
