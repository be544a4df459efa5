import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LandscapePanel } from '@/components/artwork/landscape-panel';
import { Logo } from '@/components/artwork/logo';
import { ReadingText } from '@/components/reading-text';
import { ScreenColumn } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';

export function OnboardingHero({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation(['common', 'onboarding']);
  const { language } = useLocale();

  return (
    <LandscapePanel preset="dawn" style={styles.hero}>
      <ScreenColumn style={styles.brand}>
        <View style={[styles.logo, isCompact && styles.compactLogo]}>
          <Logo size={isCompact ? 52 : 88} />
          <Text
            role="heading"
            variant="title"
            color="accent"
            maxFontSizeMultiplier={1.2}
            style={[styles.name, language !== 'en' && styles.chineseName]}
          >
            {t('appName')}
          </Text>
        </View>
        <ReadingText font="content" scale={0.85} style={styles.verse}>
          {t('onboarding:verse')}
        </ReadingText>
      </ScreenColumn>
    </LandscapePanel>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  brand: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg },
  logo: { alignItems: 'center', rowGap: spacing.xs, columnGap: spacing.sm },
  compactLogo: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  name: { fontSize: 40, lineHeight: 56 },
  // The padding balances the letter spacing that follows the last character.
  chineseName: { letterSpacing: 8, paddingLeft: 8 },
  verse: { textAlign: 'center' },
});
