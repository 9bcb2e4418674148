import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { mkdir, writeFile } from 'react-native-fs';
import MapView, { UrlTile } from 'react-native-maps';
import { absolute, cache } from './file-cache';
import type { TileMapProps } from './types';

let folderCount = 0;

async function unpack({ tiles, zoom }: Pick<TileMapProps, 'tiles' | 'zoom'>, folder: string) {
  for (const { x, y, png } of tiles) {
    await mkdir(`${folder}/${zoom}/${x}`);
    await writeFile(`${folder}/${zoom}/${x}/${y}`, png, 'base64');
  }
}

/**
 * The tiles replace Apple's map, which is then not loaded, and the offline mode reads them from a
 * folder and fetches nothing. So the view is mounted only together with them.
 */
export function TileMap({ tiles, zoom, tilePixels, region }: TileMapProps) {
  const [unpacked, setUnpacked] = useState<{ tiles: typeof tiles; folder: string }>();
  useEffect(() => {
    const path = `map/${++folderCount}`;
    const folder = absolute(path);
    let isWanted = true;
    // On a full phone the pin and the names still show, on a plain ground.
    const written = unpack({ tiles, zoom }, folder).then(
      () => isWanted && setUnpacked({ tiles, folder }),
      noop,
    );
    return () => {
      isWanted = false;
      written.then(() => cache.remove(path)).catch(noop);
    };
  }, [tiles, zoom]);

  if (unpacked?.tiles !== tiles) return null;
  return (
    <MapView
      region={region}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <UrlTile
        shouldReplaceMapContent
        offlineMode
        urlTemplate={`file://${unpacked.folder}/{z}/{x}/{y}`}
        tileCachePath={unpacked.folder}
        maximumNativeZ={zoom}
        tileSize={tilePixels}
      />
    </MapView>
  );
}
