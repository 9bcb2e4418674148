import { join } from 'node:path';
import type { Asset } from '@hearthroll/contracts';
import { compact, pick } from 'es-toolkit';
import pLimit from 'p-limit';
import type { CommandContext } from '../context';
import { ridingOutDrops, stopsAllWork } from '../patience';
import { reasonOf } from '../platform/files';
import type { XmpFacts } from '../sidecars/xmp-write';
import type { ExportedAlbum } from './albums';
import { download } from './download';
import type { EarlierRun } from './earlier-run';
import type { AssetRecord, FileRecord } from './manifest';
import { createNamer } from './names';
import { type AssetFile, filesOf, recordOf } from './record';
import { isOutOfRoom, repeatFile } from './save';
import { createSidecars, factsOf, hasGuessedDate } from './sidecar';

/** Enough that some files arrive while those before them are flushed. */
const DOWNLOADS_AT_ONCE = 8;

/** A file of the export. Copies share theirs. */
interface Slot {
  name: string;
  isWhole: boolean | Promise<boolean>;
  hasSidecar: boolean;
}

export interface Plan {
  asset: Asset;
  albums: ExportedAlbum[];
  files: (AssetFile & { slot: Slot })[];
}

export type Writer = Awaited<ReturnType<typeof createWriter>>;

const identityOf = (file: AssetFile) => [file.contentHash, file.fileName].join('/');

/** Writes assets into `folder`, and keeps account of how each file fared. */
export async function createWriter(
  context: CommandContext,
  { folder, stagingDir }: { folder: string; stagingDir: string },
  earlier: EarlierRun,
) {
  const { media } = context.session;
  const nameFiles = await createNamer(folder, earlier.hashOf);
  const sidecars = createSidecars(folder, stagingDir);
  const limit = pLimit(DOWNLOADS_AT_ONCE);
  const slots = new Map<string, Slot>();
  /** An edited copy leaves the original's sidecar to an asset that shows that file, if any does. */
  const unshown = new Map<Slot, XmpFacts>();
  const counts = { exported: 0, 'already there': 0, 'not exported': 0 };
  const failures: string[] = [];
  let undatedCount = 0;
  let hasGivenUp = false;

  function fail(what: string, error: unknown): undefined {
    if (!hasGivenUp) failures.push(`Not exported: ${what}: ${reasonOf(error)}`);
    hasGivenUp ||= stopsAllWork(error) || isOutOfRoom(error);
    return undefined;
  }

  async function fetch(file: AssetFile, name: string): Promise<boolean> {
    const paths = { stagingDir, target: join(folder, name) };
    const isWhole =
      !hasGivenUp &&
      (await ridingOutDrops(media, () => download(context, file, paths)).then(
        () => true,
        (error) => fail(name, error) ?? false,
      ));
    counts[isWhole ? 'exported' : 'not exported'] += 1;
    return isWhole;
  }

  async function describe(slot: Slot, facts: XmpFacts): Promise<void> {
    if (slot.hasSidecar) return;
    slot.hasSidecar = true;
    await sidecars.save(slot.name, facts).catch((error) => fail(`${slot.name}'s sidecar`, error));
  }

  async function link(file: AssetFile, name: string, path: string, facts: XmpFacts) {
    const found = await earlier.hashOf(path);
    if (!found) await repeatFile(stagingDir, join(folder, name), join(folder, path));
    else if (found !== file.contentHash) return sidecars.leave(path);
    earlier.keep(path);
    await sidecars.save(path, facts, { isLink: true });
    return path;
  }

  async function saveFile({ asset, albums }: Plan, { slot, ...file }: Plan['files'][number]) {
    if (!(slot.isWhole = await slot.isWhole)) return undefined;
    const { name } = slot;
    earlier.keep(name);
    const titles = albums.map(({ record }) => record.title);
    const facts = factsOf(asset, file.fileName, titles);
    if (!asset.edit || file.role === 'edit') await describe(slot, facts);
    else if (!unshown.has(slot)) unshown.set(slot, facts);

    const links = [];
    for (const path of albums.map((album) => `${album.folder}/${name}`)) {
      links.push(await link(file, name, path, facts).catch((error) => fail(path, error)));
    }
    return {
      name,
      ...pick(file, ['fileName', 'role', 'contentHash', 'byteSize']),
      ...(links.length > 0 && { links: compact(links) }),
    } satisfies FileRecord;
  }

  return {
    sidecars,
    counts,
    failures,
    fail,
    undatedCount: () => undatedCount,
    hasGivenUp: () => hasGivenUp,

    /** Names an asset's files and starts to fetch them. Call it for one asset at a time. */
    async plan(asset: Asset, albums: ExportedAlbum[]): Promise<Plan> {
      const files = filesOf(asset);
      const unseen = files.filter((file) => !slots.has(identityOf(file)));
      for (const { file, name, isPresent } of await nameFiles(unseen)) {
        if (isPresent) counts['already there'] += 1;
        const isWhole = isPresent || limit(fetch, file, name);
        slots.set(identityOf(file), { name, isWhole, hasSidecar: false });
      }
      const withSlot = (file: AssetFile) => ({
        ...file,
        slot: slots.get(identityOf(file)) as Slot,
      });
      return { asset, albums, files: files.map(withSlot) };
    },

    /** Resolves to undefined if its original could not be saved. */
    save: async (plan: Plan): Promise<AssetRecord | undefined> => {
      const { asset, albums, files } = plan;
      const saved = compact(await Promise.all(files.map((file) => saveFile(plan, file))));
      if (hasGivenUp || !saved.some(({ role }) => role === 'original')) return undefined;
      if (hasGuessedDate(asset)) undatedCount += 1;
      const albumIds = albums.map(({ record }) => record.id);
      return recordOf(media, asset, saved, albumIds).catch((error) =>
        fail(`${asset.fileName}'s details`, error),
      );
    },

    /** Resolves when the files that were on their way have ended. */
    giveUp: async (error: unknown): Promise<void> => {
      fail('the rest of the library', error);
      hasGivenUp = true;
      for (const slot of slots.values()) await slot.isWhole;
    },

    async finish(): Promise<void> {
      for (const [slot, facts] of unshown) await describe(slot, facts);
    },
  };
}
