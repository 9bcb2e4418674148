import { buffer } from 'node:stream/consumers';
import { pick } from 'es-toolkit';
import { HEAD_BYTES, identify } from './format';
import { pairingClues } from './pairing';
import { resolveTakenAt } from './taken-at';
import type { MediaProcessor, MediaSource } from './types';
import { createWorkerPool } from './worker-pool';

interface MediaProcessorOptions {
  /** How many files are analysed at once, each in a process of its own. */
  concurrency: number;
  now: () => number;
}

async function formatOf(source: MediaSource, fileName: string) {
  const length = Math.min(source.size, HEAD_BYTES);
  return identify(length ? await buffer(source.read(0, length)) : Buffer.alloc(0), fileName);
}

export function createMediaProcessor({ concurrency, now }: MediaProcessorOptions): MediaProcessor {
  const analysers = createWorkerPool('makePictures', concurrency);
  // Someone is waiting for a full picture, so it never queues behind a backup.
  const renderers = createWorkerPool('makeFull', 1);

  return {
    async analyse(source, hints) {
      const format = await formatOf(source, hints.filename);
      const { facts, product, problem } = await analysers.run(source, { format });
      const type = pick(facts.type ?? format, ['kind', 'mimeType']);
      return {
        ...type,
        ...pick(facts, ['width', 'height', 'durationMs', 'exif', 'lat', 'lon', 'embeddedClip']),
        takenAt: resolveTakenAt(facts, hints, now()),
        pairing: pairingClues(type, facts, hints.filename),
        pictures: product,
        problem,
      };
    },
    async renderFull(source, maxPixels) {
      const format = await formatOf(source, '');
      return (await renderers.run(source, { format, maxPixels })).product;
    },
    async close() {
      await Promise.all([analysers.close(), renderers.close()]);
    },
  };
}
