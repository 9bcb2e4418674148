import type { TimelineItem } from '@hearthroll/client';
import type { Asset } from '@hearthroll/contracts';
import { onPhoto, sizes, spacing } from '@hearthroll/design-tokens';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { startTransition, useOptimistic, useState, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Menu, Text, TIGHT_TEXT_SCALE, type Action } from '../../components';
import { useAccountServices } from '../../services';
import { touchStyles } from '../../theme';
import type { ListActions } from '../actions/asset-action';
import { useAssetActions } from '../actions/use-asset-actions';
import { useMoreActions } from '../actions/use-more-actions';
import { useEdit } from '../editor/use-edit-actions';
import { backupFact } from './facts';

interface ToolbarProps {
  item: TimelineItem | undefined;
  listActions: ListActions;
  onInfo: () => void;
}

export function Toolbar({ item, listActions, onInfo }: ToolbarProps) {
  const { t } = useTranslation();
  const { account } = useAccountServices().session;
  const { share } = useAssetActions();
  const info = <Tool icon={Info} label={t('viewer.info.title')} onPress={onInfo} />;
  return (
    <View style={styles.row}>
      {item && <Tool icon={Share} label={t('actions.share')} onPress={() => void share([item])} />}
      {item?.asset ? (
        <>
          {item.asset.accountId === account.id ? (
            <OwnersTools asset={item.asset} info={info} />
          ) : (
            info
          )}
          <MoreTool asset={item.asset} {...listActions} />
        </>
      ) : (
        item && <NotBackedUp item={item} info={info} />
      )}
    </View>
  );
}

function OwnersTools({ asset, info }: { asset: Asset; info: ReactNode }) {
  const { t } = useTranslation();
  const { setFavourite, remove } = useAssetActions();
  const edit = useEdit(asset);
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
        icon={Heart}
        filled={favourite}
        label={t('actions.favourite')}
        spokenLabel={t(favourite ? 'viewer.unfavourite' : 'actions.favourite')}
        onPress={toggleFavourite}
      />
      {info}
      <Tool {...edit} />
      <Tool
        icon={Trash}
        label={t('actions.delete')}
        disabled={isRemoving}
        onPress={() => startRemoving(async () => void (await remove([asset])))}
      />
    </>
  );
}

function MoreTool({ asset, singleAction, extraAction }: ListActions & { asset: Asset }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const actions = compact([...useMoreActions([asset]), singleAction, extraAction]);
  return (
    <>
      <Tool icon={Ellipsis} label={t('actions.more')} onPress={() => setOpen(true)} />
      <Menu
        visible={isOpen}
        title={t('actions.more')}
        items={actions.map(({ run, ...look }) => ({ ...look, onPress: () => void run([asset]) }))}
        onClose={() => setOpen(false)}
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
          <Text variant="row" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.label}>
            {title}
          </Text>
          <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.detail}>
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
  words: { flexShrink: 1, paddingVertical: spacing.snug },
  label: { color: onPhoto.text },
  detail: { color: onPhoto.textSecondary },
});
