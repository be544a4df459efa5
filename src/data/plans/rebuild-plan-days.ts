import type { VerseRange } from '@/lib/scripture/reference';
import { getVerseId, listVerseIds } from '@/lib/scripture/verse-id';

import type { Plan, PlanDay, PlanWithDays } from './plan';
import { applyReadFlags } from './plan-progress';
import { buildPlanDays, createDateResolver } from './plan-schedule';

/** Maps a verse id to one read flag per occurrence, because segments may repeat a verse. */
type VerseFlags = Map<number, boolean[]>;

interface PassagePart {
  passage: VerseRange;
  isRead: boolean;
}

function collectVerseFlags(days: readonly PlanDay[]): VerseFlags {
  const verseFlags: VerseFlags = new Map();
  for (const { passages, readFlags } of days) {
    for (const [index, passage] of passages.entries()) {
      for (const verseId of listVerseIds(passage)) {
        verseFlags.set(verseId, [...(verseFlags.get(verseId) ?? []), readFlags[index] === true]);
      }
    }
  }
  return verseFlags;
}

/** If a verse occurs fewer times in `days`, its read occurrences are the ones retained. */
function getRetainedFlags(originalDays: readonly PlanDay[], days: readonly PlanDay[]): VerseFlags {
  const retainedFlags = collectVerseFlags(originalDays);
  for (const [verseId, { length: occurrenceCount }] of collectVerseFlags(days)) {
    const flags = retainedFlags.get(verseId) ?? [];
    if (flags.length > occurrenceCount) retainedFlags.set(verseId, flags.filter(Boolean));
  }
  return retainedFlags;
}

/** Splits `passage` wherever the read flag changes, consuming one flag of each verse. */
function splitByReadFlag(passage: VerseRange, verseFlags: VerseFlags): PassagePart[] {
  const parts: PassagePart[] = [];
  for (const [offset, verseId] of listVerseIds(passage).entries()) {
    const verse = passage.verseStart + offset;
    const isRead = verseFlags.get(verseId)?.shift() ?? false;
    const lastPart = parts.at(-1);
    if (lastPart?.isRead === isRead) lastPart.passage.verseEnd = verse;
    else parts.push({ passage: { ...passage, verseStart: verse, verseEnd: verse }, isRead });
  }
  return parts;
}

function serializeSchedule({ segments, days, startDate }: Plan): string {
  const verseIds = segments.map(({ fromRef, toRef }) => [getVerseId(fromRef), getVerseId(toRef)]);
  return JSON.stringify([verseIds, days, startDate]);
}

/** Returns the days of `editedPlan`, in which each verse has its read flag from `original`. */
export function rebuildPlanDays(original: PlanWithDays, editedPlan: Plan): PlanDay[] {
  if (serializeSchedule(original.plan) === serializeSchedule(editedPlan)) return original.days;

  const days = buildPlanDays(editedPlan, createDateResolver(editedPlan.startDate, original));
  const verseFlags = getRetainedFlags(original.days, days);
  return days.map((day) => {
    const parts = day.passages.flatMap((passage) => splitByReadFlag(passage, verseFlags));
    const passages = parts.map((part) => part.passage);
    const readFlags = parts.map((part) => part.isRead);
    const completedAt = original.days[day.index]?.completedAt ?? null;
    return applyReadFlags({ ...day, passages, completedAt }, readFlags, editedPlan.updatedAt);
  });
}
