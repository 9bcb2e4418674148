import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSoleWorker } from '../sole-worker';

const SOURCE = `
  export const pid = () => process.pid;
  export const crash = () => new Promise(() => setImmediate(() => {
    if (process.send) process.exit(1);
    throw new Error('crashed');
  }));`;

async function start(runtime, source = SOURCE) {
  const folder = await mkdtemp(join(tmpdir(), 'hearthroll-worker-'));
  const filename = join(folder, 'worker.mjs');
  await writeFile(filename, source);
  const worker = createSoleWorker({ filename, runtime });
  onTestFinished(() => worker.close().then(() => rm(folder, { recursive: true })));
  const outcomesOf = async (...names) =>
    (await Promise.allSettled(names.map((name) => worker.run(name)))).map(({ status }) => status);
  return { ...worker, filename, outcomesOf };
}

describe.each(['worker_threads', 'child_process'])('a worker in %s', (runtime) => {
  it('that cannot start fails every task, and is tried again for the next', async () => {
    const worker = await start(runtime, 'if (process.send) process.exit(1); throw new Error();');
    expect(await worker.outcomesOf('pid', 'pid')).toEqual(['rejected', 'rejected']);
    await writeFile(worker.filename, SOURCE);
    expect(await worker.outcomesOf('pid')).toEqual(['fulfilled']);
  });

  it('that dies fails only the task in hand', async () => {
    const worker = await start(runtime);
    expect(await worker.outcomesOf('crash', 'pid')).toEqual(['rejected', 'fulfilled']);
  });

  it('that is closed while it starts fails the tasks that wait', async () => {
    const worker = await start(runtime, 'await new Promise(() => {});');
    const outcomes = worker.outcomesOf('pid', 'pid');
    await new Promise(setImmediate);
    await worker.close();
    expect(await outcomes).toEqual(['rejected', 'rejected']);
  });
});

describe('a worker process', () => {
  it('that is killed while idle is replaced', async () => {
    const worker = await start('child_process');
    const pid = await worker.run('pid');
    process.kill(pid, 'SIGKILL');
    await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow(), 60_000);
    expect(await worker.run('pid')).not.toBe(pid);
  });
});
