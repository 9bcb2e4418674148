import type { BackupEngine, LiveState, Session } from '@hearthroll/client';
import { noop } from 'es-toolkit';
import type { Platform } from '../../platform/types';
import { keepNotifying } from './notifications';

export interface BackupServices {
  platform: Platform;
  session: Session;
  backup: BackupEngine;
}

interface Attendant {
  /** Asks again what may have changed unannounced while the app was suspended. */
  refresh(): Promise<void>;
  leave(): Promise<void>;
}

function createAttendant({ platform, session, backup }: BackupServices): Attendant {
  let networkChanges = 0;

  async function refresh() {
    const changesBefore = networkChanges;
    const [network, access] = await Promise.all([
      platform.network.current(),
      platform.photos.access(),
    ]);
    backup.setAccess(access);
    if (networkChanges === changesBefore) backup.setNetwork(network);
  }

  /** Damage, like a restore, means that something marked done may have to be sent again. */
  function followEpoch({ mark, disks }: LiveState) {
    if (mark) backup.setEpoch(mark.epoch + (disks?.damageMark ?? ''));
  }

  followEpoch(session.live.getState());
  backup.setRoute(session.routes.state.getState());
  const stopNotifying = keepNotifying(platform.notifier, backup);
  const stops = [
    platform.network.onChange((network) => {
      networkChanges++;
      backup.setNetwork(network);
    }),
    session.live.subscribe((live, before) => {
      followEpoch(live);
      if (live.connection === 'online' && before.connection !== 'online') refresh().catch(noop);
    }),
    session.routes.state.subscribe((route) => backup.setRoute(route)),
    session.listen(),
  ];

  return {
    refresh,
    leave() {
      for (const stop of stops) stop();
      return stopNotifying();
    },
  };
}

const attended = new Map<BackupEngine, { attendant: Attendant; users: number }>();

/**
 * Tells the engine of the phone and the device, and the person of the engine. The open app and a
 * background run can overlap, so they share one attendant, which stays until both have left.
 */
export function attend(services: BackupServices): Attendant {
  const shared = attended.get(services.backup) ?? {
    attendant: createAttendant(services),
    users: 0,
  };
  attended.set(services.backup, shared);
  shared.users++;
  return {
    ...shared.attendant,
    async leave() {
      if (--shared.users > 0) return;
      attended.delete(services.backup);
      await shared.attendant.leave();
    },
  };
}
