import { z } from 'zod';

/**
 * A code in Crockford's base 32, in groups of four. Case, separators and the look-alike letters
 * O, I and L make no difference when it is typed.
 */
export function typedCodeSchema(length: number, name: string) {
  return z
    .string()
    .max(200)
    .overwrite((typed) =>
      typed
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[^0-9A-Z]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1')
        .replace(/.{4}(?=.)/g, '$&-'),
    )
    .regex(
      new RegExp(`^([0-9A-TV-Z]{4}-){${length / 4 - 1}}[0-9A-TV-Z]{4}$`),
      `${name} has ${length} letters and digits`,
    );
}
