/** ExifTool takes a quarter of a second to start, so a worker keeps one for as long as it lives. */
import { createInterface } from 'node:readline';
import pLimit from 'p-limit';
import { ProblemError } from '../decode/problem';
import { startTool } from '../decode/tool';

const END_OF_ANSWER = '{ready}';

export async function exiftoolCommand(args: string[]): Promise<string[]> {
  const { exiftoolPath } = await import('exiftool-vendored');
  return [await exiftoolPath(), '-config', '', ...args];
}

async function start() {
  const command = await exiftoolCommand(['-stay_open', 'True', '-@', '-']);
  const { stdin, stdout } = await startTool('perl', command, '-stay_open\nFalse\n');
  return { stdin, lines: createInterface({ input: stdout })[Symbol.asyncIterator]() };
}

const inTurn = pLimit(1);
let running: Awaited<ReturnType<typeof start>> | undefined;

/** No argument may hold a line break. One that has ended is replaced for the next question. */
export const askRunningExiftool = (args: string[]): Promise<string> =>
  inTurn(async () => {
    const { stdin, lines } = (running ??= await start());
    stdin.write([...args, '-execute', ''].join('\n'));
    let answer = '';
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      if (line.value === END_OF_ANSWER) return answer;
      answer += line.value;
    }
    running = undefined;
    stdin.end();
    throw new ProblemError('DAMAGED');
  });
