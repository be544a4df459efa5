import type { Locale } from 'expo-localization';

export const languages = ['zh-Hans', 'zh-Hant', 'en'] as const;

export type Language = (typeof languages)[number];

const traditionalTagPattern = /^(zh-(Hant|TW|HK|MO)|yue)\b/i;

function matchLanguageTag(languageTag: string): Language | null {
  if (traditionalTagPattern.test(languageTag)) return 'zh-Hant';
  if (/^zh\b/i.test(languageTag)) return 'zh-Hans';
  return /^en\b/i.test(languageTag) ? 'en' : null;
}

/** Returns the first supported language in `locales`, which is in order of preference. */
export function selectLanguage(locales: readonly Pick<Locale, 'languageTag'>[]): Language {
  const matches = locales.map(({ languageTag }) => matchLanguageTag(languageTag));
  return matches.find((language) => language !== null) ?? 'en';
}
