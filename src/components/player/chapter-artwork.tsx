import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { bookSections } from '@/lib/scripture/books';

const sectionPresets = {
  law: 'desert',
  history: 'pasture',
  poetry: 'sea',
  prophets: 'night',
  gospels: 'dawn',
  actsAndLetters: 'sea',
} as const;

export function ChapterArtwork({ book, ...props }: ViewProps & { book: number }): ReactNode {
  const section = bookSections.find(({ lastBook }) => book <= lastBook) ?? bookSections[0];
  return <Artwork {...props} aria-hidden preset={sectionPresets[section.id]} />;
}
