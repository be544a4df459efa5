import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';

import { serifFonts } from '@/constants/fonts';

import latinRegular from '../../assets/generated/fonts/Literata_400Regular.ttf';
import latinBold from '../../assets/generated/fonts/Literata_700Bold.ttf';
import simplifiedRegular from '../../assets/generated/fonts/NotoSerifSC_400Regular.ttf';
import simplifiedBold from '../../assets/generated/fonts/NotoSerifSC_700Bold.ttf';
import traditionalRegular from '../../assets/generated/fonts/NotoSerifTC_400Regular.ttf';
import traditionalBold from '../../assets/generated/fonts/NotoSerifTC_700Bold.ttf';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Feather.font,
    [serifFonts['zh-Hans'].regular]: simplifiedRegular,
    [serifFonts['zh-Hans'].bold]: simplifiedBold,
    [serifFonts['zh-Hant'].regular]: traditionalRegular,
    [serifFonts['zh-Hant'].bold]: traditionalBold,
    [serifFonts.en.regular]: latinRegular,
    [serifFonts.en.bold]: latinBold,
  });
}
