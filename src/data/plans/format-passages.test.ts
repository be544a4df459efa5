import { createSegment } from '../../../test/support/plans';
import { formatPassages } from './format-passages';
import { expandSegments } from './plan-passages';

test.each([
  ['zh-Hans', 'simplified', '创世记 49–50；出埃及记 1:1–7'],
  ['zh-Hant', 'traditional', '創世記 49–50；出埃及記 1:1–7'],
  ['en', 'simplified', '创世记 Genesis 49–50; 出埃及记 Exodus 1:1–7'],
])('each book is named once in %s', (language, script, expectedText) => {
  const passages = expandSegments([createSegment([1, 49, 1], [2, 1, 7])]);

  expect(formatPassages(passages, language, script)).toBe(expectedText);
});

test('chapters that are not consecutive are listed separately', () => {
  const passages = expandSegments([
    createSegment([19, 1, 1], [19, 1, 6]),
    createSegment([19, 23, 1], [19, 23, 6]),
  ]);

  expect(formatPassages(passages, 'zh-Hans', 'simplified')).toBe('诗篇 1；诗篇 23');
});
