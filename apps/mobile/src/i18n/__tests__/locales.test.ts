import { readdirSync } from 'node:fs';
import path from 'node:path';
import { flattenObject, uniq } from 'es-toolkit';
import { i18n, LANGUAGES } from '..';

const PLURAL_SUFFIX = /_(one|other)$/;
const LOOSE_UNIT = /[\d}] (s|min|h|mm|MP|°C|[kMGT]B)\b/;

const bundleOf = (language: string) => i18n.getResourceBundle(language, 'translation');
const wordsOf = (language: string): Record<string, string> => flattenObject(bundleOf(language));
const blanksIn = (sentence = '') => uniq(sentence.match(/(?<={{)\w+/g) ?? []).sort();
const english = wordsOf('en');

describe.each(LANGUAGES)('%s', (language) => {
  const words = wordsOf(language);

  test('registers every file in its folder', () => {
    const files = readdirSync(path.join(__dirname, '../locales', language));
    const registered = Object.keys(bundleOf(language)).map((feature) => `${feature}.json`);
    expect(registered.sort()).toEqual(files.filter((file) => file.endsWith('.json')).sort());
  });

  test('has the English keys, each in the plural forms of its own grammar', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expected = Object.keys(english).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(Object.keys(words).sort()).toEqual(uniq(expected).sort());
  });

  test('fills the same blanks as English, and leaves no sentence empty', () => {
    const faulty = Object.keys(words).filter(
      (key) =>
        !words[key].trim() || String(blanksIn(words[key])) !== String(blanksIn(english[key])),
    );
    expect(faulty).toEqual([]);
  });

  test('lets no line end between a number and its unit', () => {
    expect(Object.values(words).filter((sentence) => LOOSE_UNIT.test(sentence))).toEqual([]);
  });
});
