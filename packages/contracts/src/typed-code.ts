import { z } from 'zod';

const MAX_TYPED_CHARS = 500;

/** Case, separators and the look-alike letters O, I and L make no difference to a typed code. */
export const codeCharactersOf = (typed: string) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const inGroups = (characters: string) => characters.replace(/.{4}(?=.)/g, '$&-');

/** The code alone, where it was pasted with its dashes out of a message, a note or a log. */
function withoutWordsAround(typed: string, length: number): string {
  const shape = new RegExp(`^\\w{4}(-\\w{4}){${length / 4 - 1}}$`);
  const [code, another] = typed.split(/[^0-9a-z-]+/i).filter((word) => shape.test(word));
  return code && !another ? code : typed;
}

/** A code in Crockford's base 32, in groups of four. */
export function typedCodeSchema(length: number, name: string) {
  return z
    .string()
    .max(MAX_TYPED_CHARS)
    .overwrite((typed) => inGroups(codeCharactersOf(withoutWordsAround(typed, length))))
    .regex(
      new RegExp(`^([0-9A-TV-Z]{4}-){${length / 4 - 1}}[0-9A-TV-Z]{4}$`),
      `${name} has ${length} letters and digits`,
    );
}
