import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createHighlight, parseRange } from '../../../test/support/annotation-records';
import { openRecordsDatabase } from '../../../test/support/records-database';
import { highlightColors, highlightSchema } from './annotation';
import { getOverlappingRows } from './annotation-queries';
import { clearHighlights, saveHighlight } from './highlight-queries';

let database;

beforeEach(async () => {
  database = await openRecordsDatabase();
});

function setColor(reference, color) {
  return color === null
    ? clearHighlights(database, parseRange(reference), randomUUID)
    : saveHighlight(database, createHighlight(reference, color), randomUUID);
}

function getHighlights() {
  return getOverlappingRows(database, 'highlights', parseRange('John 3'));
}

async function describeHighlights() {
  const highlights = await getHighlights();
  return highlights.map(({ color, verseStart, verseEnd }) => `${color} ${verseStart}-${verseEnd}`);
}

test.each([
  ['inside', 'John 3:4-6', ['yellow 1-3', 'green 4-6', 'yellow 7-10']],
  ['at the start of', 'John 3:1-2', ['green 1-2', 'yellow 3-10']],
  ['across the end of', 'John 3:9-12', ['yellow 1-8', 'green 9-12']],
  ['over all of', 'John 3:1-12', ['green 1-12']],
  ['beside', 'John 3:11', ['yellow 1-10', 'green 11-11']],
  ['in another chapter than', 'John 4:4-6', ['yellow 1-10']],
])('green %s a yellow highlight', async (_position, reference, expectedHighlights) => {
  await setColor('John 3:1-10', 'yellow');

  await setColor(reference, 'green');

  expect(await describeHighlights()).toEqual(expectedHighlights);
});

test('clearing the middle of a highlight retains both ends', async () => {
  await setColor('John 3:1-10', 'yellow');

  await setColor('John 3:4-6', null);

  expect(await describeHighlights()).toEqual(['yellow 1-3', 'yellow 7-10']);
});

test('the same colour inside a highlight does not split it', async () => {
  await setColor('John 3:1-10', 'yellow');

  await setColor('John 3:4-6', 'yellow');

  expect(await describeHighlights()).toEqual(['yellow 1-10']);
});

test('any sequence of operations agrees with a colour-per-verse model', async () => {
  const verseCount = 36;
  const verse = fc.integer({ min: 1, max: verseCount });
  const operation = fc.tuple(verse, verse, fc.constantFrom(null, ...highlightColors));

  const property = fc.asyncProperty(
    fc.array(operation, { maxLength: 30, size: 'max' }),
    async (operations) => {
      await database.run('DELETE FROM highlights');
      const expectedColors = Array.from({ length: verseCount }, () => []);

      for (const [first, second, color] of operations) {
        const [verseStart, verseEnd] = [Math.min(first, second), Math.max(first, second)];
        await setColor(`John 3:${verseStart}-${verseEnd}`, color);
        expectedColors.fill(color === null ? [] : [color], verseStart - 1, verseEnd);
      }

      const highlights = highlightSchema.array().parse(await getHighlights());
      const colors = expectedColors.map((_, index) =>
        highlights
          .filter(({ verseStart, verseEnd }) => verseStart <= index + 1 && index + 1 <= verseEnd)
          .map(({ color }) => color)
      );
      expect(colors).toEqual(expectedColors);
    }
  );

  await fc.assert(property, { seed: 119_105, numRuns: 150 });
});
