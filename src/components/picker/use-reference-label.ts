import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import type { ValidReference } from '@/lib/scripture/parse-reference';

/** Formats a typed reference as precisely as it was typed: a book, a chapter or verses. */
export function useReferenceLabel(reference: ValidReference): string {
  const { formatBook, formatChapter, formatRange } = useReferenceFormatter();
  switch (reference.kind) {
    case 'book':
      return formatBook(reference.book);
    case 'chapter':
      return formatChapter(reference);
    case 'range':
      return formatRange(reference);
  }
}
