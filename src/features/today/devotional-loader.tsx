import type { ReactNode } from 'react';

import { QueryContent } from '@/components/query-content';
import { useLocale } from '@/contexts/locale-context';
import type { Devotional } from '@/data/devotionals/devotional';
import { useDevotional } from '@/data/devotionals/devotional-hooks';
import type { AlignedVerse } from '@/data/english/alignment';
import { useAlignedRange } from '@/data/english/english-hooks';
import type { CalendarDate } from '@/lib/dates/calendar-date';

export interface DatedDevotional extends Devotional {
  date: CalendarDate;
  verses: AlignedVerse[];
  /** True in the English interface, once the English text is installed. */
  isEnglishShown: boolean;
}

interface DevotionalLoaderProps {
  date: CalendarDate;
  children: (devotional: DatedDevotional) => ReactNode;
}

function VerseLoader({
  date,
  devotional,
  children,
}: DevotionalLoaderProps & { devotional: Devotional }): ReactNode {
  const { language } = useLocale();
  const versesQuery = useAlignedRange(devotional.passage);

  return (
    <QueryContent query={versesQuery}>
      {(verses) => {
        const isEnglishShown = language === 'en' && verses.some(({ english }) => english !== null);
        return children({ ...devotional, date, verses, isEnglishShown });
      }}
    </QueryContent>
  );
}

/** Renders `children` once the devotional and its passage are read, and remounts it per date. */
export function DevotionalLoader(props: DevotionalLoaderProps): ReactNode {
  const devotionalQuery = useDevotional(props.date);
  return (
    <QueryContent query={devotionalQuery}>
      {(devotional) => <VerseLoader key={props.date} {...props} devotional={devotional} />}
    </QueryContent>
  );
}
