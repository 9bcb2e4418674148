import {
  DEFAULT_DEVICE_PORT,
  DEFAULT_LINK_PORT,
  DEFAULT_TUNNEL_PORT,
  readAddress,
} from '@hearthroll/contracts';
import { z } from 'zod';

const required = (meaning: string) => z.string(meaning).trim().min(1, meaning);

const PORT_NUMBER = 'a port number';
const port = (lowest: number) =>
  z.coerce.number(PORT_NUMBER).int(PORT_NUMBER).min(lowest, PORT_NUMBER).max(65_535, PORT_NUMBER);

const settingsSchema = z.object({
  DATABASE_URL: required("PostgreSQL's address, as postgres://user:password@host/database"),
  FIREBASE_PROJECT_ID: required('the Firebase project that the app signs in to'),
  STATE_DIR: required('a folder on the boot medium, for the device key'),
  DISK_A: required('the folder where the first disk is mounted'),
  DISK_B: required('the folder where the second disk is mounted'),
  DISK_HELPER: required("the disk helper's socket").optional(),
  DBUS_SYSTEM_BUS_ADDRESS: required('the bus of BlueZ and NetworkManager').optional(),
  HOST: required('the address to listen on').default('0.0.0.0'),
  PORT: port(0).default(DEFAULT_DEVICE_PORT),
  LINK_PORT: port(0).default(DEFAULT_LINK_PORT),
  TUNNEL_PORT: port(1).default(DEFAULT_TUNNEL_PORT),
  UPDATE_URL: z
    .url({ protocol: /^https?$/, error: "the address of a release's manifest.jws" })
    .optional(),
  UPDATE_PUBLIC_KEY: z
    .string()
    .trim()
    .regex(/^[\w-]{43}$/, 'the key that `npm run release` prints')
    .optional(),
  MODELS: z.stringbool('on or off').default(true),
  SEARCH_MODEL_DIR: required("the folder that holds SigLIP 2's files").optional(),
  SEARCH_MODEL_URL: z
    .url({ protocol: /^https?$/, error: "the address under which SigLIP 2's files lie" })
    .optional(),
  RELAY_URL: z
    .string()
    .refine((url) => readAddress(url, 443), "the developer's relay, as https://relay.example.com")
    .optional(),
});

/** Throws with one line for each setting that is missing or wrong. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const lines = error.issues.map((issue) => `Set ${issue.path.join()} to ${issue.message}.`);
  throw new Error(lines.join('\n'));
}
