import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Menu, TAB_BAR_PADDING, Text, useTabBarOffset } from '../../components';
import { useAccountServices } from '../../services';
import { makeStyles, touchStyles, useTheme, type Tone } from '../../theme';
import type { AssetAction, ListActions } from '../actions/asset-action';
import { useAndroidBack } from '../actions/use-android-back';
import { useAssetActions } from '../actions/use-asset-actions';
import { useMoreActions } from '../actions/use-more-actions';
import type { Selection } from './selection';

interface SelectionBarProps extends ListActions {
  selection: Selection;
}

interface BarButton {
  label: string;
  shortLabel?: string;
  icon: LucideIcon;
  tone?: Tone;
  isEnabled: boolean;
  onPress: () => void;
}

/** Takes the tab bar's place while selecting. All but Share act on the home device's copies. */
export function SelectionBar(props: SelectionBarProps) {
  const isActive = useStore(props.selection.state, (state) => state.isActive);
  return isActive && <ActiveBar {...props} />;
}

function ActiveBar({ selection, extraAction, singleAction }: SelectionBarProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const bottom = useTabBarOffset();
  const { account } = useAccountServices().session;
  const actions = useAssetActions();
  const [isBusy, startAction] = useTransition();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { chosen } = useStore(selection.state);

  useEffect(() => selection.follow(), [selection]);
  useEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);
  useAndroidBack(useIsFocused() ? selection.end : undefined);

  const assets = compact([...chosen.values()].map(({ asset }) => asset));
  const more = useMoreActions(assets);
  const leftOut = chosen.size - assets.length;
  const areOwn = assets.length > 0 && assets.every(({ accountId }) => accountId === account.id);
  const areFavourites = areOwn && assets.every(({ favourite }) => favourite);

  // The selection outlasts a refusal, so that it need not be made again.
  const perform = (run: () => Promise<boolean>) => () =>
    startAction(async () => {
      if (await run()) selection.end();
    });

  const onChosen = ({ run, ...look }: AssetAction) => ({
    ...look,
    isEnabled: assets.length > 0,
    onPress: perform(() => run(assets)),
  });
  const buttons: BarButton[] = compact([
    {
      label: t('actions.share'),
      icon: Share,
      isEnabled: chosen.size > 0,
      onPress: perform(() => actions.share([...chosen.values()])),
    },
    {
      label: t(areFavourites ? 'actions.unfavourite' : 'actions.favourite'),
      icon: areFavourites ? HeartOff : Heart,
      isEnabled: areOwn,
      onPress: perform(() => actions.setFavourite(assets, !areFavourites)),
    },
    extraAction && onChosen(extraAction),
    {
      label: t('actions.delete'),
      icon: Trash,
      tone: 'danger',
      isEnabled: areOwn,
      onPress: perform(() => actions.remove(assets)),
    },
    {
      label: t('actions.more'),
      icon: Ellipsis,
      isEnabled: assets.length > 0,
      onPress: () => setMenuOpen(true),
    },
  ]);

  return (
    <View style={[styles.dock, { paddingBottom: bottom }]}>
      <View role="toolbar" style={styles.bar}>
        {leftOut > 0 && (
          <Text
            variant="label"
            tone="warning"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.note}
          >
            {t('library.leftOut', { count: leftOut })}
          </Text>
        )}
        <View style={styles.buttons}>
          {buttons.map(({ label, shortLabel, icon: Icon, tone = 'info', isEnabled, onPress }) => (
            <Pressable
              key={label}
              role="button"
              aria-label={label}
              disabled={isBusy || !isEnabled}
              onPress={onPress}
              style={({ pressed }) => [
                styles.button,
                isBusy || !isEnabled ? touchStyles.disabled : pressed && touchStyles.pressed,
              ]}
            >
              <Icon size={22} color={tones[tone].ink} />
              <Text variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                {shortLabel ?? label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
      <Menu
        visible={isMenuOpen}
        title={t('library.selected', { count: assets.length })}
        items={compact([...more, assets.length === 1 && singleAction]).map(onChosen)}
        onClose={() => setMenuOpen(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  dock: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.card,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 480,
    padding: TAB_BAR_PADDING - 1,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.tabBar,
  },
  note: {
    padding: spacing.snug,
    borderRadius: radii.tab,
    backgroundColor: colors.warningTint,
    overflow: 'hidden',
  },
  buttons: { flexDirection: 'row' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.tab,
    gap: spacing.hair,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
