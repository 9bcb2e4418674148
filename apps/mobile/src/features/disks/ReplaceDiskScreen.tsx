import { deviceDisks } from '@hearthroll/client';
import type { DiskHealth, ReplaceRequest } from '@hearthroll/contracts';
import { useQuery } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loading, Notice, NotLoaded, Screen } from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { MirrorCard } from './MirrorCard';
import { ReplacementSteps } from './ReplacementSteps';
import { useDiskHealth, useDiskRequest } from './use-disks';

const LOOK_EVERY_MS = 4000;

interface GuideProps {
  number: number;
  health: DiskHealth;
  onReplace: (request: ReplaceRequest) => void;
}

function Guide({ number, health, onReplace }: GuideProps) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const query = useQuery({
    queryKey: ['disk-replacement', number],
    queryFn: () => deviceDisks(session).replacement(number),
    refetchInterval: LOOK_EVERY_MS,
    gcTime: 0,
  });
  const replacement = query.data;
  if (!replacement) return <NotLoaded queries={[query]} />;

  const { source } = replacement;
  const other = 3 - number;
  if (source === 'none' || source === 'catchingUp') {
    return (
      <EmptyState
        icon={HardDrive}
        tone="warning"
        title={t('disks.replace.notYet', { number })}
        message={t(`disks.replace.sources.${source}`, { number, other })}
      />
    );
  }
  return (
    <>
      {query.error && <Notice tone="warning" message={describeError(query.error)} />}
      <ReplacementSteps {...{ number, other, replacement, onReplace }} disks={health.disks} />
    </>
  );
}

export function ReplaceDiskScreen({ navigation, route }: RootScreenProps<'ReplaceDisk'>) {
  const { t } = useTranslation();
  const { number } = route.params;
  const query = useDiskHealth();
  const replace = useDiskRequest((disks, request: ReplaceRequest) =>
    disks.replace(number, request),
  );
  const health = query.data;

  // Erasing a large disk can outlast the request, so the device's own word counts too.
  const isPreparing = replace.isPending || health?.isPreparing;
  const isRebuilding = health?.disks[number - 1]?.problem === 'behind';
  const isReplaced = !isPreparing && (replace.isSuccess || (replace.isError && isRebuilding));

  function content() {
    if (!health) return <NotLoaded queries={[query]} />;
    if (isReplaced) return <MirrorCard health={health} />;
    if (isPreparing) {
      return (
        <>
          <Notice title={t('disks.replace.preparing')} message={t('disks.replace.preparingNote')} />
          <Loading label={t('disks.replace.preparing')} />
        </>
      );
    }
    return (
      <>
        {replace.error && <Notice tone="danger" message={describeError(replace.error)} />}
        <Guide number={number} health={health} onReplace={replace.mutate} />
      </>
    );
  }

  return (
    <Screen
      title={t('disks.replace.title', { number })}
      onBack={() => navigation.goBack()}
      footer={
        isReplaced && <Button label={t('disks.replace.done')} onPress={() => navigation.goBack()} />
      }
    >
      {content()}
    </Screen>
  );
}
