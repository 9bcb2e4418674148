import { randomBytes, randomUUID } from 'node:crypto';
import { setupCodeSchema } from '@hearthroll/contracts';
import { base32crockford } from '@scure/base';
import { z } from 'zod';
import type { Folder } from '../disks/folder';
import { hasDeviceKey } from '../vault/device-key';

const FILE_NAME = 'setup.json';
const SETUP_CODE_BYTES = 10;

const standingSchema = z.discriminatedUnion('stage', [
  // The id outlasts failed attempts, so that they leave no stray sign-ins in Firebase.
  z.object({ stage: z.literal('unconfigured'), ownerId: z.string() }),
  // Claimed, but the owner's account may not be there yet.
  z.object({ stage: z.literal('claiming'), ownerId: z.string(), username: z.string() }),
  z.object({ stage: z.literal('claimed') }),
]);
type Standing = z.infer<typeof standingSchema>;

const recordSchema = z.object({ code: setupCodeSchema, standing: standingSchema });

export const unconfigured = (): Standing => ({ stage: 'unconfigured', ownerId: randomUUID() });

/** The setup code, and whether the device has an owner. Load it before a device key is made. */
export async function loadSetupRecord(bootMedium: Folder) {
  const file = await bootMedium.read(FILE_NAME);
  let record = recordSchema.parse(
    file
      ? JSON.parse(file.toString())
      : {
          code: base32crockford.encode(randomBytes(SETUP_CODE_BYTES)),
          // Losing this file must never open a device that is in use to a new owner.
          standing: (await hasDeviceKey(bootMedium)) ? { stage: 'claimed' } : unconfigured(),
        },
  );

  async function save(standing: Standing): Promise<void> {
    await bootMedium.write(FILE_NAME, JSON.stringify({ ...record, standing }));
    record = { ...record, standing };
  }

  if (!file) await save(record.standing);
  return { code: record.code, standing: () => record.standing, save };
}
