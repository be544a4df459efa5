import type { Language } from '@/i18n/languages';
import { createReferenceFormatter } from '@/i18n/reference-formatter';
import type { ReferenceFormatter } from '@/i18n/reference-formatter';
import type { VerseRange } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';
import { getVerseId } from '@/lib/scripture/verse-id';
import { getVerseCount } from '@/lib/scripture/versification';

import type { PlanSegment } from './plan';
import { createRangeSegment } from './plan-passages';

/** Joins consecutive passages of the same book. */
function joinPassages(passages: readonly VerseRange[]): PlanSegment[] {
  const segments: PlanSegment[] = [];
  for (const { fromRef, toRef } of passages.map(createRangeSegment)) {
    const previous = segments.at(-1);
    if (
      previous?.toRef.book === fromRef.book &&
      getVerseId(previous.toRef) + 1 === getVerseId(fromRef)
    ) {
      previous.toRef = toRef;
    } else {
      segments.push({ fromRef, toRef });
    }
  }
  return segments;
}

function formatSegment({ fromRef, toRef }: PlanSegment, formatter: ReferenceFormatter): string {
  const hasWholeChapters =
    fromRef.verse === 1 && toRef.verse === getVerseCount(toRef.book, toRef.chapter);

  if (fromRef.chapter === toRef.chapter) {
    return hasWholeChapters
      ? formatter.formatChapter(fromRef)
      : formatter.formatRange({ ...fromRef, verseStart: fromRef.verse, verseEnd: toRef.verse });
  }
  return hasWholeChapters
    ? `${formatter.formatChapter(fromRef)}–${toRef.chapter}`
    : `${formatter.formatVerse(fromRef)}–${toRef.chapter}:${toRef.verse}`;
}

/** 创世记 49–50；出埃及记 1:1–7 */
export function formatPassages(
  passages: readonly VerseRange[],
  language: Language,
  script: Script
): string {
  const formatter = createReferenceFormatter(language, script);
  return joinPassages(passages)
    .map((segment) => formatSegment(segment, formatter))
    .join(language === 'en' ? '; ' : '；');
}
