import { MEMORY_LIMIT_BYTES, TIME_LIMIT_MS } from '../job';
import { ProblemError } from './problem';

const COMMAND_NOT_FOUND = 127;

/** A core dump would put plaintext on a disk. The CPU limit ends a tool that lost its parent. */
const UNDER_LIMITS = [
  'ulimit -c 0',
  `ulimit -d ${MEMORY_LIMIT_BYTES / 1024}`,
  `ulimit -t ${(2 * TIME_LIMIT_MS) / 1000}`,
  'exec "$@"',
].join('; ');

/** Runs a program under limits, and returns what it prints. */
export async function runTool(
  command: 'ffmpeg' | 'ffprobe' | 'perl' | 'dcraw_emu',
  args: string[],
  input?: Buffer,
): Promise<Buffer> {
  const { execa } = await import('execa');
  const { stdout, exitCode, isMaxBuffer } = await execa(
    '/bin/sh',
    ['-c', UNDER_LIMITS, 'sh', command, ...args],
    {
      input: input ?? '',
      // With `http_proxy` in its environment, ffmpeg would send its reads there.
      extendEnv: false,
      env: { PATH: process.env.PATH, OMP_NUM_THREADS: '1' },
      encoding: 'buffer',
      stderr: 'ignore',
      stripFinalNewline: false,
      maxBuffer: MEMORY_LIMIT_BYTES / 4,
      killSignal: 'SIGKILL',
      reject: false,
    },
  );
  if (exitCode === COMMAND_NOT_FOUND) throw new ProblemError('DECODER_MISSING');
  if (isMaxBuffer) throw new ProblemError('TOO_LARGE');
  // Callers judge the output: these tools also fail over flaws that leave it usable.
  return Buffer.from(stdout.buffer, stdout.byteOffset, stdout.length);
}
