import type { Asset } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useMutation } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog, showError, useTabBarOffset } from '../../components';
import { makeStyles } from '../../theme';
import { useAssetActions } from '../actions/use-asset-actions';

interface DeletedActionsProps {
  /** With none chosen, the buttons act on everything. */
  chosen: Asset[];
  loadAll: () => Promise<Asset[]>;
  onDone: (assets: Asset[]) => Promise<void>;
}

export function DeletedActions({ chosen, loadAll, onDone }: DeletedActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useTabBarOffset();
  const { restore, purge } = useAssetActions();
  const isAll = chosen.length === 0;
  const gather = async () => (isAll ? loadAll() : chosen);

  // Exactly what the question counted is deleted, whatever arrives while it is open.
  const [question, setQuestion] = useState({ isOpen: false, assets: [] as Asset[] });
  const closeQuestion = () => setQuestion({ ...question, isOpen: false });
  const count = question.assets.length;

  const restoring = useMutation({
    async mutationFn() {
      const assets = await gather();
      if (await restore(assets)) await onDone(assets);
    },
    onError: showError,
  });
  const asking = useMutation({
    mutationFn: gather,
    onSuccess: (assets) => setQuestion({ isOpen: true, assets }),
    onError: showError,
  });
  const purging = useMutation({
    mutationFn: async (assets: Asset[]) => (await purge(assets)) && onDone(assets),
  });
  const isDeleting = asking.isPending || purging.isPending;

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Button
        label={t(isAll ? 'deleted.deleteAll' : 'deleted.deleteNow')}
        icon={Trash}
        variant="danger"
        compact
        busy={isDeleting}
        disabled={restoring.isPending}
        onPress={asking.mutate}
        style={styles.button}
      />
      <Button
        label={t(isAll ? 'deleted.restoreAll' : 'deleted.restore')}
        icon={RotateCcw}
        variant={isAll ? 'secondary' : 'primary'}
        compact
        busy={restoring.isPending}
        disabled={isDeleting}
        onPress={restoring.mutate}
        style={styles.button}
      />
      <Dialog
        visible={question.isOpen}
        icon={Trash}
        title={t('deleted.question', { count })}
        message={t('deleted.warning', { count })}
        destructive
        confirm={{
          label: t('deleted.confirm'),
          onPress() {
            closeQuestion();
            purging.mutate(question.assets);
          },
        }}
        onCancel={closeQuestion}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.snug,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
