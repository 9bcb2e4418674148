import { radii, spacing } from '@hearthroll/design-tokens';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Card, Row, Text, useAnnouncement } from '../../components';
import { makeStyles } from '../../theme';

const SKELETON_HEIGHT = 66;

interface ScanCardProps {
  title: string;
  status: ComponentProps<typeof Badge>;
  /** Shows skeletons in place of rows that are yet to be found. */
  isWaiting: boolean;
  children: ReactNode;
}

export function ScanCard({ title, status, isWaiting, children }: ScanCardProps) {
  const styles = useStyles();
  useAnnouncement(status.label);
  return (
    <Card variant="hero">
      <View style={styles.heading}>
        <Text variant="heading">{title}</Text>
        <Badge {...status} />
      </View>
      {isWaiting ? (
        <View style={styles.skeletons}>
          <View style={styles.skeleton} />
          <View style={[styles.skeleton, styles.faint]} />
        </View>
      ) : (
        <View style={styles.rows}>{children}</View>
      )}
    </Card>
  );
}

/** Another way in, below what a scan has found. */
export function DashedRow(props: ComponentProps<typeof Row>) {
  return (
    <View style={useStyles().dashed}>
      <Row {...props} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.snug,
  },
  rows: { marginHorizontal: -spacing.card },
  skeletons: { gap: spacing.snug },
  skeleton: { height: SKELETON_HEIGHT, borderRadius: radii.control, backgroundColor: colors.inset },
  faint: { opacity: 0.5 },
  dashed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
}));
