import type { NetworkKind } from '@hearthroll/client';
import { noop } from 'es-toolkit';
import type { Platform, Unsubscribe } from '../../platform/types';
import type { AccountServices } from '../../services';

export type ImportServices = Pick<AccountServices, 'backup' | 'imports' | 'session'> & {
  platform: Platform;
};

/** Tells camera imports of the network and the device. They keep to backup's Wi-Fi only. */
function attendImports({ platform, session, backup, imports: { engine } }: ImportServices) {
  let network: NetworkKind | undefined;
  function tell() {
    const mayUseData = network === 'cellular' && !backup.status.getState().settings.wifiOnly;
    engine.setNetwork(mayUseData ? 'wifi' : (network ?? 'none'));
  }
  async function refresh() {
    const before = network;
    const current = await platform.network.current();
    if (network === before) network = current;
    tell();
  }

  engine.setRoute(session.routes.state.getState());
  const stops = [
    platform.network.onChange((next) => {
      network = next;
      tell();
    }),
    backup.status.subscribe(({ settings }, before) => {
      if (settings.wifiOnly !== before.settings.wifiOnly) tell();
    }),
    session.live.subscribe(({ connection }, before) => {
      if (connection !== before.connection) refresh().catch(noop);
    }),
    session.routes.state.subscribe((route) => engine.setRoute(route)),
  ];
  return { ready: refresh().catch(noop), leave: () => stops.forEach((stop) => stop()) };
}

/** Carries imports on, also those that an earlier launch left, for as long as the app is alive. */
export function keepImporting(services: ImportServices): Unsubscribe {
  const { engine } = services.imports;
  const { leave } = attendImports(services);
  engine.start();
  return () => {
    leave();
    void engine.stop();
  };
}

/** Their share of one wake by the system. */
export async function importInBackground(services: ImportServices, signal: AbortSignal) {
  const { ready, leave } = attendImports(services);
  await ready;
  await services.imports.engine.run(signal);
  leave();
}
