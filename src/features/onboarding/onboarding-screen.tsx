import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip-group';
import { IconBadge } from '@/components/icon-badge';
import { LightStatusBar } from '@/components/light-status-bar';
import { ScreenColumn, ScreenFooter } from '@/components/screen';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { artworkGradients } from '@/constants/colors';
import { minTouchTarget, spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useSetting, useUpdateSettings } from '@/data/settings/settings-hooks';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { languages } from '@/i18n/languages';

import { OnboardingHero } from './onboarding-hero';

const features = [
  { id: 'bible', icon: 'book-open', tone: 'primary' },
  { id: 'devotional', icon: 'sunrise', tone: 'accent' },
  { id: 'privacy', icon: 'lock', tone: 'success' },
] as const;

/** Below this window height, the regular layout needs scrolling. */
const minRegularHeight = 800;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < minRegularHeight;
  const isShortWindow = useIsShortWindow();
  const locale = useLocale();
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  const { mutate: updateSettings } = useUpdateSettings();

  if (hasCompletedOnboarding) return <Redirect href="/" />;

  const hero = <OnboardingHero isCompact={isCompact} />;

  return (
    <View style={styles.fill}>
      <LightStatusBar />
      <View style={[styles.statusBar, { height: insets.top }]} />
      <View style={styles.panes}>
        {isShortWindow && <View style={styles.fill}>{hero}</View>}
        <View style={[styles.fill, { paddingRight: insets.right, paddingBottom: insets.bottom }]}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {!isShortWindow && hero}
            <ScreenColumn
              style={[styles.column, styles.features, isCompact && styles.compactFeatures]}
            >
              {features.map(({ id, icon, tone }) => (
                <View key={id} accessible style={styles.feature}>
                  <IconBadge icon={icon} tone={tone} />
                  <View style={styles.featureText}>
                    <Text variant="strong">{t(`features.${id}.title`)}</Text>
                    <Text variant="secondary" color="textSecondary">
                      {t(`features.${id}.description`)}
                    </Text>
                  </View>
                </View>
              ))}
            </ScreenColumn>
          </ScrollView>
          <ScreenFooter style={[styles.column, styles.footer]}>
            <ChipGroup
              values={languages}
              selectedValue={locale.language}
              getLabel={(language) => t('languageName', { lng: language })}
              onSelect={(language) => updateSettings({ language })}
              style={styles.languages}
            />
            <Button
              label={t('start')}
              onPress={() => updateSettings({ hasCompletedOnboarding: true })}
            />
            <Touchable
              role="link"
              style={styles.restoreLink}
              onPress={() => router.navigate('/backup')}
            >
              <Text variant="secondary" color="primary">
                {t('restore')}
              </Text>
            </Touchable>
          </ScreenFooter>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  statusBar: { backgroundColor: artworkGradients.dawn[0] },
  content: { flexGrow: 1, justifyContent: 'center' },
  column: { maxWidth: 440 },
  features: { gap: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.md },
  compactFeatures: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: 0 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureText: { flex: 1 },
  footer: { gap: 0, paddingBottom: 0 },
  languages: { justifyContent: 'center', marginBottom: spacing.sm },
  restoreLink: { minHeight: minTouchTarget, alignSelf: 'center', justifyContent: 'center' },
});
