import type { HighlightColor } from '@/data/annotations/annotation';
import type { RecordTable } from '@/lib/database/records-database';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Timestamp } from '@/lib/dates/timestamp';
import type { VerseRange } from '@/lib/scripture/reference';

/** The feed is the list of the Notes tab, which combines these tables. */
export const feedTables: readonly RecordTable[] = ['favorites', 'highlights', 'notes', 'journal'];

interface CommonFields extends VerseRange {
  id: string;
  /** The user's own text, which is empty for a favourite or a highlight. */
  text: string;
  updatedAt: Timestamp;
}

/** The range and title are those of the entry's devotional. */
export interface JournalFeedRecord extends CommonFields {
  kind: 'journal';
  date: CalendarDate;
  title: string;
  favourite: 0 | 1;
}

export type FeedRecord =
  | (CommonFields & { kind: 'favorite' | 'note' })
  | (CommonFields & { kind: 'highlight'; color: HighlightColor })
  | JournalFeedRecord;

export const feedTypes = ['all', 'favorite', 'highlight', 'note', 'journal'] as const;

export type FeedType = (typeof feedTypes)[number];

export const feedOrders = ['newest', 'canonical'] as const;

export interface FeedFilter {
  type: FeedType;
  /** Restricts the highlights. Null includes every colour. */
  color: HighlightColor | null;
  order: (typeof feedOrders)[number];
}

export const defaultFeedFilter: FeedFilter = { type: 'all', color: null, order: 'newest' };
