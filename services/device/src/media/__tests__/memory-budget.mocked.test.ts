import { expect, test, vi } from 'vitest';
import { forgetMemory, noteMemory } from '../memory-budget';

vi.mock('node:os', () => ({ totalmem: () => 2e9 }));

test.each([
  [['working 400', 'working 410', 'resting 420'], []],
  [['working 600', 'resting 200', 'working 610'], ['resting 200']],
  [['working 100', 'working 600', 'working 900'], ['working 600']],
  [['working 1200', 'insisting 300'], ['working 1200']],
])('on a 2 GB board, of workers with %j MB, %j give way', (names, expected) => {
  const gaveWay = [];
  const workers = names.map((name) => ({ name }));
  for (const worker of workers) {
    const [standing, megabytes] = worker.name.split(' ');
    noteMemory(worker, {
      standing,
      bytes: megabytes * 1e6,
      giveWay: () => gaveWay.push(worker.name),
    });
  }
  workers.forEach(forgetMemory);
  expect(gaveWay).toEqual(expected);
});
