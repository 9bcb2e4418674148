import { withTiedChildren } from '../../tied-children';
import { MEMORY_LIMIT_BYTES, TIME_LIMIT_MS } from '../job';
import { ProblemError } from './problem';

const COMMAND_NOT_FOUND = 127;
const MAX_OUTPUT_BYTES = MEMORY_LIMIT_BYTES / 4;

type Tool = 'ffmpeg' | 'ffprobe' | 'perl' | 'dcraw_emu';

export interface ToolOptions {
  input?: Buffer;
  /** For the tool to read from `SIDE_INPUT`. */
  sideInput?: Buffer;
  /** Otherwise the caller judges the output: these tools also fail over flaws that leave it usable. */
  mustSucceed?: boolean;
}

/** A core dump would put plaintext on a disk. */
const LIMITS = ['ulimit -c 0', `ulimit -d ${MEMORY_LIMIT_BYTES / 1024}`];
/** Ends a tool that hangs in a pipeline, where killing its shell does not reach it. */
const CPU_LIMIT = `ulimit -t ${(2 * TIME_LIMIT_MS) / 1000}`;

export const SIDE_INPUT = '/dev/fd/3';
/** Node hands over a socket, and Linux opens only a pipe by its name. */
const WITH_SIDE_INPUT = 'exec 4<&0; { cat; cat >/dev/null; } <&3 | "$@" 3<&0 <&4';

const script = (...lines: string[]) => ['-c', [...LIMITS, ...lines].join('; '), 'sh'];

const options = () =>
  ({
    // With `http_proxy` in its environment, ffmpeg would send its reads there.
    extendEnv: false,
    env: { PATH: process.env.PATH, OMP_NUM_THREADS: '1' },
    encoding: 'buffer',
    stripFinalNewline: false,
    killSignal: 'SIGKILL',
    reject: false,
  }) as const;

/** Runs a program under limits, and returns what it prints. */
export async function runTool(
  command: Tool,
  args: string[],
  { input, sideInput, mustSucceed }: ToolOptions = {},
): Promise<Buffer> {
  const { execa } = await import('execa');
  const tool = withTiedChildren(() =>
    execa(
      '/bin/sh',
      [...script(CPU_LIMIT, sideInput ? WITH_SIDE_INPUT : 'exec "$@"'), command, ...args],
      {
        ...options(),
        stdio: ['pipe', 'pipe', 'ignore', sideInput ?? 'ignore'],
        input: input ?? '',
        // execa would copy a picture several times over as its buffer grows.
        buffer: false,
      },
    ),
  );
  const pieces: Buffer[] = [];
  let length = 0;
  tool.stdout.on('data', (piece: Buffer) => {
    if ((length += piece.length) <= MAX_OUTPUT_BYTES) return void pieces.push(piece);
    tool.kill();
    tool.stdout.destroy();
  });
  const { exitCode } = await tool;
  if (exitCode === COMMAND_NOT_FOUND) throw new ProblemError('DECODER_MISSING');
  if (length > MAX_OUTPUT_BYTES) throw new ProblemError('TOO_LARGE');
  if (mustSucceed && exitCode !== 0) throw new ProblemError('DAMAGED');
  return Buffer.concat(pieces);
}

/**
 * For long work, at a low priority: what a program prints, as fast as it is read. It throws at the
 * end unless the program succeeded, and ends the program if the reader stops early.
 */
export async function* streamTool(
  command: Tool,
  args: string[],
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  const { execa } = await import('execa');
  signal.throwIfAborted();
  const tool = withTiedChildren(() =>
    execa('/bin/sh', [...script('exec nice "$@"'), command, ...args], {
      ...options(),
      stdin: 'ignore',
      stderr: 'ignore',
      buffer: false,
      cancelSignal: signal,
    }),
  );
  try {
    for await (const piece of tool.stdout) yield piece as Buffer;
    const { exitCode } = await tool;
    signal.throwIfAborted();
    if (exitCode === COMMAND_NOT_FOUND) throw new ProblemError('DECODER_MISSING');
    if (exitCode !== 0) throw new ProblemError('DAMAGED');
  } finally {
    tool.kill();
    await tool;
  }
}

/** `lastWords` follow its input however this process ends. Its output ends when it does. */
export async function startTool(command: Tool, args: string[], lastWords: string) {
  const { execa } = await import('execa');
  const run = 'last=$1; shift; { cat; printf %s "$last"; } | { "$@"; kill $$; }';
  const { stdin, stdout } = execa(
    '/bin/sh',
    [...script(CPU_LIMIT, run), lastWords, command, ...args],
    {
      ...options(),
      stderr: 'ignore',
      buffer: false,
    },
  );
  return { stdin, stdout };
}
