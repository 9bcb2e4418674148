import type { DeviceTask } from '@hearthroll/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconTile, ProgressBar, Section, Text } from '../../components';
import { useAccountServices } from '../../services';
import { updateStepAt } from '../update/step';
import { PICTURE_SIZE, WorkRow } from './WorkRow';

const ICONS: Record<DeviceTask['kind'], LucideIcon> = {
  thumbnail: Images,
  index: Search,
  faces: ScanFace,
  model: Download,
  mirrorRebuild: HardDrive,
  diskCheck: HardDrive,
  edit: Pencil,
  update: Download,
};
const TONES = { running: 'info', done: 'success', error: 'danger' } as const;

/** The one task that explains why the device does not answer. */
const isRestart = ({ kind, progress }: DeviceTask) =>
  kind === 'update' && updateStepAt(progress) === 'restarting';

function TaskRow({ task: { kind, state, progress, remaining } }: { task: DeviceTask }) {
  const { t } = useTranslation();
  const title = t(`progress.tasks.${kind}`);
  return (
    <WorkRow
      picture={<IconTile icon={ICONS[kind]} tone={TONES[state]} size={PICTURE_SIZE} />}
      title={title}
    >
      {state === 'running' ? (
        <>
          <Text tone="neutral">
            {kind === 'update'
              ? t(`update.steps.${updateStepAt(progress)}`)
              : kind === 'model'
                ? t('people.freeText.percent', { percent: progress })
                : t('backup.line.left', { count: remaining })}
          </Text>
          <ProgressBar label={title} fraction={progress / 100} />
        </>
      ) : (
        <Text tone={TONES[state]}>{t(`progress.taskStates.${state}`)}</Text>
      )}
    </WorkRow>
  );
}

export function DeviceTasks() {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const connection = useStore(session.live, (live) => live.connection);
  const tasks = useStore(session.live, (live) => live.tasks);
  const shown = connection === 'online' ? tasks : tasks.filter(isRestart);

  return (
    <Section title={t('progress.device')}>
      {shown.length > 0 ? (
        shown.map((task) => <TaskRow key={task.id} task={task} />)
      ) : (
        <WorkRow
          picture={<IconTile icon={Server} tone="neutral" size={PICTURE_SIZE} />}
          title={session.device.name}
        >
          <Text tone="neutral">{t(`progress.noTasks.${connection}`)}</Text>
        </WorkRow>
      )}
    </Section>
  );
}
