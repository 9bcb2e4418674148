import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { Checking } from './Checking';
import { Offer, type Keep } from './Offer';
import { Outcome } from './Outcome';
import { useFreeing } from './use-free-space';

export function FreeSpaceScreen({ navigation }: RootScreenProps<'FreeSpace'>) {
  const { t } = useTranslation();
  const [keep, setKeep] = useState<Keep>('month');
  const { run, progress, stop } = useFreeing();

  function leave() {
    stop();
    navigation.goBack();
  }

  function step() {
    if (run.data) return <Outcome result={run.data} onAgain={run.reset} onDone={leave} />;
    if (!run.isPending) return <Offer keep={keep} onKeep={setKeep} onStart={run.mutate} />;
    const totalCount = run.variables.candidates.length;
    return <Checking progress={progress} totalCount={totalCount} onStop={stop} />;
  }

  // Each step starts at the top of the page.
  return (
    <Screen key={run.status} title={t('space.title')} onBack={leave}>
      {step()}
    </Screen>
  );
}
