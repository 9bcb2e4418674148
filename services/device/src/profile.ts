import { homeDeviceSchema } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import type { z } from 'zod';
import type { Folder } from './disks/folder';

const FILE_NAME = 'profile.json';

export const choicesSchema = homeDeviceSchema.pick({ name: true, route: true, routeUrl: true });
export type Choices = z.infer<typeof choicesSchema>;

export type Profile = Awaited<ReturnType<typeof loadProfile>>;

/** What the owner has chosen for the device, kept on the boot medium. */
export async function loadProfile(bootMedium: Folder, defaultName: string) {
  const saved = await bootMedium.read(FILE_NAME);
  let choices: Choices = saved
    ? choicesSchema.parse(JSON.parse(saved.toString()))
    : { name: defaultName, route: 'home', routeUrl: null };
  const inTurn = pLimit(1);
  const listeners: (() => unknown)[] = [];

  return {
    get: () => choices,

    /** Resolves once the change is saved and every listener has dealt with it. */
    update: (change: Partial<Choices>) =>
      inTurn(async () => {
        const next = { ...choices, ...change };
        await bootMedium.write(FILE_NAME, JSON.stringify(next));
        choices = next;
        await Promise.all(listeners.map((listener) => listener()));
      }),

    onChange: (listener: () => unknown) => void listeners.push(listener),
  };
}
