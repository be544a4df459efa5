import type { Script } from '@/lib/scripture/script';

export const languages = ['zh-Hans', 'zh-Hant', 'en'] as const;

export type Language = (typeof languages)[number];

export const languageNames: Record<Language, string> = {
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  en: 'English',
};

const traditionalTagPattern = /^(zh-(Hant|TW|HK|MO)|yue)\b/i;

function matchLanguageTag(languageTag: string): Language | null {
  if (traditionalTagPattern.test(languageTag)) return 'zh-Hant';
  if (/^zh\b/i.test(languageTag)) return 'zh-Hans';
  return /^en\b/i.test(languageTag) ? 'en' : null;
}

/** Returns the first supported language in `languageTags`, which is in order of preference. */
export function selectLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(matchLanguageTag).find((language) => language !== null) ?? 'en';
}

export function getDefaultScript(language: Language): Script {
  return language === 'zh-Hant' ? 'traditional' : 'simplified';
}
