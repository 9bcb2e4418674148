/** Kills the real server again and again in the middle of its work, and checks what is left. */
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, type HomeDevice, type Replacement } from '@hearthroll/contracts';
import alea from 'alea';
import { noop } from 'es-toolkit';
import { queryOnce } from '../database';
import { freePort } from '../free-port';
import { LOOPBACK } from '../loopback';
import { mintEmulatorToken } from '../stand-ins/emulator-token-verifier';
import type { startScratchPostgres } from '../testing/scratch-postgres';
import type { EntrySettings } from './entry';
import { createLedger } from './ledger';
import { Refusal, signUp } from './phone';
import { launchServer } from './server';
import { ACTIONS, createWorkload, type Dice } from './workload';

/** What the server is doing when it is killed. Each comes up in turn. */
export const MOMENTS = [
  ...ACTIONS,
  'mirror rebuild',
  'upload',
  'database rebuild',
  'edit',
] as const;
/** Every so many rounds. It shares no factor with the number of moments, so it meets each. */
const POSTGRES_DIES_EVERY = 5;
const USUAL_REBUILD_MS = 600;

export interface CrashPlan {
  entry: string;
  postgres: Awaited<ReturnType<typeof startScratchPostgres>>;
  seed: number;
  kills: number;
  /** With this, each kill is a power cut too. */
  powerCuts?: { ignoredFlushes?: string };
}

async function settingsIn(
  root: string,
  { postgres, powerCuts }: CrashPlan,
): Promise<EntrySettings> {
  const diskDirs = [join(root, 'disk-a'), join(root, 'disk-b')] as const;
  for (const dir of diskDirs) await mkdir(dir);
  return {
    databaseUrl: postgres.url,
    stateDir: join(root, 'state'),
    diskDirs,
    name: 'Crash test',
    host: LOOPBACK,
    port: await freePort(),
    tunnelPort: 0,
    scryptLogN: 10,
    forgetfulDisk: powerCuts && { ...powerCuts, notesDir: join(root, 'flushed') },
  };
}

/** Rejects at the first broken promise. The seed decides all but how the processes are scheduled. */
export async function runCrashes(plan: CrashPlan) {
  const { entry, postgres } = plan;
  const roll = alea(plan.seed);
  const dice: Dice = Object.assign(() => roll(), {
    pick: <Item>(items: readonly Item[]) => items[Math.floor(roll() * items.length)] as Item,
  });
  const emptyDatabase = () =>
    queryOnce(
      postgres.url,
      'drop schema if exists public, graphile_worker cascade; create schema public',
    );
  await emptyDatabase();

  const root = await mkdtemp(join(tmpdir(), 'hearthroll-crash-'));
  const settings = await settingsIn(root, plan);
  const { diskDirs } = settings;
  const newAccount = { id: randomUUID(), username: 'owner', role: 'owner' } as const;
  const tally = { kills: 0, postgresKills: 0, mirrorRebuildsCut: 0, databaseRebuildsCut: 0 };
  let server = launchServer(entry, { ...settings, newAccount });

  async function play() {
    const expiresAt = new Date(Date.now() + DAY_MS);
    const token = mintEmulatorToken({
      uid: newAccount.id,
      deviceId: await server.ready,
      expiresAt,
    });
    const phone = await signUp(settings.port, token);
    const ledger = createLedger(phone, newAccount.id);
    const workload = await createWorkload(phone, ledger, dice);
    const diskStates = async () => (await phone.get<HomeDevice>('/device')).diskStates;

    let rebuildMs = USUAL_REBUILD_MS;

    async function restartAndCheck(): Promise<void> {
      await phone.hangUp();
      server = launchServer(entry, settings);
      const began = server.rebuilding.then(() => performance.now());
      await server.ready;
      void began.then((startMs) => (rebuildMs = performance.now() - startMs));
      const states = await diskStates();
      if (states.includes('degraded')) tally.mirrorRebuildsCut += 1;
      await ledger.check(diskDirs.filter((_, index) => states[index] === 'ok'));
    }

    async function replaceDisk(index: number): Promise<void> {
      const path = `/disks/${index + 1}/replacement`;
      await phone.post(path, { disk: (await phone.get<Replacement>(path)).offers[0]?.disk });
    }

    async function untilMirrorIsWhole(): Promise<void> {
      while ((await diskStates()).some((state) => state !== 'ok')) await sleep(100);
    }

    /** Uploads under way are not in the catalog, so they start over. */
    async function loseDatabase(): Promise<void> {
      await emptyDatabase();
      for (const photo of ledger.photos) photo.offset = 0;
    }

    async function wipeDisk(index: number): Promise<void> {
      await rm(diskDirs[index] as string, { recursive: true });
      await mkdir(diskDirs[index] as string);
    }

    let wiped = 0;
    for (; tally.kills < plan.kills; tally.kills++) {
      const moment = MOMENTS[tally.kills % MOMENTS.length] ?? 'upload';
      const isLast = tally.kills === plan.kills - 1;
      const losesDisk = isLast || MOMENTS[(tally.kills + 1) % MOMENTS.length] === 'mirror rebuild';
      const killsPostgres = tally.kills % POSTGRES_DIES_EVERY === 1;
      if (losesDisk && moment !== 'mirror rebuild') await untilMirrorIsWhole();

      const work = workload.start();
      if (moment === 'mirror rebuild') {
        await replaceDisk(wiped);
        await sleep(dice() * USUAL_REBUILD_MS);
      } else await work.during(moment === 'database rebuild' ? dice.pick(ACTIONS) : moment);

      const ending = work.end();
      if (killsPostgres) await postgres.kill().then(() => sleep(dice() * 100));
      await server.kill();
      const refusal = (await ending).find((error) => error instanceof Refusal);
      if (refusal && !killsPostgres) throw refusal;
      if (killsPostgres) await postgres.start().then(() => (tally.postgresKills += 1));

      if (losesDisk && moment !== 'mirror rebuild') await wipeDisk((wiped = dice.pick([0, 1])));
      // At the end, one disk alone has to tell it all.
      if (isLast || moment === 'database rebuild') await loseDatabase();
      if (moment === 'database rebuild') {
        server = launchServer(entry, settings);
        await Promise.race([server.rebuilding, server.ready]);
        const wasUp = await Promise.race([server.ready, sleep(dice() * rebuildMs)]);
        await server.kill();
        if (!wasUp) tally.databaseRebuildsCut += 1;
      }
      await restartAndCheck();
    }
    await ledger.checkPictures();
    await phone.hangUp();
    return { ...tally, acknowledged: workload.acknowledged };
  }

  try {
    return await play();
  } catch (cause) {
    const place = `Seed ${plan.seed}, round ${tally.kills + 1}`;
    throw new Error(`${place}: ${(cause as Error).message}\n${server.output()}`, { cause });
  } finally {
    await server.kill().catch(noop);
    await rm(root, { recursive: true });
  }
}
