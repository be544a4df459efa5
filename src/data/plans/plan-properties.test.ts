import fc from 'fast-check';

import verseCounts from '@/lib/scripture/verse-counts.json';

import { createTestPlan } from '../../../test/support/plans';
import { maxPlanDays, maxPlanSegments } from './plan';
import { countVerses, expandSegments } from './plan-passages';
import { isDayDone } from './plan-progress';
import { rescheduleUnreadDays } from './plan-schedule';
import { planTemplateIds, planTemplates } from './plan-templates';
import { rebuildPlanDays } from './rebuild-plan-days';

const parameters = { seed: 20270108, numRuns: 50 };
const today = '2027-02-01';

// The expected verses are slices of this list, which is independent of the plan builder.
const allVerses = verseCounts.flatMap((chapters, bookIndex) =>
  chapters.flatMap((length, chapterIndex) =>
    Array.from({ length }, (_, verseIndex) => ({
      book: bookIndex + 1,
      chapter: chapterIndex + 1,
      verse: verseIndex + 1,
    }))
  )
);
const getVerseKey = ({ book, chapter, verse }) => `${book}.${chapter}.${verse}`;
const allVerseKeys = allVerses.map(getVerseKey);
const verseIndexes = new Map(allVerseKeys.map((key, index) => [key, index]));

const listSegmentVerses = (segments) =>
  segments.flatMap(({ fromRef, toRef }) =>
    allVerseKeys.slice(
      verseIndexes.get(getVerseKey(fromRef)),
      verseIndexes.get(getVerseKey(toRef)) + 1
    )
  );

const listPassageVerses = ({ book, chapter, verseStart, verseEnd }) =>
  Array.from({ length: verseEnd - verseStart + 1 }, (_, offset) =>
    getVerseKey({ book, chapter, verse: verseStart + offset })
  );

const listDayVerses = (days) => days.flatMap((day) => day.passages).flatMap(listPassageVerses);

const listReadVerses = (days) =>
  days
    .flatMap((day) => day.passages.filter((_, index) => day.readFlags[index]))
    .flatMap(listPassageVerses);

/** Generates custom plans whose segments start within the first `verseLimit` verses. */
function createScheduleArbitrary(verseLimit = allVerses.length) {
  const segment = fc.tuple(fc.nat(verseLimit - 1), fc.nat(400)).map(([start, length]) => ({
    fromRef: allVerses[start],
    toRef: allVerses[Math.min(start + length, allVerses.length - 1)],
  }));
  const segmentList = fc.array(segment, { minLength: 1, maxLength: maxPlanSegments, size: 'max' });
  const dayCount = fc.oneof(
    fc.integer({ min: 1, max: 40 }),
    fc.integer({ min: 1, max: maxPlanDays })
  );
  return fc.tuple(segmentList, dayCount).map(([segments, days]) => ({
    segments,
    days: Math.min(days, countVerses(expandSegments(segments))),
  }));
}

const readPattern = fc.array(fc.boolean(), { minLength: 1 });

function createPartlyReadPlan(schedule, pattern) {
  const { plan, days } = createTestPlan(schedule);
  const getReadFlags = (day) =>
    day.passages.map((_, index) => pattern[(day.index + index) % pattern.length]);
  return { plan, days: days.map((day) => ({ ...day, readFlags: getReadFlags(day) })) };
}

test.each(planTemplateIds)('the days of %s equal its segments, also after rescheduling', (id) => {
  const { plan, days } = createPartlyReadPlan(planTemplates[id], [true, true, true, true, false]);
  const expectedVerses = listSegmentVerses(plan.segments).join();

  expect(listDayVerses(days).join()).toBe(expectedVerses);
  expect(listDayVerses(rescheduleUnreadDays(days, today)).join()).toBe(expectedVerses);
});

test('the days of a custom plan equal its segments, also after rescheduling', () => {
  const property = fc.property(createScheduleArbitrary(), readPattern, (schedule, pattern) => {
    const { days } = createPartlyReadPlan(schedule, pattern);
    const expectedVerses = listSegmentVerses(schedule.segments).join();

    expect(listDayVerses(days).join()).toBe(expectedVerses);
    expect(listDayVerses(rescheduleUnreadDays(days, today)).join()).toBe(expectedVerses);
  });

  fc.assert(property, parameters);
});

test('no day of a custom plan is empty', () => {
  const property = fc.property(createScheduleArbitrary(), (schedule) => {
    const { days } = createTestPlan(schedule);

    expect(days.filter((day) => listDayVerses([day]).length > 0)).toHaveLength(schedule.days);
  });

  fc.assert(property, parameters);
});

test('rescheduling gives distinct dates, with the unfinished days in order from today', () => {
  const property = fc.property(createScheduleArbitrary(), readPattern, (schedule, pattern) => {
    const days = rescheduleUnreadDays(createPartlyReadPlan(schedule, pattern).days, today);

    const dates = [today, ...days.filter((day) => !isDayDone(day)).map((day) => day.scheduledDate)];
    expect(dates).toEqual([...dates].sort());
    expect(new Set(days.map((day) => day.scheduledDate)).size).toBe(schedule.days);
  });

  fc.assert(property, parameters);
});

test('after an edit, exactly the remaining verses that were read are read', () => {
  // The narrow range makes the two plans overlap.
  const schedule = createScheduleArbitrary(2000);
  const property = fc.property(schedule, schedule, readPattern, (before, after, pattern) => {
    const original = createPartlyReadPlan(before, pattern);
    const remainingVerses = new Set(listSegmentVerses(after.segments));
    const expectedVerses = new Set(
      listReadVerses(original.days).filter((key) => remainingVerses.has(key))
    );

    const readVerses = new Set(
      listReadVerses(rebuildPlanDays(original, { ...original.plan, ...after }))
    );

    expect(
      [...remainingVerses].filter((key) => readVerses.has(key) !== expectedVerses.has(key))
    ).toEqual([]);
  });

  fc.assert(property, parameters);
});
