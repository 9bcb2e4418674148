import { hasErrorCode, type LocationResult, locationResultSchema } from '@hearthroll/contracts';
import { sum } from 'es-toolkit';
import pLimit from 'p-limit';
import type { OnProgress } from './render';

/** Two files are rewritten while the two before them are flushed. */
const AT_A_TIME = 4;
const OWN_FAULTS = locationResultSchema.shape.failed.element.shape.code.options;

/** An asset's own fault is listed. Any other, such as full disks, stops the rest and is thrown. */
export async function forSelection(
  assetIds: string[],
  change: (assetId: string, onProgress: OnProgress) => Promise<void>,
  onProgress: OnProgress,
): Promise<LocationResult> {
  const fractions = assetIds.map(() => 0);
  const stopping = new AbortController();
  const failures = await pLimit(AT_A_TIME).map(assetIds, async (assetId, index) => {
    function note(fraction: number): void {
      fractions[index] = fraction;
      onProgress(sum(fractions) / assetIds.length);
    }
    try {
      if (!stopping.signal.aborted) await change(assetId, note);
      return [];
    } catch (error) {
      const code = OWN_FAULTS.find((each) => hasErrorCode(error, each));
      if (!code) stopping.abort(error);
      return code ? [{ assetId, code }] : [];
    } finally {
      note(1);
    }
  });
  stopping.signal.throwIfAborted();
  return { failed: failures.flat() };
}
