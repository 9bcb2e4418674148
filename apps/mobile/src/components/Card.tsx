import { radii, spacing } from '@hearthroll/design-tokens';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../theme';

interface CardProps extends ViewProps {
  /** `hero` leads a screen, `rows` leaves the padding to its rows, `inset` lies in another card. */
  variant?: 'plain' | 'hero' | 'rows' | 'inset';
}

export function Card({ variant = 'plain', style, ...rest }: CardProps) {
  const styles = useStyles();
  return <View style={[variant !== 'inset' && styles.glass, styles[variant], style]} {...rest} />;
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  glass: {
    backgroundColor: colors.glass,
    borderColor: colors.glassBorder,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  plain: { padding: spacing.card, gap: spacing.gap },
  hero: { padding: spacing.gutter, gap: spacing.card, borderRadius: radii.hero },
  rows: { overflow: 'hidden' },
  inset: {
    padding: spacing.card,
    gap: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
}));
