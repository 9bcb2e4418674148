import { z } from 'zod';
import services from './services.json';

const settingsSchema = z.strictObject({
  firebase: z.looseObject({
    projectId: z
      .string()
      .trim()
      .min(1, 'Give the id of your Firebase project')
      .refine((id) => !id.startsWith('demo-'), 'A demo project exists only in the emulators'),
    apiKey: z.string().trim().min(1, "Give that project's web API key"),
  }),
});

/** The hosted services that this build talks to. Throws, saying what is missing, if any is. */
export function readServiceSettings(settings: unknown = services) {
  const { data, error } = settingsSchema.safeParse(settings);
  if (data) return data;
  throw new Error(
    `Fill in apps/mobile/src/config/services.json (see docs/release/phone-app.md).\n${z.prettifyError(error)}`,
  );
}
