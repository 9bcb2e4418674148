import type { TimelineItem } from '@hearthroll/client';
import type { Asset } from '@hearthroll/contracts';
import { onPhoto, sizes, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { startTransition, useOptimistic, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, type Action } from '../../components';
import { touchStyles } from '../../theme';
import { useAssetActions } from '../actions/use-asset-actions';
import { backupFact } from './facts';
import { MAX_TEXT_SCALE } from './StageNote';

interface ToolbarProps {
  item: TimelineItem | undefined;
  onInfo: () => void;
}

export function Toolbar({ item, onInfo }: ToolbarProps) {
  const { t } = useTranslation();
  const { share } = useAssetActions();
  const info = <Tool icon={Info} label={t('viewer.info.title')} onPress={onInfo} />;
  return (
    <View style={styles.row}>
      {item && <Tool icon={Share} label={t('actions.share')} onPress={() => void share([item])} />}
      {item?.asset ? (
        <AssetTools asset={item.asset} info={info} />
      ) : (
        item && <NotBackedUp item={item} info={info} />
      )}
    </View>
  );
}

function AssetTools({ asset, info }: { asset: Asset; info: ReactNode }) {
  const { t } = useTranslation();
  const { saveToPhone, setFavourite, remove } = useAssetActions();
  const [isRemoving, startRemoving] = useTransition();
  // The heart answers the tap at once, and goes back if the device refuses.
  const [wish, setWish] = useOptimistic<Pick<Asset, 'id' | 'favourite'>>(asset);
  const { favourite } = wish.id === asset.id ? wish : asset;

  const toggleFavourite = () =>
    startTransition(async () => {
      setWish({ id: asset.id, favourite: !favourite });
      await setFavourite([asset], !favourite);
    });

  return (
    <>
      <Tool
        icon={Download}
        label={t('actions.save')}
        spokenLabel={t('actions.saveToPhone')}
        onPress={() => void saveToPhone([asset])}
      />
      <Tool
        icon={Heart}
        filled={favourite}
        label={t('actions.favourite')}
        spokenLabel={t(favourite ? 'actions.unfavourite' : 'actions.favourite')}
        onPress={toggleFavourite}
      />
      {info}
      <Tool
        icon={Trash}
        label={t('actions.delete')}
        disabled={isRemoving}
        onPress={() => startRemoving(async () => void (await remove([asset])))}
      />
    </>
  );
}

/** The other tools act on the device's copy, so until there is one this says how it is going. */
function NotBackedUp({ item, info }: { item: TimelineItem; info: ReactNode }) {
  const { t } = useTranslation();
  const { icon: Icon, title } = backupFact(item);
  return (
    <>
      <View accessible style={styles.state}>
        <Icon size={22} color={onPhoto.text} />
        <View style={styles.words}>
          <Text variant="row" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.label}>
            {title}
          </Text>
          <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.detail}>
            {t('viewer.backup.onlyHere')}
          </Text>
        </View>
      </View>
      {info}
    </>
  );
}

interface ToolProps extends Action {
  icon: LucideIcon;
  spokenLabel?: string;
  filled?: boolean;
  disabled?: boolean;
}

function Tool({ icon: Icon, label, spokenLabel = label, filled, disabled, onPress }: ToolProps) {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tool,
        pressed && touchStyles.pressed,
        disabled && touchStyles.disabled,
      ]}
    >
      <Icon
        size={22}
        strokeWidth={1.8}
        color={onPhoto.text}
        fill={filled ? onPhoto.text : 'none'}
      />
      <Text variant="tab" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    minHeight: sizes.row,
  },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.tight },
  state: {
    flex: 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.snug,
  },
  words: { flexShrink: 1 },
  label: { color: onPhoto.text },
  detail: { color: onPhoto.textSecondary },
});
