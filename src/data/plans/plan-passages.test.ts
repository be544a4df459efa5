import { createSegment } from '../../../test/support/plans';
import { formatPassages } from './format-passages';
import { createBookSegment, expandSegments, splitIntoDays } from './plan-passages';
import { planTemplates } from './plan-templates';

const describeDays = (segments, dayCount) =>
  splitIntoDays(expandSegments(segments), dayCount).map((passages) =>
    formatPassages(passages, 'zh-Hans', 'simplified')
  );

test('earlier days take the remaining chapters', () => {
  const { segments, days } = planTemplates.newTestament90;

  const chapterCounts = splitIntoDays(expandSegments(segments), days).map(({ length }) => length);

  expect(chapterCounts).toEqual([...Array(80).fill(3), ...Array(10).fill(2)]);
});

test('segments keep their order', () => {
  const segments = [createBookSegment(65), createBookSegment(31)];

  expect(describeDays(segments, 2)).toEqual(['犹大书 1', '俄巴底亚书 1']);
});

test('a segment starts and ends at its verses', () => {
  const segments = [createSegment([1, 50, 20], [2, 2, 10])];

  expect(describeDays(segments, 3)).toEqual(['创世记 50:20–26', '出埃及记 1', '出埃及记 2:1–10']);
});

test('Psalm 119 over 22 days is 8 verses a day', () => {
  const expectedDays = Array.from(
    { length: 22 },
    (_, index) => `诗篇 119:${index * 8 + 1}–${index * 8 + 8}`
  );

  expect(describeDays([createSegment([19, 119, 1], [19, 119, 176])], 22)).toEqual(expectedDays);
});

test('a day that is split by verse can cross a chapter boundary', () => {
  const segments = [createSegment([19, 1, 1], [19, 2, 12])];

  expect(describeDays(segments, 4)).toEqual([
    '诗篇 1:1–5',
    '诗篇 1:6–2:4',
    '诗篇 2:5–8',
    '诗篇 2:9–12',
  ]);
});

test('a merged verse is one day', () => {
  const segments = [createSegment([19, 8, 5], [19, 8, 9])];

  expect(describeDays(segments, 3)).toEqual(['诗篇 8:5', '诗篇 8:6–8', '诗篇 8:9']);
});

test('more days than verses is an error', () => {
  const segments = [createSegment([19, 8, 5], [19, 8, 9])];

  expect(() => describeDays(segments, 4)).toThrow('dayCount must not exceed 3 verses, received 4');
});

test('a reversed segment is an error', () => {
  const segments = [createSegment([2, 1, 1], [1, 1, 1])];

  expect(() => expandSegments(segments)).toThrow('fromRef must not follow toRef');
});
