import { isIP } from 'node:net';
import { readAddress } from '@hearthroll/contracts';
import { z } from 'zod';
import { acmeDirectorySchema } from './wire';

const DOMAIN = 'the name by which devices and phones reach this relay, as relay.example.com';
const COUNT = 'a whole number above zero';
const PORT = 'a port number';

const count = z.coerce.number(COUNT).int(COUNT).positive(COUNT);

export const settingsSchema = z
  .object({
    DOMAIN: z
      .string(DOMAIN)
      .transform((typed) => readAddress(typed, 443)?.host)
      .pipe(z.string(DOMAIN)),
    HOST: z.string().trim().optional(),
    PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65_535, PORT).default(443),
    ACME_DIRECTORY_URL: acmeDirectorySchema.optional(),
    MAX_DEVICES: count.default(10_000),
    CONNECTIONS_PER_ADDRESS: count.default(512),
    CONNECTIONS_PER_DEVICE: count.default(128),
    CONNECTIONS_PER_DEVICE_PER_MINUTE: count.default(1200),
    MEGABITS_PER_DEVICE: count.optional(),
  })
  .refine(({ DOMAIN, ACME_DIRECTORY_URL }) => !(ACME_DIRECTORY_URL && isIP(DOMAIN)), {
    path: ['DOMAIN'],
    error: 'a name, not an IP address, for devices to get certificates under it',
  });

export type Settings = z.infer<typeof settingsSchema>;
