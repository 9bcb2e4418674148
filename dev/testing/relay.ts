import { startRelay } from '@hearthroll/relay';
import { type Settings, settingsSchema } from '@hearthroll/relay/settings';
import { pino } from 'pino';
import { LOOPBACK } from '../loopback';

export type TestRelay = Awaited<ReturnType<typeof startTestRelay>>;

/** The real relay, on loopback. */
export async function startTestRelay(
  overrides: Partial<Settings> = {},
  logger = pino({ level: 'error' }, process.stderr),
) {
  const settings = settingsSchema.parse({
    DOMAIN: LOOPBACK,
    PORT: 0,
    ...overrides,
    HOST: LOOPBACK,
  });
  let relay = await startRelay(settings, logger);
  const { port } = relay;

  return {
    url: `https://${settings.DOMAIN}:${port}`,
    address: { host: LOOPBACK, port },

    /** Starts again at the same address, having run `whileStopped` in between. */
    async restart(whileStopped?: () => Promise<unknown>): Promise<void> {
      await relay.close();
      await whileStopped?.();
      relay = await startRelay({ ...settings, PORT: port }, logger);
    },

    stop: () => relay.close(),
  };
}
