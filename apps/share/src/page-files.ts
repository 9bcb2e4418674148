import { LINK_PREFIX } from '@hearthroll/contracts';
import { files } from '#assets';

/** Each is named after its content, so a browser can keep it for good. */
export type PageFiles = Record<
  'mark' | 'script' | 'styles',
  { name: string; mimeType: string; text: string }
>;

export const pathOfFile = (role: keyof PageFiles) => `${LINK_PREFIX}/page/${files[role].name}`;

export const findPageFile = (name: string) =>
  Object.values(files).find((file) => file.name === name);
