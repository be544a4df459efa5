import { router } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { LightStatusBar } from '@/components/light-status-bar';
import { ScreenColumn } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { ThemeContext, themes } from '@/contexts/theme-context';
import { useDateFormatter } from '@/hooks/use-date-formatter';

import type { DatedDevotional } from './devotional-loader';
import { FadeView } from './fade-view';
import { FavoriteButton } from './favorite-button';

interface DevotionalHeaderProps {
  devotional: DatedDevotional;
  backgroundColor: string;
  /** Replaces the date with the devotional's title. */
  isTitleShown: boolean;
}

export function DevotionalHeader({
  devotional: { date, day, title },
  backgroundColor,
  isTitleShown,
}: DevotionalHeaderProps): ReactNode {
  const { t } = useTranslation('today');
  const formatDate = useDateFormatter();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;

  const dateLabel = isTab
    ? t('header.date', { date: formatDate(date, 'monthDay'), weekday: formatDate(date, 'weekday') })
    : formatDate(date, 'full');

  return (
    <View style={{ backgroundColor, paddingTop: insets.top }}>
      <LightStatusBar />
      <ThemeContext value={themes.artwork}>
        <ScreenColumn style={[styles.bar, !isTab && styles.stackBar]}>
          {!isTab && <BackButton />}
          <View style={styles.labels}>
            <FadeView opacity={isTitleShown ? 0 : 1}>
              <Text variant="strong" maxFontSizeMultiplier={1.4} style={styles.date}>
                {dateLabel}
              </Text>
              <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
                {t('header.day', { day })}
              </Text>
            </FadeView>
            <FadeView aria-hidden opacity={isTitleShown ? 1 : 0} style={styles.titleLayer}>
              <Text
                variant="heading"
                color="accent"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                style={styles.title}
              >
                {title}
              </Text>
            </FadeView>
          </View>
          {isTab && (
            <IconButton
              icon="calendar"
              label={t('calendar.title')}
              onPress={() => router.navigate('/calendar')}
            />
          )}
          <FavoriteButton date={date} />
        </ScreenColumn>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  stackBar: { paddingLeft: spacing.sm },
  labels: { flex: 1 },
  date: { fontSize: 17, lineHeight: 25 },
  titleLayer: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  title: { fontSize: 18, lineHeight: 22 },
});
