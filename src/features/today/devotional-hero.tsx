import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LandscapePanel } from '@/components/artwork/landscape-panel';
import { Button } from '@/components/button';
import { ScreenColumn } from '@/components/screen';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';
import { useJournalEntry } from '@/data/journal/journal-hooks';

import { getDayPreset } from './day-preset';
import type { DatedDevotional } from './devotional-loader';
import { KeyVerse } from './key-verse';

export function DevotionalHero({ devotional }: { devotional: DatedDevotional }): ReactNode {
  const { t } = useTranslation('today');
  const { date, day, title } = devotional;
  const isCompleted = Boolean(useJournalEntry(date).data?.completedAt);

  const footer = (
    <ScreenColumn style={styles.footer}>
      <Button
        icon={isCompleted ? 'check' : 'play'}
        label={t(isCompleted ? 'hero.meditateAgain' : 'hero.meditate')}
        onPress={() => router.navigate({ pathname: '/meditation/[date]', params: { date } })}
      />
    </ScreenColumn>
  );

  return (
    <LandscapePanel preset={getDayPreset(day)} footer={footer} style={styles.hero}>
      <ScreenColumn>
        <Text
          role="heading"
          variant="title"
          color="accent"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <KeyVerse devotional={devotional} />
      </ScreenColumn>
    </LandscapePanel>
  );
}

const styles = StyleSheet.create({
  hero: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  title: { marginTop: spacing.screen, marginBottom: spacing.md, lineHeight: 38 },
  footer: { alignItems: 'flex-start', paddingBottom: spacing.screen },
});
