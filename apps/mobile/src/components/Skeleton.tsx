import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme';

const LINE_OPACITIES = [0.8, 0.5, 0.25];
const COLUMNS = { tiles: 3, cards: 2, faces: 3 };

export type SkeletonShape = 'rows' | keyof typeof COLUMNS;

/** The outline of a list or a grid that is still on its way. */
export function Skeleton({ shape, label }: { shape: SkeletonShape; label?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gap = shape === 'tiles' ? spacing.hair : spacing.gap;
  return (
    <View accessible role="progressbar" aria-label={label ?? t('common.loading')} style={{ gap }}>
      {LINE_OPACITIES.map((opacity) => (
        <View
          key={opacity}
          style={[styles.line, shape === 'rows' && styles.rows, { gap, opacity }]}
        >
          {shape === 'rows' ? (
            <>
              <View style={styles.icon} />
              <View style={styles.words}>
                <View style={[styles.word, { width: '55%' }]} />
                <View style={[styles.word, { width: '85%' }]} />
              </View>
            </>
          ) : (
            range(COLUMNS[shape]).map((at) => (
              <View key={at} style={[styles.cell, styles[shape]]} />
            ))
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, aspectRatio: 1, backgroundColor: colors.divider },
  tiles: { borderRadius: radii.thumbnail },
  cards: { borderRadius: radii.card },
  faces: { borderRadius: radii.pill },
  rows: {
    height: sizes.row,
    paddingHorizontal: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  icon: { width: 36, height: 36, borderRadius: radii.tile, backgroundColor: colors.divider },
  words: { flex: 1, gap: spacing.snug },
  word: { height: 10, borderRadius: radii.pill, backgroundColor: colors.divider },
}));
