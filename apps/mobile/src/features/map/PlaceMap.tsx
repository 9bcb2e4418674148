import type { Asset } from '@hearthroll/contracts';
import { radii, spacing } from '@hearthroll/design-tokens';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../components';
import { usePlatform } from '../../services';
import { makeStyles, useTheme } from '../../theme';
import { regionAround, TILE_PIXELS, TILE_POINTS, ZOOM, type Point } from './projection';

const HEIGHT = 176;
const PIN = { width: 32, height: 42 };
const LABEL = { width: 104, height: 22 };
const DOT = 5;

/** Where an asset was taken, on tiles that come with the app. Nothing without coordinates. */
export function PlaceMap({ asset }: { asset: Pick<Asset, 'lat' | 'lon' | 'placeName'> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { lat, lon, placeName } = asset;
  if (lat === null || lon === null) return null;

  return (
    <View style={styles.block}>
      <View
        accessible
        role="img"
        aria-label={placeName ? t('search.map.of', { place: placeName }) : t('search.map.unnamed')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.map}
      >
        {width > 0 && <Ground lat={lat} lon={lon} width={width} />}
        <Pin />
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.name}>
          {placeName?.split(', ')[0]}
        </Text>
      </View>
      <Text variant="label" tone="neutral" style={styles.credit}>
        {t('search.map.credit')}
      </Text>
    </View>
  );
}

function Ground({ lat, lon, width }: Point & { width: number }) {
  const { TileMap } = usePlatform();
  const { scheme } = useTheme();
  const styles = useStyles();
  // The tiles are some megabytes, which the app's start must not wait for.
  const { data: sceneAround } = useQuery({
    queryKey: ['map'],
    queryFn: async () => (await import('./scene')).sceneAround,
    staleTime: Infinity,
  });
  const tiles = useMemo(
    () => sceneAround?.({ lat, lon }, width, HEIGHT, scheme),
    [sceneAround, lat, lon, width, scheme],
  );
  if (!tiles) return null;

  const hasRoom = ({ left, top }: { left: number; top: number }) => {
    const aside = Math.abs(left - width / 2);
    const above = HEIGHT / 2 - top;
    const isUnderPin =
      aside < LABEL.width * 0.75 && above > -LABEL.height && above < PIN.height + LABEL.height;
    const isInside =
      aside < (width - LABEL.width * 0.75) / 2 && top > DOT && top < HEIGHT - LABEL.height;
    return isInside && !isUnderPin;
  };

  return (
    <View aria-hidden style={styles.ground}>
      {TileMap ? (
        <TileMap
          tiles={tiles}
          zoom={ZOOM}
          tilePixels={TILE_PIXELS}
          region={regionAround({ lat, lon }, width, HEIGHT)}
        />
      ) : (
        tiles.map(({ x, y, png, corner }) => (
          <Image
            key={`${x}/${y}`}
            source={{ uri: `data:image/png;base64,${png}` }}
            fadeDuration={0}
            style={[styles.tile, corner]}
          />
        ))
      )}
      {tiles
        .flatMap((tile) => tile.labels)
        .filter(hasRoom)
        .map(({ name, left, top }) => (
          <View key={`${left}/${top}`} style={[styles.label, { left, top }]}>
            <View style={styles.dot} />
            <Text variant="label" tone="neutral" numberOfLines={1} maxFontSizeMultiplier={1}>
              {name}
            </Text>
          </View>
        ))}
    </View>
  );
}

function Pin() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View testID="map-pin" style={styles.pin}>
      <Svg {...PIN} viewBox="0 0 32 42">
        <Path
          d="M16 40.5C12 33 2 25 2 15.5a14 14 0 0 1 28 0C30 25 20 33 16 40.5Z"
          fill={colors.button}
          stroke={colors.card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={16} cy={15.5} r={5} fill={colors.card} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: { gap: spacing.tight },
  map: {
    height: HEIGHT,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  ground: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tile: { position: 'absolute', width: TILE_POINTS, height: TILE_POINTS },
  label: {
    position: 'absolute',
    width: LABEL.width,
    marginLeft: -LABEL.width / 2,
    marginTop: -DOT / 2,
    alignItems: 'center',
  },
  dot: { width: DOT, height: DOT, borderRadius: radii.pill, backgroundColor: colors.inputOutline },
  pin: { marginTop: HEIGHT / 2 - PIN.height },
  name: { maxWidth: LABEL.width, fontWeight: '700' },
  credit: { fontWeight: '400', textAlign: 'right' },
}));
