import { router } from 'expo-router';

import type { FeedRecord } from '@/data/feed/feed-record';
import { openDevotional, openPassage } from '@/lib/navigation';
import type { VerseRange } from '@/lib/scripture/reference';

export function openNewNote({ book, chapter, verseStart, verseEnd }: VerseRange): void {
  router.navigate({ pathname: '/note/new', params: { book, chapter, verseStart, verseEnd } });
}

export function openNote(id: string): void {
  router.navigate({ pathname: '/note/[id]', params: { id } });
}

export function openFeedRecord(record: FeedRecord): void {
  switch (record.kind) {
    case 'favorite':
    case 'highlight':
      return openPassage(record);
    case 'note':
      return openNote(record.id);
    case 'journal':
      return openDevotional(record.date);
  }
}
