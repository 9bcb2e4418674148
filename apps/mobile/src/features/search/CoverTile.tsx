import type { Asset, VisitedPlace } from '@hearthroll/contracts';
import { radii, spacing } from '@hearthroll/design-tokens';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconTile, Text, TIGHT_TEXT_SCALE, type Action } from '../../components';
import { touchStyles } from '../../theme';
import { itemOf } from '../grid';
import { Thumbnail } from '../pictures/Thumbnail';
import { KIND_ICONS } from './kind-icons';

interface CoverProps {
  cover: Asset | null;
  /** Stands in where there is no cover. */
  icon: LucideIcon;
  size: number;
}

export function Cover({ cover, icon, size }: CoverProps) {
  if (!cover) return <IconTile icon={icon} size={size} />;
  return (
    <View style={[styles.cover, { borderRadius: Math.min(radii.card, size / 4) }]}>
      <Thumbnail item={itemOf(cover)} size={size} />
    </View>
  );
}

interface CoverTileProps extends CoverProps, Action {
  note?: string;
  spokenLabel?: string;
}

export function CoverTile({ label, note, spokenLabel = label, onPress, ...cover }: CoverTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [{ width: cover.size }, pressed && touchStyles.pressed]}
    >
      <Cover {...cover} />
      <View style={styles.words}>
        <Text variant="row" numberOfLines={2} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {label}
        </Text>
        {note !== undefined && (
          <Text tone="neutral" numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {note}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

interface PlaceTileProps {
  place: VisitedPlace;
  size: number;
  onPress: (place: VisitedPlace) => void;
}

export function PlaceTile({ place, size, onPress }: PlaceTileProps) {
  const { t } = useTranslation();
  const note = t('search.items', { count: place.count });
  return (
    <CoverTile
      label={place.name}
      note={note}
      spokenLabel={compact([place.name, note, place.detail]).join(', ')}
      cover={place.cover}
      icon={KIND_ICONS.place}
      size={size}
      onPress={() => onPress(place)}
    />
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  words: { paddingTop: 6, paddingHorizontal: spacing.hair },
});
