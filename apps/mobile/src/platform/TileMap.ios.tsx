import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { mkdir, writeFile } from 'react-native-fs';
import MapView, { UrlTile } from 'react-native-maps';
import { absolute, cache, MAP_FOLDER } from './file-cache';
import type { TileMapProps } from './types';

let folderCount = 0;

async function unpack({ tiles, zoom }: Pick<TileMapProps, 'tiles' | 'zoom'>, folder: string) {
  for (const { x, y, png } of tiles) {
    await mkdir(`${folder}/${zoom}/${x}`);
    await writeFile(`${folder}/${zoom}/${x}/${y}.png`, png, 'base64');
  }
}

/**
 * react-native-maps mounts our overlay only once MapKit has begun to draw Apple's map, which it may
 * fetch. So the view starts unseen at MapKit's default region, and learns the photo's place only
 * after the overlay has replaced that map.
 *
 * The tiles are read as file URLs. With `tileCachePath` the library would write each one's number,
 * and so the photo's place, to the system's log.
 */
function FolderMap({
  folder,
  zoom,
  tilePixels,
  region,
}: Omit<TileMapProps, 'tiles'> & { folder: string }) {
  const [hasOverlay, setHasOverlay] = useState(false);
  return (
    <MapView
      // This is called within the overlay's commit, and an update made there could be mounted with it.
      onMapReady={() => requestAnimationFrame(() => setHasOverlay(true))}
      {...(hasOverlay && { region })}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={[StyleSheet.absoluteFill, !hasOverlay && styles.hidden]}
    >
      <UrlTile
        shouldReplaceMapContent
        urlTemplate={`file://${folder}/{z}/{x}/{y}.png`}
        maximumNativeZ={zoom}
        tileSize={tilePixels}
      />
    </MapView>
  );
}

/** Other tiles get a new view, which again waits for its overlay. */
export function TileMap({ tiles, zoom, tilePixels, region }: TileMapProps) {
  const [unpacked, setUnpacked] = useState<{ tiles: typeof tiles; folder: string }>();
  useEffect(() => {
    const path = `${MAP_FOLDER}/${++folderCount}`;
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
  return <FolderMap folder={unpacked.folder} zoom={zoom} tilePixels={tilePixels} region={region} />;
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
