import { bestLanguage, type Language, LANGUAGES } from '@hearthroll/contracts';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform/types';
import { i18n } from './instance';

export { type Language, LANGUAGES };
export type LanguageChoice = Language | 'system';

const CHOICE_KEY = 'app/language';

type LanguagePorts = Pick<Platform, 'storage' | 'locale'>;

export const languageChoice = createStore<LanguageChoice>(() => 'system');
export const hourCycle = createStore<'h12' | 'h23'>(() => 'h12');

async function apply({ locale }: LanguagePorts, choice: LanguageChoice): Promise<void> {
  const tags = locale.languages();
  const language = choice === 'system' ? bestLanguage(tags) : choice;
  languageChoice.setState(choice);
  hourCycle.setState(locale.uses24HourClock() ? 'h23' : 'h12');
  // The phone's region, as in `en-GB`, decides how dates and numbers are written.
  await i18n.changeLanguage(tags.find((tag) => tag.startsWith(`${language}-`)) ?? language);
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
