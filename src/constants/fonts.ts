import type { Language } from '@/i18n/languages';

export const serifFonts = {
  'zh-Hans': { regular: 'NotoSerifSC_400Regular', bold: 'NotoSerifSC_700Bold' },
  'zh-Hant': { regular: 'NotoSerifTC_400Regular', bold: 'NotoSerifTC_700Bold' },
  en: { regular: 'Literata_400Regular', bold: 'Literata_700Bold' },
} as const satisfies Record<Language, { regular: string; bold: string }>;

export const scriptureFonts = {
  simplified: serifFonts['zh-Hans'],
  traditional: serifFonts['zh-Hant'],
} as const;
