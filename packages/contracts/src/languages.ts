export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant'] as const;
export type Language = (typeof LANGUAGES)[number];

function languageOfTag(tag: string): Language | undefined {
  const [language, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (language === 'en') return 'en';
  if (language !== 'zh') return undefined;
  // A script, where there is one, comes before the region and overrules it.
  return ['hant', 'tw', 'hk', 'mo'].includes(subtags[0] ?? '') ? 'zh-Hant' : 'zh-Hans';
}

/** For BCP 47 tags, the preferred one first. */
export function bestLanguage(tags: string[]): Language {
  return tags.map(languageOfTag).find(Boolean) ?? 'en';
}
