import { Redirect, useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useSetting } from '@/data/settings/settings-hooks';
import { DuePlans } from '@/features/plans/due-plans';
import { SuggestionCard } from '@/features/suggestions/suggestion-card';
import { openDevotional } from '@/lib/navigation';

import { DevotionalLayout } from './devotional-layout';
import { DevotionalLoader } from './devotional-loader';
import { DevotionalSections } from './devotional-sections';
import { EarlierEntries } from './earlier-entries';
import { JournalEditor } from './journal-editor';
import { useDisplayedDate } from './use-displayed-date';
import { WeekStrip } from './week-strip';

export function TodayScreen(): ReactNode {
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  const { date, pinDate, unpinDate } = useDisplayedDate();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);

  if (!hasCompletedOnboarding) return <Redirect href="/onboarding" />;

  return (
    <DevotionalLoader date={date}>
      {(devotional) => (
        <DevotionalLayout devotional={devotional} scrollViewRef={scrollViewRef}>
          <WeekStrip selectedDate={date} onSelectDate={openDevotional} />
          <DuePlans />
          <SuggestionCard />
          <DevotionalSections devotional={devotional} />
          <JournalEditor date={date} onFocus={pinDate} onBlur={unpinDate} />
          <EarlierEntries date={date} />
        </DevotionalLayout>
      )}
    </DevotionalLoader>
  );
}
