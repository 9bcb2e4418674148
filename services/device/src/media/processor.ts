import { pick } from 'es-toolkit';
import { formatOf } from './format';
import { pairingClues, shotOf } from './pairing';
import { dateOf } from './taken-at';
import type { MediaProcessor } from './types';
import { createWorkerPool } from './worker-pool';

interface MediaProcessorOptions {
  /** How many files are analysed at once, each in a process of its own. */
  concurrency: number;
  now: () => number;
}

export function createMediaProcessor({ concurrency, now }: MediaProcessorOptions): MediaProcessor {
  const analysers = createWorkerPool(concurrency);
  // Someone is waiting for a full picture, so it never queues behind a backup.
  const renderers = createWorkerPool(1);

  return {
    async analyse(source, hints) {
      const format = await formatOf(source, hints.filename);
      const task = { format, isBackground: true };
      const { facts, product, problem } = await analysers.run('makePictures', source, task);
      const type = pick(facts.type ?? format, ['kind', 'mimeType']);
      return {
        ...type,
        ...pick(facts, ['width', 'height', 'durationMs', 'exif', 'lat', 'lon', 'embeddedClip']),
        isScreenshot: facts.isScreenshot,
        ...dateOf(facts, hints, now()),
        pairing: pairingClues(type, facts, hints.filename),
        shot: shotOf(facts, hints.filename, now()),
        pictures: product,
        problem,
      };
    },
    async renderFull(source, maxPixels) {
      const format = await formatOf(source);
      return (await renderers.run('makeFull', source, { format, maxPixels })).product;
    },
    async renderFilmstrip(source) {
      const format = await formatOf(source);
      if (format.kind !== 'video') return null;
      return (await renderers.run('makeFilmstrip', source, { format })).product;
    },
    async close() {
      await Promise.all([analysers.close(), renderers.close()]);
    },
  };
}
