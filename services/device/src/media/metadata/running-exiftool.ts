/** ExifTool takes a quarter of a second to start, so a worker keeps one for as long as it lives. */
import { randomInt } from 'node:crypto';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { ProblemError } from '../decode/problem';
import { startTool } from '../decode/tool';

/** A question's number ends its answer, so no file may be able to know it. */
const QUESTION_NUMBERS = 2 ** 47;

export async function exiftoolCommand(args: string[]): Promise<string[]> {
  const { exiftoolPath } = await import('exiftool-vendored');
  return [await exiftoolPath(), '-config', '', ...args];
}

async function start() {
  const command = await exiftoolCommand(['-stay_open', 'True', '-@', '-']);
  const { stdin, stdout } = await startTool('perl', command, '-stay_open\nFalse\n');
  return { stdin, output: (stdout as AsyncIterable<Buffer>)[Symbol.asyncIterator]() };
}

const inTurn = pLimit(1);
let running: Awaited<ReturnType<typeof start>> | undefined;

/** No argument may hold a line break. One that has ended is replaced for the next question. */
export const askRunningExiftool = (args: string[], mustSucceed = false): Promise<Buffer> =>
  inTurn(async () => {
    const { stdin, output } = (running ??= await start());
    const number = randomInt(QUESTION_NUMBERS);
    stdin.write([...args, '-echo3', '${status}', `-execute${number}`, ''].join('\n'));
    // The status, of one digit, comes just before it.
    const ready = `\n{ready${number}}\n`;
    const endLength = 1 + ready.length;
    const pieces = [];
    let end = '';
    for (let next = await output.next(); !next.done; next = await output.next()) {
      pieces.push(next.value);
      end = (end + next.value.subarray(-endLength).toString('latin1')).slice(-endLength);
      if (!end.endsWith(ready)) continue;
      if (mustSucceed && !end.startsWith('0')) throw new ProblemError('DAMAGED');
      return Buffer.concat(pieces).subarray(0, -endLength);
    }
    running = undefined;
    stdin.end();
    throw new ProblemError('DAMAGED');
  });

/** So that it starts while other work goes on. */
export const wakeExiftool = () => void (running ?? askRunningExiftool(['-ver']).catch(noop));
