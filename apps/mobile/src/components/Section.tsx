import { spacing } from '@hearthroll/design-tokens';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  /** A note under the card. */
  footer?: string;
  children: ReactNode;
}

/** A small label above a card of rows, with a divider between each two children. */
export function Section({ title, footer, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" tone="neutral" style={styles.aside}>
          {title}
        </Text>
      )}
      <Card variant="rows">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.divider} />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footer !== undefined && (
        <Text tone="neutral" style={styles.aside}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  section: { gap: spacing.snug },
  aside: { paddingHorizontal: spacing.tight },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.card,
    backgroundColor: colors.divider,
  },
}));
