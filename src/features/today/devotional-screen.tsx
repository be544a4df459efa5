import { router } from 'expo-router';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { NotFoundScreen } from '@/components/not-found-screen';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { DevotionalLayout } from './devotional-layout';
import { DevotionalLoader } from './devotional-loader';
import { DevotionalSections } from './devotional-sections';
import { EarlierEntries } from './earlier-entries';
import { JournalEditor } from './journal-editor';
import { JournalPreview } from './journal-preview';
import { useDateParameter } from './use-date-parameter';
import { WeekStrip } from './week-strip';

function setDateParameter(date: CalendarDate): void {
  router.setParams({ date });
}

export function DevotionalScreen(): ReactNode {
  const date = useDateParameter();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  if (date === undefined) return <NotFoundScreen />;

  return (
    <DevotionalLoader date={date}>
      {(devotional) => (
        <DevotionalLayout devotional={devotional} scrollViewRef={scrollViewRef}>
          <WeekStrip selectedDate={date} onSelectDate={setDateParameter} />
          <JournalPreview date={date} onPress={() => scrollViewRef.current?.scrollToEnd()} />
          <DevotionalSections devotional={devotional} />
          <JournalEditor date={date} />
          <EarlierEntries date={date} />
        </DevotionalLayout>
      )}
    </DevotionalLoader>
  );
}
