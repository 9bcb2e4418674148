import { deviceDisks } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import { countBy, pick } from 'es-toolkit';
import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { i18n } from '../../i18n';
import type { AccountServices } from '../../services';

/**
 * Each field is named here, and is a version, count, switch or code. Whatever else the app comes
 * to know stays out. A device that does not answer is itself a finding, so that is no failure.
 */
export async function writeReport({ session, backup }: AccountServices): Promise<string> {
  const status = backup.status.getState();
  const { connection, tasks } = session.live.getState();
  const device =
    connection === 'offline'
      ? { error: 'DEVICE_UNREACHABLE' }
      : await deviceDisks(session)
          .diagnostics()
          .catch((error: unknown) => ({
            error: error instanceof HearthrollError ? error.code : 'INTERNAL',
          }));

  const report = {
    madeAt: new Date().toISOString(),
    app: { version, system: Platform.OS, systemVersion: Platform.Version, language: i18n.language },
    connection: {
      state: connection,
      ...pick(session.routes.state.getState(), ['way', 'isHomeOnly', 'isLocked']),
    },
    backup: {
      ...pick(status, ['activity', 'pauseReason', 'doneCount', 'remainingCount', 'inCloudCount']),
      ...pick(status.settings, ['enabled', 'wifiOnly', 'includeVideos']),
      photoAccess: status.access.level,
      scanFault: status.scanFault?.code ?? null,
      faults: countBy(status.faulted, (job) => job.fault?.code ?? 'INTERNAL'),
    },
    tasks: tasks.map((task) => pick(task, ['kind', 'state', 'progress', 'remaining'])),
    device,
  };
  return JSON.stringify(report, null, 2);
}
