import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';

import { serifFonts } from '@/constants/fonts';
import type { Language } from '@/i18n/languages';

import latinRegular from '../../assets/generated/fonts/Literata_400Regular.ttf';
import latinBold from '../../assets/generated/fonts/Literata_700Bold.ttf';
import simplifiedRegular from '../../assets/generated/fonts/NotoSerifSC_400Regular.ttf';
import simplifiedBold from '../../assets/generated/fonts/NotoSerifSC_700Bold.ttf';
import traditionalRegular from '../../assets/generated/fonts/NotoSerifTC_400Regular.ttf';
import traditionalBold from '../../assets/generated/fonts/NotoSerifTC_700Bold.ttf';

const fontAssets = {
  'zh-Hans': { regular: simplifiedRegular, bold: simplifiedBold },
  'zh-Hant': { regular: traditionalRegular, bold: traditionalBold },
  en: { regular: latinRegular, bold: latinBold },
};

function loadSerifFonts(language: Language): Promise<void> {
  const { regular, bold } = serifFonts[language];
  return loadAsync({ [regular]: fontAssets[language].regular, [bold]: fontAssets[language].bold });
}

/** Loads the icon font and the serif fonts of `languages`. expo-font skips a loaded font. */
export async function loadFonts(languages: readonly Language[]): Promise<void> {
  await Promise.all([loadAsync(Feather.font), ...languages.map(loadSerifFonts)]);
}
