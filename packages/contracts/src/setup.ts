import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { newPasswordSchema, passwordSchema, recoveryCodeSchema, usernameSchema } from './accounts';
import { deviceIdSchema } from './device';
import { ticketReplySchema } from './tickets';
import { typedCodeSchema } from './typed-code';

export const SETUP_SERVICE_UUID = 'b7e10001-6d3a-4c59-9f42-8a1c5e70d2b4';
export const SETUP_FRAME_UUID = 'b7e10002-6d3a-4c59-9f42-8a1c5e70d2b4';
/** What a phone scans for: a device that waits for its owner, or one that has one. */
export const SETUP_ADVERTISED_UUIDS = {
  unconfigured: SETUP_SERVICE_UUID,
  claimed: 'b7e10003-6d3a-4c59-9f42-8a1c5e70d2b4',
} as const;

export const MAX_WRONG_SETUP_CODES = 3;
export const SETUP_BLOCK_MS = 60_000;
export const MAX_DEVICE_NAME_CHARS = 40;
const MAX_SSID_BYTES = 32;

/** 80 bits. */
export const setupCodeSchema = typedCodeSchema(16, 'A setup code');

/** Both are taken exactly as typed, since spaces count in them. An open network has no password. */
export const wifiDetailsSchema = z.object({
  ssid: z
    .string()
    .regex(/^\P{Cc}+$/u)
    .refine((ssid) => utf8ToBytes(ssid).length <= MAX_SSID_BYTES),
  password: z.string().regex(/^(\P{Cc}{8,63}|[0-9a-fA-F]{64})?$/u),
});
export type WifiDetails = z.infer<typeof wifiDetailsSchema>;

export const setupDiskSchema = z.object({
  /** Follows the disk itself, whichever socket it is plugged into. */
  id: z.string(),
  /** Its maker and model. */
  name: z.string(),
  sizeBytes: z.number(),
  holds: z.enum(['nothing', 'data', 'hearthroll']),
});
export type SetupDisk = z.infer<typeof setupDiskSchema>;

export const ownerDetailsSchema = z.object({
  deviceName: z
    .string()
    .normalize('NFC')
    .trim()
    .max(MAX_DEVICE_NAME_CHARS)
    .regex(/^\P{Cc}+$/u),
  username: usernameSchema,
  password: newPasswordSchema,
});
export type OwnerDetails = z.infer<typeof ownerDetailsSchema>;

/** Either one opens the disks' copy of the old device's key. */
export const ownerSecretSchema = z.discriminatedUnion('proof', [
  z.object({ proof: z.literal('password'), secret: passwordSchema }),
  z.object({ proof: z.literal('recovery'), secret: recoveryCodeSchema }),
]);
export type OwnerSecret = z.infer<typeof ownerSecretSchema>;

const oldDeviceSchema = z.object({
  id: deviceIdSchema,
  name: z.string(),
  username: z.string(),
  /** How many of its two disks are attached and can be read. */
  diskCount: z.int(),
});

const nothing = z.void();
const disksSchema = z.array(setupDiskSchema).max(2);

/** What a phone may ask inside the encrypted exchange. Each can be asked again after a failure. */
export const setupCalls = {
  describe: {
    request: z.object({}),
    reply: z.object({
      id: deviceIdSchema,
      isSetUp: z.boolean(),
      addresses: z.array(z.object({ host: z.string(), port: z.int() })),
    }),
  },
  checkOwner: { request: ownerDetailsSchema, reply: nothing },
  joinWifi: { request: wifiDetailsSchema, reply: nothing },
  /** `toErase` are the disks that hold something. */
  checkDisks: { request: z.object({}), reply: z.object({ toErase: disksSchema }) },
  buildMirror: { request: z.object({ confirmed: disksSchema }), reply: nothing },
  issueTicket: { request: z.object({ username: usernameSchema }), reply: ticketReplySchema },
  finish: { request: ownerDetailsSchema, reply: nothing },
  /** The disks that another Hearthroll has used. */
  findUsedDisks: { request: z.object({}), reply: z.object({ disks: disksSchema }) },
  /** Mounts them, and says what restoring would bring back. */
  openUsedDisks: { request: ownerSecretSchema, reply: oldDeviceSchema },
  /** The device falls silent, and then answers as the old one. */
  restore: { request: ownerSecretSchema, reply: nothing },
  /** The only change that a claimed device accepts. */
  changeWifi: {
    request: z.object({ wifi: wifiDetailsSchema, phoneProof: z.string() }),
    reply: nothing,
  },
};
export type SetupCall = keyof typeof setupCalls;
export type SetupRequest<Call extends SetupCall> = z.infer<(typeof setupCalls)[Call]['request']>;
export type SetupReply<Call extends SetupCall> = z.infer<(typeof setupCalls)[Call]['reply']>;
