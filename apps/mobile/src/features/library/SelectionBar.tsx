import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import { compact } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { TAB_BAR_PADDING, Text, useTabBarOffset } from '../../components';
import { makeStyles, touchStyles, useTheme } from '../../theme';
import { useAssetActions } from '../actions/use-asset-actions';
import type { Selection } from './selection';

/** Takes the tab bar's place while selecting. All but Share act on the home device's copies. */
export function SelectionBar({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const actions = useAssetActions();
  const [isBusy, startAction] = useTransition();
  const { isActive, chosen } = useStore(selection.state);
  if (!isActive) return null;

  const assets = compact([...chosen.values()].map(({ asset }) => asset));
  const leftOut = chosen.size - assets.length;
  const isDisabled = (name: string) =>
    isBusy || (name === 'share' ? chosen.size : assets.length) === 0;
  const areFavourites = assets.length > 0 && assets.every(({ favourite }) => favourite);
  const buttons = [
    { name: 'share', icon: Share, tone: 'info', run: () => actions.share([...chosen.values()]) },
    {
      name: areFavourites ? 'unfavourite' : 'favourite',
      icon: areFavourites ? HeartOff : Heart,
      tone: 'info',
      run: () => actions.setFavourite(assets, !areFavourites),
    },
    { name: 'save', icon: Download, tone: 'info', run: () => actions.saveToPhone(assets) },
    { name: 'delete', icon: Trash, tone: 'danger', run: () => actions.remove(assets) },
  ] as const;

  // The selection outlasts a refusal, so that it need not be made again.
  const perform = (run: () => Promise<boolean>) =>
    startAction(async () => {
      if (await run()) selection.end();
    });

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
          {buttons.map(({ name, icon: Icon, tone, run }) => (
            <Pressable
              key={name}
              role="button"
              aria-label={t(`actions.${name}`)}
              disabled={isDisabled(name)}
              onPress={() => perform(run)}
              style={({ pressed }) => [
                styles.button,
                isDisabled(name) ? touchStyles.disabled : pressed && touchStyles.pressed,
              ]}
            >
              <Icon size={22} color={tones[tone].ink} />
              <Text variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                {t(`actions.${name}`)}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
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
