import type { FreeTextFailure as Failure, FreeTextStatus } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Dialog, Notice, ProgressBar, Row, SwitchRow } from '../../components';
import { useAccountServices } from '../../services';
import { useVisionSwitch } from './use-vision';

export function FreeTextRow({ status }: { status: FreeTextStatus | undefined }) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const [isAsking, setAsking] = useState(false);
  const state = status?.state ?? 'off';
  const { value, set } = useVisionSwitch('setFreeText', state !== 'off' && state !== 'unavailable');
  const percent = useStore(
    session.live,
    ({ tasks }) => tasks.find(({ kind }) => kind === 'model')?.progress,
  );
  const row = { icon: Sparkles, title: t('people.freeText.title') };
  if (!status) return <Row {...row} tone="neutral" subtitle={t('people.settings.unknown')} />;
  if (state === 'unavailable') {
    return <Row {...row} tone="neutral" subtitle={t('people.freeText.unavailable')} />;
  }

  function download() {
    setAsking(false);
    set(true);
  }

  const subtitle = t(`people.freeText.${state === 'preparing' ? 'preparing' : 'about'}`);
  return (
    <>
      <SwitchRow
        {...row}
        subtitle={subtitle}
        value={value}
        onValueChange={(isOn) => (isOn && status.needsDownload ? setAsking(true) : set(isOn))}
      />
      {state === 'preparing' && percent !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={subtitle} fraction={percent / 100} />
        </View>
      )}
      <Dialog
        visible={isAsking}
        icon={Sparkles}
        title={t('people.freeText.download.title')}
        message={t('people.freeText.download.message')}
        confirm={{ label: t('people.freeText.download.confirm'), onPress: download }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

export function FreeTextFailure({ failure }: { failure: Failure }) {
  const { t } = useTranslation();
  const { set } = useVisionSwitch('setFreeText', true);
  return (
    <View style={styles.failure}>
      <Notice
        tone="warning"
        message={t(`people.freeText.failures.${failure}`)}
        action={{ label: t('common.tryAgain'), onPress: () => set(true) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  failure: { padding: spacing.gap },
});
