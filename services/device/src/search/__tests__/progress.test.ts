import { expect, test } from 'vitest';
import { Progress } from '../progress';

test('what remains is right after each batch, though few rows are counted', async () => {
  const total = 1_000_000;
  const progress = new Progress();
  let countedRows = 0;
  async function count() {
    countedRows += total - progress.finished;
    return total - progress.finished;
  }
  for (; progress.finished <= total; progress.finished += 250) {
    expect(await progress.remaining(count)).toBe(total - progress.finished);
  }
  expect(countedRows).toBeLessThanOrEqual(10 * total);
});
