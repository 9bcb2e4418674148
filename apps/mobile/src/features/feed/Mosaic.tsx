import type { Asset } from '@hearthroll/contracts';
import { onPhoto, radii, spacing } from '@hearthroll/design-tokens';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../components';
import { makeStyles, touchStyles, useTheme } from '../../theme';
import { formatDuration } from '../../utils/format';
import { itemOf } from '../grid';
import { blurUri } from '../pictures/blur';
import { placeholderOf } from '../pictures/item-facts';
import { PictureStack } from '../pictures/PictureStack';
import { usePicture } from '../pictures/use-picture';
import { layOutMosaic, type Cell } from './mosaic-layout';

const EDGE = spacing.hair / 2;

const placeOf = ({ x, y, width, height }: Cell) =>
  ({
    left: `${100 * x}%`,
    top: `${100 * y}%`,
    width: `${100 * width}%`,
    height: `${100 * height}%`,
  }) as const;

function Picture({
  asset,
  isLarge,
  moreCount,
}: {
  asset: Asset;
  isLarge: boolean;
  moreCount: number;
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const thumbnail = usePicture(asset, 'thumbnail', 'tile');
  const preview = usePicture(isLarge && thumbnail.layer ? asset : null, 'preview', 'tile');
  const { Icon } = placeholderOf(itemOf(asset));
  return (
    <>
      <PictureStack
        id={asset.currentVersionId}
        blurUri={blurUri(asset.thumbHash, thumbnail.step)}
        layers={[thumbnail.layer, preview.layer]}
        resizeMode="cover"
        fallback={<Icon size={28} strokeWidth={1.6} color={colors.textSecondary} />}
      />
      {moreCount > 0 ? (
        <View style={styles.more}>
          <Text variant="section" style={styles.onPhoto}>{`+${moreCount}`}</Text>
        </View>
      ) : (
        asset.kind === 'video' && (
          <View style={styles.play}>
            <Play size={14} color={onPhoto.text} fill={onPhoto.text} />
            {asset.durationMs !== null && (
              <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.onPhoto}>
                {formatDuration(asset.durationMs)}
              </Text>
            )}
          </View>
        )
      )}
    </>
  );
}

interface MosaicProps {
  /** With fewer assets than this, the other cells are blank. */
  count: number;
  assets: Asset[];
  onOpen: (assetId: string) => void;
}

export function Mosaic({ count, assets, onOpen }: MosaicProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { aspectRatio, cells } = layOutMosaic(count, assets[0]);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <View style={styles.cells}>
        {cells.map((cell, index) => {
          const asset = assets[index];
          const kind = asset?.kind === 'video' ? 'video' : 'photo';
          return (
            <View key={index} style={[styles.cell, placeOf(cell)]}>
              {asset ? (
                <Pressable
                  role="button"
                  aria-label={t(`feed.pictures.${kind}`, { number: index + 1, total: count })}
                  onPress={() => onOpen(asset.id)}
                  style={({ pressed }) => [styles.picture, pressed && touchStyles.pressed]}
                >
                  <Picture
                    asset={asset}
                    isLarge={cell.width >= 1 / 2}
                    moreCount={index === cells.length - 1 ? count - cells.length : 0}
                  />
                </Pressable>
              ) : (
                <View style={styles.picture} />
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { width: '100%', overflow: 'hidden' },
  cells: { position: 'absolute', inset: -EDGE },
  cell: { position: 'absolute', padding: EDGE },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.divider,
  },
  more: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: onPhoto.shade,
  },
  play: {
    position: 'absolute',
    left: spacing.snug,
    bottom: spacing.snug,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.snug,
    paddingVertical: spacing.tight,
    borderRadius: radii.pill,
    backgroundColor: onPhoto.shade,
  },
  onPhoto: { color: onPhoto.text },
}));
