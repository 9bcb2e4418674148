import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform/types';
import { i18n } from './instance';

export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguageChoice = Language | 'system';

const CHOICE_KEY = 'app/language';

type LanguagePorts = Pick<Platform, 'storage' | 'locale'>;

export const languageChoice = createStore<LanguageChoice>(() => 'system');

function languageOfTag(tag: string): Language | undefined {
  const [language, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (language === 'en') return 'en';
  if (language !== 'zh') return undefined;
  // A script, where there is one, comes before the region and overrules it.
  return ['hant', 'tw', 'hk', 'mo'].includes(subtags[0] ?? '') ? 'zh-Hant' : 'zh-Hans';
}

async function apply({ locale }: LanguagePorts, choice: LanguageChoice): Promise<void> {
  languageChoice.setState(choice);
  await i18n.changeLanguage(
    choice === 'system' ? (locale.languages().map(languageOfTag).find(Boolean) ?? 'en') : choice,
  );
}

/** Switches to the language chosen in Settings, or else to the best of the phone's. */
export async function restoreLanguage(ports: LanguagePorts): Promise<void> {
  const saved = (await ports.storage.getMany([CHOICE_KEY]))[CHOICE_KEY];
  await apply(ports, LANGUAGES.find((language) => language === saved) ?? 'system');
}

export async function chooseLanguage(ports: LanguagePorts, choice: LanguageChoice): Promise<void> {
  await ports.storage.setMany({ [CHOICE_KEY]: choice });
  await apply(ports, choice);
}
