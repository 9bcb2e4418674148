import { resolve } from 'node:path';
import {
  DEFAULT_DEVICE_PORT,
  DEFAULT_LINK_PORT,
  DEFAULT_TUNNEL_PORT,
  readAddress,
} from '@hearthroll/contracts';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

const PORT_NUMBER = 'a port number';
const port = (lowest: number) =>
  z.coerce.number(PORT_NUMBER).int(PORT_NUMBER).min(lowest, PORT_NUMBER).max(65_535, PORT_NUMBER);

const DATABASE = "PostgreSQL's address, as postgres://user:password@host/database";
// Its name or number would start the server, which would then refuse every sign-in.
const PROJECT = 'the id of the Firebase project that the app signs in to, as my-family-4f2a1';

const settingsSchema = z
  .object({
    DATABASE_URL: z.string(DATABASE).regex(/^postgres(ql)?:\/\//, DATABASE),
    FIREBASE_PROJECT_ID: z.string(PROJECT).regex(/^[a-z][a-z0-9-]{4,28}[a-z0-9]$/, PROJECT),
    STATE_DIR: z.string('a folder on the boot medium, for the device key'),
    DISK_A: z.string('the folder where the first disk is mounted'),
    DISK_B: z.string('the folder where the second disk is mounted'),
    DISK_HELPER: z.string("the disk helper's socket").optional(),
    DBUS_SYSTEM_BUS_ADDRESS: z.string('the bus of BlueZ and NetworkManager').optional(),
    HOST: z.string('the address to listen on').default('0.0.0.0'),
    PORT: port(0).default(DEFAULT_DEVICE_PORT),
    LINK_PORT: port(0).default(DEFAULT_LINK_PORT),
    TUNNEL_PORT: port(1).default(DEFAULT_TUNNEL_PORT),
    UPDATE_URL: z
      .url({ protocol: /^https?$/, error: "the address of a release's manifest.jws" })
      .optional(),
    UPDATE_PUBLIC_KEY: z
      .string()
      .regex(/^[\w-]{43}$/, 'the key that `npm run release` prints')
      .optional(),
    MODELS: z.stringbool('on or off').default(true),
    SEARCH_MODEL_DIR: z.string("the folder that holds SigLIP 2's files").optional(),
    SEARCH_MODEL_URL: z
      .url({ protocol: /^https?$/, error: "the address under which SigLIP 2's files lie" })
      .optional(),
    RELAY_URL: z
      .string()
      .refine((url) => readAddress(url, 443), "the developer's relay, as https://relay.example.com")
      .optional(),
  })
  .refine(({ DISK_A, DISK_B }) => resolve(DISK_A) !== resolve(DISK_B), {
    path: ['DISK_B'],
    error: 'another folder than DISK_A',
  });

/** Throws with one line for each setting that is missing or wrong. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = mapValues(environment, (value) => value?.trim() || undefined);
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  const lines = error.issues.map((issue) => `Set ${issue.path.join()} to ${issue.message}.`);
  throw new Error(lines.join('\n'));
}
