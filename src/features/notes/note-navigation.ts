import { router } from 'expo-router';

import type { VerseRange } from '@/lib/scripture/reference';

export function openNewNote({ book, chapter, verseStart, verseEnd }: VerseRange): void {
  router.push({ pathname: '/note/new', params: { book, chapter, verseStart, verseEnd } });
}

export function openNote(id: string): void {
  router.push({ pathname: '/note/[id]', params: { id } });
}
