import { z } from 'zod';

const BREAKS = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;
export const INVISIBLE = /^[\s\p{Cf}]*$/u;

/** One line that a person typed or pasted to name something. */
export const titleSchema = (maxChars: number) =>
  z
    .string()
    .normalize('NFC')
    .overwrite((text) => text.replace(BREAKS, ' ').replace(INVISIBLE, ''))
    .trim()
    .min(1)
    .max(maxChars);
