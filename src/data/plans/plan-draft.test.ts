import { createSegment } from '../../../test/support/plans';
import { getNameError, resolvePace } from './plan-draft';
import { createBookSegment } from './plan-passages';

const wholeBible = [createBookSegment(1, 66)];

const createPace = (mode, text) => ({ mode, days: '', chaptersPerDay: '', [mode]: text });

test.each([
  ['days', '1', 1],
  ['days', '730', 730],
  ['days', '　９０ ', 90],
  ['chaptersPerDay', '3', 397],
  ['chaptersPerDay', '5000', 1],
])('%s of "%s" gives %i days', (mode, text, dayCount) => {
  expect(resolvePace(wholeBible, createPace(mode, text))).toEqual({ dayCount });
});

test.each(['', '0', '731', '-1', '1.5', '1e2', '三十'])('"%s" days is refused', (text) => {
  expect(resolvePace(wholeBible, createPace('days', text))).toEqual({
    paceError: { code: 'dayCountOutOfRange', limit: 730 },
  });
});

test.each(['', '0', '1.5'])('"%s" chapters a day is refused', (text) => {
  expect(resolvePace(wholeBible, createPace('chaptersPerDay', text))).toEqual({
    paceError: { code: 'paceNotInteger' },
  });
});

test('a pace that needs over 730 days reports the slowest valid pace', () => {
  expect(resolvePace(wholeBible, createPace('chaptersPerDay', '1'))).toEqual({
    paceError: { code: 'paceTooSlow', limit: 2 },
  });
});

test('more days than verses reports the verse count, with a merged verse as one', () => {
  const psalm8 = [createSegment([19, 8, 1], [19, 8, 9])];

  expect(resolvePace(psalm8, createPace('days', '8'))).toEqual({
    paceError: { code: 'moreDaysThanVerses', limit: 7 },
  });
});

test.each([
  ['only spaces', ' 　', 'nameMissing'],
  ['60 emoji', '🙏'.repeat(60), undefined],
  ['61 characters', '读'.repeat(61), 'nameTooLong'],
])('a name of %s is validated', (_description, name, expectedError) => {
  expect(getNameError(name)).toBe(expectedError);
});
