import { z } from 'zod';

/** Case, separators and the look-alike letters O, I and L make no difference to a typed code. */
export const codeCharactersOf = (typed: string) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const inGroups = (characters: string) => characters.replace(/.{4}(?=.)/g, '$&-');

/** A code in Crockford's base 32, in groups of four. */
export function typedCodeSchema(length: number, name: string) {
  return z
    .string()
    .max(200)
    .overwrite((typed) => inGroups(codeCharactersOf(typed)))
    .regex(
      new RegExp(`^([0-9A-TV-Z]{4}-){${length / 4 - 1}}[0-9A-TV-Z]{4}$`),
      `${name} has ${length} letters and digits`,
    );
}
