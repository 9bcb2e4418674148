import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { attempt } from 'es-toolkit';
import { execa, execaNode } from 'execa';
import { expect, onTestFinished, test } from 'vitest';

/** Its input ends only after whoever started it has gone on to other work. */
const HANG = '#!/bin/sh\ncat >/dev/null; exec sleep 600\n';

async function livingIn(group) {
  const { stdout } = await execa({ lines: true })`ps -A -ww -o pgid= -o stat= -o args=`;
  return stdout
    .map((line) => line.trim().split(/\s+/))
    .filter(([pgid, state]) => Number(pgid) === group && !state.startsWith('Z'))
    .map(([, , ...args]) => args.join(' '));
}

test('no worker or tool outlives a server that is killed, even if it hangs', async () => {
  const tools = await mkdtemp(join(tmpdir(), 'hearthroll-tools-'));
  await writeFile(join(tools, 'ffmpeg'), HANG, { mode: 0o755 });
  const server = execaNode(join(import.meta.dirname, 'orphans-server.ts'), [tools], {
    nodeOptions: ['--conditions', 'hearthroll-test', '--import', 'tsx'],
    // In a process group of its own, by which its orphans are found.
    detached: true,
    reject: false,
  });
  onTestFinished(async () => {
    attempt(() => process.kill(-server.pid, 'SIGKILL'));
    await rm(tools, { recursive: true });
  });
  const living = async (name = /./) =>
    (await livingIn(server.pid)).filter((command) => name.test(command));

  await server.getOneMessage();
  await expect.poll(() => living(/^sleep /)).toHaveLength(2);
  expect(await living(/^perl .*exiftool/)).toHaveLength(1);
  await Promise.all([server.getOneMessage(), server.sendMessage('start the other workers')]);
  expect(await living(/tinypool/)).toHaveLength(3);

  server.kill('SIGKILL');
  await expect.poll(() => living()).toEqual([]);
});

test('a process whose tools have ended is free to end', async () => {
  const source = `
    import { runTool } from '../media/decode/tool.ts';
    console.log(String(await runTool('perl', ['-e', 'print 6 * 7'])));`;
  const args = ['--import', 'tsx', '--input-type', 'module', '--eval', source];
  expect((await execa(process.execPath, args, { cwd: import.meta.dirname })).stdout).toBe('42');
});
