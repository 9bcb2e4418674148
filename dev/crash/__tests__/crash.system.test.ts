/** `CRASH_KILLS=200` makes the full run of it, and `CRASH_SEED` another one. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startScratchPostgres } from '../../testing/scratch-postgres';
import { MOMENTS, runCrashes } from '../run';
import { buildServer } from '../server';

const kills = Number(process.env.CRASH_KILLS || MOMENTS.length);
const seed = Number(process.env.CRASH_SEED || 1);
const root = await mkdtemp(join(tmpdir(), 'hearthroll-built-'));
let plan;

beforeAll(async () => {
  plan = { seed, kills, entry: await buildServer(root), postgres: await startScratchPostgres() };
});
afterAll(() => Promise.all([plan?.postgres.stop(), rm(root, { recursive: true })]));

test.each([
  ['kills', undefined],
  ['power cuts', {}],
])(
  `after each of ${kills} %s, all that was acknowledged is whole and nothing half-done shows`,
  async (name, powerCuts) => {
    const tally = await runCrashes({ ...plan, powerCuts });
    console.log(name, JSON.stringify(tally));
    expect(Math.min(tally.postgresKills, ...Object.values(tally.acknowledged))).toBeGreaterThan(0);
  },
  (kills + 5) * 30_000,
);

test.each([
  ["an upload's bytes", '/incoming/.', /not on every sound disk|lost bytes/],
  ["an original's name", '/originals/..$', /not on every sound disk/],
  ['the journal', String.raw`\.journal$`, /No disk has a readable catalog/],
])('without the flush of %s, a power cut is seen to lose it', async (_, ignoredFlushes, loss) => {
  await expect(runCrashes({ ...plan, kills: 1, powerCuts: { ignoredFlushes } })).rejects.toThrow(
    loss,
  );
});
