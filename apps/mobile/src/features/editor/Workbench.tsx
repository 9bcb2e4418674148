import { newRequestId } from '@hearthroll/client';
import type { Asset, Edit, SaveMode } from '@hearthroll/contracts';
import { onPhoto, radii, spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button, ProgressBar, showError, showToast, Text } from '../../components';
import { useAnnouncement } from '../../components/use-announcement';
import { useAccountServices } from '../../services';
import { makeStyles } from '../../theme';
import { useChange } from '../actions/use-change';
import { useLeaveGuard } from '../actions/use-leave-guard';
import { EditorBar } from './EditorBar';
import { SaveSheet } from './SaveSheet';
import { useRevert } from './use-edit-actions';

const TOOLS_WIDTH = { beside: 320, below: 560 };

/** What is being edited. */
export interface Subject {
  /** The asset as it is without the device's edit. */
  base: Asset;
  edit: Edit | null;
  isEdited: boolean;
  copyCount: number;
}

interface WorkbenchProps {
  subject: Subject;
  edit: Edit;
  isChanged: boolean;
  tools: ReactNode;
  onSaving?: () => void;
  /** The stage. */
  children: ReactNode;
}

/** What the photo editor and the trimmer share: saving, reverting, and asking before a change is lost. */
export function Workbench({ subject, edit, isChanged, tools, onSaving, children }: WorkbenchProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { session } = useAccountServices();
  const { change } = useChange();
  const revertAction = useRevert();
  const frame = useSafeAreaFrame();
  const isSideways = frame.width > frame.height;
  // One for all tries, so that saving again after a lost answer makes no second copy.
  const [requestId] = useState(newRequestId);
  const [isChoosing, setChoosing] = useState(false);

  const save = useMutation({
    async mutationFn(mode: SaveMode) {
      await change(() => session.media.edit(subject.base.id, { edit, mode, requestId }));
      showToast(t(mode === 'copy' ? 'editor.save.copied' : 'editor.save.done'));
    },
    onError: showError,
  });
  const revert = useMutation({ mutationFn: () => revertAction.run([subject.base]) });
  const close = () => navigation.isFocused() && navigation.goBack();
  const { question } = useLeaveGuard(isChanged && !save.isPending && !save.isSuccess);

  return (
    <>
      <View aria-hidden={save.isPending} style={styles.fill}>
        <EditorBar isVideo={subject.base.kind === 'video'}>
          <Button
            label={t('editor.save.button')}
            compact
            tight
            disabled={!isChanged || revert.isPending}
            onPress={() => {
              onSaving?.();
              setChoosing(true);
            }}
          />
        </EditorBar>
        <View style={[styles.fill, isSideways && styles.row]}>
          <View style={styles.stage}>{children}</View>
          <View style={[styles.tools, isSideways && styles.beside]}>
            {tools}
            {subject.isEdited && (
              <Button
                label={revertAction.label}
                icon={Undo2}
                variant="plain"
                compact
                tight
                busy={revert.isPending}
                disabled={isChanged}
                onPress={() => revert.mutate(undefined, { onSuccess: (done) => done && close() })}
                style={styles.revert}
              />
            )}
          </View>
        </View>
      </View>
      {save.isPending && <Saving onLeave={close} />}
      <SaveSheet
        visible={isChoosing}
        copyCount={subject.copyCount}
        onClose={() => setChoosing(false)}
        onChoose={(mode) => {
          setChoosing(false);
          save.mutate(mode, { onSuccess: close });
        }}
      />
      {question}
    </>
  );
}

function Saving({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { live } = useAccountServices().session;
  const percent = useStore(
    live,
    ({ tasks }) => tasks.find(({ kind }) => kind === 'edit')?.progress,
  );
  const title = t('editor.save.saving');
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.veil]}
    >
      <View style={styles.card}>
        <View style={styles.heading}>
          <ActivityIndicator aria-hidden color={onPhoto.text} />
          <Text variant="heading">{title}</Text>
        </View>
        {percent ? <ProgressBar fraction={percent / 100} label={title} /> : null}
        <Text tone="neutral">{t('editor.save.goesOn')}</Text>
        <Button label={t('editor.save.leave')} variant="secondary" compact onPress={onLeave} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden' },
  tools: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: TOOLS_WIDTH.below,
    gap: spacing.snug,
    paddingTop: spacing.snug,
    paddingBottom: spacing.gap,
  },
  beside: { width: TOOLS_WIDTH.beside },
  revert: { alignSelf: 'center' },
  veil: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 320,
    gap: spacing.gap,
    padding: spacing.gutter,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
}));
