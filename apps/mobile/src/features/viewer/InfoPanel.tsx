import type { TimelineItem } from '@hearthroll/client';
import type { Asset } from '@hearthroll/contracts';
import { radii, spacing } from '@hearthroll/design-tokens';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Button, IconButton, IconTile, Notice, Text } from '../../components';
import { COLUMN_WIDTH } from '../../components/Screen';
import { useAccountServices } from '../../services';
import { makeStyles } from '../../theme';
import { useAssetActions } from '../actions/use-asset-actions';
import { useCorrections } from '../corrections/use-corrections';
import { PlaceMap } from '../map/PlaceMap';
import { usePlaceNames } from '../map/use-place-names';
import { factsOf, type Fact } from './facts';
import { pullDirection } from './geometry';
import type { Stage } from './stage';

interface InfoPanelProps {
  stage: Stage;
  item: TimelineItem | undefined;
  height: number;
  isOpen: boolean;
  onOpenChange: (open: boolean) => void;
}

/** Rises under the photo, which stays in view and can still be swiped. */
export function InfoPanel({ stage, item, height, isOpen, onOpenChange }: InfoPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { backup, session } = useAccountServices();
  const { info } = stage;
  const faulted = item?.local?.fault ? item.local : null;
  const isOwn = item?.asset?.accountId === session.account.id;
  const translate = usePlaceNames();
  const stored = item?.asset ?? null;
  const asset = stored?.placeName ? { ...stored, placeName: translate(stored.placeName) } : stored;

  const rise = useAnimatedStyle(() => ({
    display: info.get() > 0 ? 'flex' : 'none',
    transform: [{ translateY: (1 - info.get()) * height }],
  }));
  const drag = Gesture.Pan()
    .activeOffsetY(spacing.snug)
    .onUpdate(({ translationY }) => {
      info.set(clamp(1 - translationY / height, 0, 1));
    })
    .onEnd(({ translationY, velocityY }) => {
      scheduleOnRN(onOpenChange, pullDirection(translationY, velocityY) !== 1);
    });

  return (
    <Animated.View
      role="region"
      aria-label={t('viewer.info.title')}
      aria-hidden={!isOpen}
      style={[styles.panel, { height }, rise]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.grip} />
          <View style={styles.header}>
            <Text role="heading" variant="dialog" style={styles.fill}>
              {t('viewer.info.title')}
            </Text>
            <IconButton
              icon={X}
              label={t('common.close')}
              variant="plain"
              onPress={() => onOpenChange(false)}
            />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        contentContainerStyle={[styles.facts, { paddingBottom: bottom + spacing.gutter }]}
      >
        {item &&
          factsOf({ ...item, asset }, isOwn).map((fact, position) => (
            <FactRow key={position} {...fact} asset={asset} isOwn={isOwn} />
          ))}
        {faulted && (
          <Button
            label={t('viewer.backup.retry')}
            variant="secondary"
            compact
            onPress={() => backup.retry(faulted.localId)}
          />
        )}
      </ScrollView>
    </Animated.View>
  );
}

function FactRow(props: Fact & { asset: Asset | null; isOwn: boolean }) {
  const {
    icon,
    tone,
    title,
    detail,
    figures = [],
    part,
    warning,
    correctable,
    asset,
    isOwn,
  } = props;
  const { t } = useTranslation();
  const { saveToPhone } = useAssetActions();
  const corrections = useCorrections();
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View accessible style={styles.fill}>
          <Text variant="row" selectable>
            {title}
          </Text>
          {detail !== '' && (
            <Text tone="neutral" selectable>
              {detail}
            </Text>
          )}
        </View>
        {asset && part && (
          <IconButton
            icon={Download}
            label={t('viewer.info.savePart', { name: part.fileName })}
            variant="plain"
            tone="info"
            onPress={() => void saveToPhone([asset], part)}
          />
        )}
        {asset && isOwn && correctable && (
          <IconButton
            icon={Pencil}
            label={corrections[correctable].label}
            variant="plain"
            tone="info"
            onPress={() => void corrections[correctable].run([asset])}
          />
        )}
      </View>
      {warning !== undefined && <Notice tone="warning" message={warning} />}
      {asset && props.hasMap && <PlaceMap asset={asset} />}
      {figures.length > 0 && (
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View key={label} accessible style={styles.figure}>
              <Text variant="label" tone="neutral" style={styles.figureLabel}>
                {label}
              </Text>
              <Text variant="row">{value}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.snug,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.snug,
  },
  fill: { flex: 1 },
  facts: { gap: spacing.card, paddingHorizontal: spacing.gutter, paddingTop: spacing.tight },
  fact: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.hair,
    paddingVertical: spacing.tight,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.hair,
    paddingHorizontal: spacing.tight,
    paddingVertical: 6,
  },
  figureLabel: { fontWeight: '400' },
}));
