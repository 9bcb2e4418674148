import type { Asset, Correction, LocationResult } from '@hearthroll/contracts';
import { partition } from 'es-toolkit';
import type { Session } from '../session/types';
import { correctAssets } from './send';

type Point = NonNullable<Correction['place']>;

export const isWithoutLocation = (asset: Asset): boolean => asset.edit?.withoutLocation === true;

const unplaced = ({ id }: Asset): Correction => ({ assetId: id, reset: ['place'] });

function placedAsIn(asset: Asset): Correction {
  const { id, lat, lon, uncorrected } = asset;
  const place = lat === null || lon === null ? null : { lat, lon };
  const wasChosen = uncorrected.place !== undefined && (place || !isWithoutLocation(asset));
  return wasChosen ? { assetId: id, place } : unplaced(asset);
}

/**
 * A place is in the library, and in the file that links and posts give. Each of these sees to
 * both, and resolves to the assets whose file stays as it was.
 */
export function placeCorrections(session: Pick<Session, 'call' | 'media'>) {
  const send = (corrections: Correction[]) => correctAssets(session, 'user', corrections);
  const setWithoutLocation = (assets: Asset[], isWithout: boolean) =>
    session.media.setWithoutLocation(
      assets.map(({ id }) => id),
      isWithout,
    );

  return {
    choose: async (
      assets: Asset[],
      { lat, lon }: Point,
      { clearsFiles }: { clearsFiles: boolean },
    ) => {
      await send(assets.map(({ id }) => ({ assetId: id, place: { lat, lon } })));
      const located = assets.filter((asset) => clearsFiles && asset.fileHasLocation);
      return setWithoutLocation(located, true);
    },

    /** One whose file keeps its location goes on showing a place, so that nobody is misled. */
    remove: async (assets: Asset[]): Promise<LocationResult> => {
      const { failed } = await setWithoutLocation(assets, true);
      const failedIds = new Set(failed.map(({ assetId }) => assetId));
      await send(assets.filter(({ id }) => !failedIds.has(id)).map(unplaced));
      return { failed };
    },

    restore: async (assets: Asset[]): Promise<LocationResult> => {
      await send(assets.map(unplaced));
      return setWithoutLocation(assets.filter(isWithoutLocation), false);
    },

    /** Makes the assets what these records of them say, to undo a change made since. */
    putBack: async (assets: Asset[]): Promise<LocationResult> => {
      const [without, others] = partition(assets, isWithoutLocation);
      await send(assets.map(placedAsIn));
      await setWithoutLocation(others, false);
      return setWithoutLocation(without, true);
    },
  };
}
