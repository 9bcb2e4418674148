import { HearthrollError, type VisionStatus } from '@hearthroll/contracts';
import { assertOwner } from '../auth/roles';
import type { Caller, Context } from '../context';
import type { PeopleService } from '../people/service';
import type { Sorter } from '../people/sorter';
import type { SearchIndex } from '../search/types';
import { createFreeTextModel } from './free-text/model';
import { createRanker } from './free-text/ranker';
import { createIndexer, type IndexerParts } from './indexer';
import { LookError, type Models, type VisionOptions } from './types';

/** Going back to pictures unloads the model for words, so it waits for the next search a while. */
const PAUSE_AFTER_SEARCH_MS = 20_000;

export interface VisionParts extends IndexerParts {
  options: VisionOptions;
  search: SearchIndex;
}

interface PeopleParts {
  people: PeopleService;
  sorter: Sorter;
}

export type VisionService = ReturnType<typeof createVisionService>;

function notSet(): never {
  throw new HearthrollError('MODEL_NOT_SET', "The device's settings give it no model for this.");
}

/** Joins the models to the search and to people. */
function connect(context: Context, parts: VisionParts & PeopleParts & { models: Models }) {
  const { models, search, people, sorter } = parts;
  async function forgetVectors(): Promise<void> {
    await indexer.reset('freeText');
    await ranker.forgetAll();
  }
  const freeText = createFreeTextModel(
    context,
    models,
    forgetVectors,
    parts.options.freeTextSource,
  );
  const ranker = createRanker(context, (words) => {
    const pause = () => indexer.holdBack(PAUSE_AFTER_SEARCH_MS);
    pause();
    return models.embedWords(words, freeText.folder).finally(pause);
  });
  const indexer = createIndexer(context, parts, {
    content: {
      isOn: async () => true,
      async look(holder, subject, preview) {
        await search.describe(holder, subject, { labels: await models.findObjects(preview) });
        await search.describe(holder, subject, { text: await models.readText(preview) });
      },
    },
    freeText: {
      isOn: async () => freeText.isOn(),
      async look(holder, subject, preview) {
        const vector = await models.embedPicture(preview, freeText.folder).catch((error) => {
          if (!(error instanceof LookError)) freeText.doubt();
          throw error;
        });
        await ranker.keep(holder, subject, vector);
      },
    },
    faces: {
      isOn: people.isOn,
      look: async (holder, subject, preview) =>
        sorter.sort(holder, subject, await models.findFaces(preview)),
    },
  });

  freeText.onChange(() => void (freeText.isOn() && indexer.resumeAll()));
  search.useRanker(async (holder, words) => (freeText.isOn() ? ranker.rank(holder, words) : []));
  return { freeText, ranker, indexer };
}

/** What the device looks for in pictures, and the switches for it. */
export function createVisionService(context: Context, parts: VisionParts & PeopleParts) {
  const { people } = parts;
  const models = parts.options.createModels?.();
  const { freeText, ranker, indexer } = models ? connect(context, { ...parts, models }) : {};

  const status = async ({ accountId }: Caller): Promise<VisionStatus> => ({
    hasModels: models !== undefined,
    faceRecognition: await people.isOn(accountId),
    freeText: freeText?.status() ?? { state: 'unavailable', failure: null, needsDownload: false },
  });

  return {
    freeText,
    ranker,
    indexer,
    status,

    async switchFaces(caller: Caller, isOn: boolean): Promise<VisionStatus> {
      if (isOn && !models) notSet();
      if (isOn !== (await people.isOn(caller.accountId))) {
        // Before too, so that no restart can leave it on with pictures marked as done.
        if (isOn) await indexer?.reset('faces', caller.accountId);
        await people.switchTo(caller, isOn);
        if (!isOn) await indexer?.reset('faces', caller.accountId);
      }
      return status(caller);
    },

    async switchFreeText(caller: Caller, isOn: boolean): Promise<VisionStatus> {
      assertOwner(caller);
      if (isOn && (await status(caller)).freeText.state === 'unavailable') notSet();
      await freeText?.switchTo(isOn);
      return status(caller);
    },
  };
}
