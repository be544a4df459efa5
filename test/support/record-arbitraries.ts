import fc from 'fast-check';

import { highlightColors } from '@/data/annotations/annotation';
import { createBookSegment } from '@/data/plans/plan-passages';
import { applyReadFlags } from '@/data/plans/plan-progress';
import { buildPlanDays } from '@/data/plans/plan-schedule';
import { prayerStatuses } from '@/data/prayers/prayer-item';
import { hasOverlap, isSameRange } from '@/lib/scripture/range-rules';

import { sampleRecords } from './backup-fixtures';

// Ids, dates and verses come from small sets, so that two generated devices collide often.
const digit = fc.integer({ min: 1, max: 9 });
const id = digit.map((value) => `00000000-0000-4000-8000-00000000000${value}`);
const date = digit.map((value) => `2027-01-0${value}`);
const timestamp = date.map((value) => `${value}T08:00:00.000Z`);
const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(
    '',
    ' 安静\r\n',
    '"); DROP TABLE notes; --',
    '123',
    'null',
    '\\u0041',
    '\uFFFD',
    'a\0b'
  )
);
const range = fc
  .tuple(digit, fc.nat(5))
  .map(([verseStart, span]) => ({ book: 43, chapter: 3, verseStart, verseEnd: verseStart + span }));

const createRangeRecord = (fields) =>
  fc.tuple(range, fc.record({ id, ...fields })).map(([first, second]) => ({ ...first, ...second }));

const createList = (item, isCollision = () => false) =>
  fc.uniqueArray(item, {
    maxLength: 4,
    comparator: (first, second) => first.id === second.id || isCollision(first, second),
  });

const plan = fc
  .record({ id, name: text, startDate: date, days: digit, readDayCount: digit })
  .map(({ readDayCount, ...fields }) => {
    const record = { ...sampleRecords.plans[0], segments: [createBookSegment(32)], ...fields };
    const days = buildPlanDays(record).map((day) =>
      applyReadFlags(
        day,
        day.passages.map(() => day.index < readDayCount),
        record.updatedAt
      )
    );
    return { id: record.id, record, days };
  });

export const recordsArbitrary = fc
  .record({
    journal: createList(
      fc.record({
        id,
        day: digit,
        date,
        text,
        favourite: fc.boolean(),
        completedAt: fc.option(timestamp),
        updatedAt: timestamp,
      }),
      (first, second) => first.date === second.date
    ),
    highlights: createList(
      createRangeRecord({ color: fc.constantFrom(...highlightColors), updatedAt: timestamp }),
      hasOverlap
    ),
    favorites: createList(
      createRangeRecord({
        createdAt: timestamp,
        memory: fc.boolean(),
        memoryBox: fc.nat(5),
        nextReview: date,
      }),
      isSameRange
    ),
    notes: createList(createRangeRecord({ text, updatedAt: timestamp })),
    plans: createList(plan),
    prayers: createList(
      fc.record({
        id,
        title: text,
        detail: text,
        status: fc.constantFrom(...prayerStatuses),
        createdAt: timestamp,
        answeredAt: fc.option(timestamp),
      })
    ),
    history: createList(
      fc.record({ id, book: fc.constant(1), chapter: digit, openedAt: timestamp }),
      (first, second) => first.chapter === second.chapter
    ),
    settings: fc.record(
      {
        fontSize: fc.integer({ min: 14, max: 32 }),
        theme: fc.constantFrom('sepia', 'dark'),
        dailyReminderTime: fc.constantFrom('06:30', '21:00'),
        userStatus: fc.record({ value: fc.constantFrom('busy', 'steady'), setAt: timestamp }),
      },
      { requiredKeys: [] }
    ),
  })
  .map((records) => ({
    ...records,
    plans: records.plans.map(({ record }) => record),
    planDays: records.plans.flatMap(({ days }) => days),
  }));
