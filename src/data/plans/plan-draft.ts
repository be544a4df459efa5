import type { VerseRange } from '@/lib/scripture/reference';

import { isSegmentOrdered, maxPlanDays } from './plan';
import type { Plan, PlanSegment } from './plan';
import { countVerses, expandSegments } from './plan-passages';

export const paceModes = ['chaptersPerDay', 'days'] as const;

export const maxPlanNameLength = 60;

export interface Pace {
  mode: (typeof paceModes)[number];
  /** The text typed for each mode, so that switching modes loses neither. */
  chaptersPerDay: string;
  days: string;
}

export interface PlanDraft extends Pick<Plan, 'name' | 'segments' | 'startDate' | 'reminderTime'> {
  pace: Pace;
}

export interface PaceError {
  code: 'paceNotInteger' | 'dayCountOutOfRange' | 'moreDaysThanVerses' | 'paceTooSlow';
  limit?: number;
}

/** Has neither field while the segments are missing or reversed. */
interface ResolvedPace {
  dayCount?: number;
  paceError?: PaceError;
}

export function createPlanDraft({
  name,
  segments,
  days,
  startDate,
  reminderTime,
}: Plan): PlanDraft {
  const chaptersPerDay = Math.max(1, Math.ceil(expandSegments(segments).length / days));
  const pace: Pace = {
    mode: segments.length === 0 ? 'chaptersPerDay' : 'days',
    chaptersPerDay: String(chaptersPerDay),
    days: String(days),
  };
  return { name, segments, startDate, reminderTime, pace };
}

export function getNameError(name: string): 'nameMissing' | 'nameTooLong' | undefined {
  const characterCount = Array.from(name.trim()).length;
  if (characterCount === 0) return 'nameMissing';
  return characterCount > maxPlanNameLength ? 'nameTooLong' : undefined;
}

/** Returns 0 unless `text` is a whole number, in half-width or full-width digits. */
function parseCount(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : 0;
}

function resolveTotalDays(chapters: readonly VerseRange[], dayCount: number): ResolvedPace {
  if (dayCount < 1 || dayCount > maxPlanDays) {
    return { paceError: { code: 'dayCountOutOfRange', limit: maxPlanDays } };
  }
  if (dayCount <= chapters.length) return { dayCount };

  const verseCount = countVerses(chapters);
  return dayCount <= verseCount
    ? { dayCount }
    : { paceError: { code: 'moreDaysThanVerses', limit: verseCount } };
}

function resolveChaptersPerDay(chapterCount: number, chaptersPerDay: number): ResolvedPace {
  if (chaptersPerDay < 1) return { paceError: { code: 'paceNotInteger' } };

  const dayCount = Math.ceil(chapterCount / Math.min(chaptersPerDay, chapterCount));
  return dayCount <= maxPlanDays
    ? { dayCount }
    : { paceError: { code: 'paceTooSlow', limit: Math.ceil(chapterCount / maxPlanDays) } };
}

export function resolvePace(segments: readonly PlanSegment[], pace: Pace): ResolvedPace {
  if (segments.length === 0 || !segments.every(isSegmentOrdered)) return {};

  const chapters = expandSegments(segments);
  return pace.mode === 'days'
    ? resolveTotalDays(chapters, parseCount(pace.days))
    : resolveChaptersPerDay(chapters.length, parseCount(pace.chaptersPerDay));
}
