import type { Context } from '../context';
import type { Feature } from '../feature';
import { peopleRoutes } from '../people/routes';
import { createPeopleService } from '../people/service';
import { createSorter } from '../people/sorter';
import { visionRoutes } from './routes';
import { createVisionService, type VisionParts } from './service';

/** The routes that mean that someone is backing up or looking at pictures. */
const FOREGROUND = /\/(uploads|versions)\b/;
const PAUSE_AFTER_FOREGROUND_MS = 1000;

export function visionFeature(context: Context, parts: VisionParts) {
  const sorter = createSorter(context);
  const people = createPeopleService(context, sorter);
  const vision = createVisionService(context, { ...parts, people, sorter });
  const { freeText, ranker, indexer } = vision;
  parts.search.usePeople(people.forSearch);

  return {
    routes(api) {
      peopleRoutes(api, people);
      visionRoutes(api, vision);
      if (!indexer) return;
      api.addHook('onRequest', (request, _reply, done) => {
        if (FOREGROUND.test(request.url)) indexer.holdBack(PAUSE_AFTER_FOREGROUND_MS);
        done();
      });
    },
    jobs: {},
    tasksOf: async ({ accountId }) => [
      ...(freeText?.tasks() ?? []),
      ...((await indexer?.tasksOf(accountId)) ?? []),
    ],
    onTasksChange(listener) {
      freeText?.onChange(listener);
      indexer?.onChange(listener);
    },
    async start() {
      await freeText?.start();
      indexer?.start();
    },
    tidy: people.tidy,
    async close() {
      await Promise.all([freeText?.close(), indexer?.close()]);
      ranker?.close();
      sorter.close();
    },
  } satisfies Feature;
}
