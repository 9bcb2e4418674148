import { noop } from 'es-toolkit';
import { useCallback, useEffect } from 'react';
import { usePlatform } from '../../services';
import type { Point } from './layout';
import type { Viewport } from './viewport';

const TILE_SIZE_KEY = 'grid/tile-size';

/** Gives the way to change the tile size, which this phone remembers. */
export function useZoom(viewport: Viewport) {
  const { storage } = usePlatform();

  useEffect(() => {
    storage.getMany([TILE_SIZE_KEY]).then((rows) => {
      const wantedTileSize = Number(rows[TILE_SIZE_KEY]);
      if (wantedTileSize > 0) viewport.reshape({ wantedTileSize });
    }, noop);
  }, [storage, viewport]);

  return useCallback(
    (wantedTileSize: number, focus?: Point) => {
      viewport.reshape({ wantedTileSize }, focus);
      storage.setMany({ [TILE_SIZE_KEY]: String(wantedTileSize) }).catch(noop);
    },
    [storage, viewport],
  );
}
