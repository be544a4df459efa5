import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { minTouchTarget, spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useOpenWebPage } from '@/hooks/use-open-web-page';
import { fhlLicenseUrls } from '@/lib/study/fhl-links';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Names the provider of the audio and study content, and links to its licence. */
export function FhlCredit(): ReactNode {
  const { t } = useTranslation('study');
  const { script } = useLocale();
  const openWebPage = useOpenWebPage();

  return (
    <Touchable role="link" style={styles.link} onPress={() => openWebPage(fhlLicenseUrls[script])}>
      <Text
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {t('source')} · {t('license')}
      </Text>
      <Icon name="external-link" size={13} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: spacing.screen,
  },
  text: { flexShrink: 1 },
});
