/** The production entry. */
import { pino } from 'pino';
import { startRelay } from './relay';
import { settingsSchema } from './settings';

const environment = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
const settings = settingsSchema.safeParse(environment);

if (settings.success) {
  const logger = pino();
  const relay = await startRelay(settings.data, logger).catch((error: Error) => {
    console.error(`The relay cannot listen: ${error.message}`);
    process.exit(1);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void relay.close());
  logger.info({ domain: settings.data.DOMAIN, port: relay.port }, 'The relay is listening');
} else {
  for (const { path, message } of settings.error.issues) {
    console.error(`Set ${path.join()} to ${message}.`);
  }
  process.exitCode = 1;
}
