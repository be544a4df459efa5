import { router } from 'expo-router';

import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { VerseRange } from '@/lib/scripture/reference';
import type { TranslationChoice } from '@/lib/scripture/translation-choice';

export const doubleTapIntervalMs = 500;

let passageOpenedAtMs = 0;

/** A screen that a link opened has no history, so it returns to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Pushes the reader at `range`, so that Back returns to the current screen. */
export function openPassage({ book, chapter, verseStart, verseEnd }: VerseRange): void {
  const href = {
    pathname: '/passage',
    params: { book, chapter, verse: verseStart, verseEnd },
  } as const;
  const isDoubleTap = Math.abs(Date.now() - passageOpenedAtMs) < doubleTapIntervalMs;
  passageOpenedAtMs = Date.now();
  // `navigate` reuses a reader at the top of the stack, here the one that the first tap pushed.
  if (isDoubleTap) router.navigate(href);
  else router.push(href);
}

/** Selects a tab, closing any screens that are above the tabs. */
export function openTab(path: '/' | '/bible' | '/plans' | '/notes' | '/more'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.replace(path);
}

export function openDevotional(date: CalendarDate): void {
  router.navigate({ pathname: '/devotional/[date]', params: { date } });
}

export function openImageCard(range: VerseRange, texts: TranslationChoice): void {
  router.navigate({ pathname: '/image-card', params: { ...range, texts } });
}
