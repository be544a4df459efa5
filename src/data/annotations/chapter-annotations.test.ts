import {
  createFavorite,
  createHighlight,
  createNote,
  parseRange,
} from '../../../test/support/annotation-records';
import {
  getRangeColor,
  getRangeNotes,
  hasNoteMarker,
  isFavoriteRange,
} from './chapter-annotations';

test.each([
  ['John 3:2', 'yellow'],
  ['John 3:2-5', 'yellow'],
  ['John 3:5-6', 'mixed'],
  ['John 3:6-7', 'mixed'],
  ['John 3:7-9', null],
])('the colour of %s is %s', (reference, expectedColor) => {
  const highlights = [
    createHighlight('John 3:1-3', 'yellow'),
    createHighlight('John 3:4-5', 'yellow'),
    createHighlight('John 3:6', 'green'),
  ];

  expect(getRangeColor(highlights, parseRange(reference))).toBe(expectedColor);
});

test.each([
  ['Psalm 23:1-3', true],
  ['Psalm 23:2', false],
  ['Psalm 23:1-4', false],
  ['Psalm 24:1-3', false],
])('with Psalm 23:1-3 as a favourite, isFavoriteRange(%s) is %s', (reference, expectedResult) => {
  const favorites = [createFavorite('Psalm 23:1-3')];

  expect(isFavoriteRange(favorites, parseRange(reference))).toBe(expectedResult);
});

test('a range note is marked on its last verse only', () => {
  const notes = [createNote('Psalm 23:2-4', '安歇')];

  const markedVerses = [1, 2, 3, 4, 5].filter((verse) =>
    hasNoteMarker(notes, parseRange(`Psalm 23:${verse}`))
  );

  expect(markedVerses).toEqual([4]);
});

test('the notes on a verse include the range notes that cover it', () => {
  const notes = ['23:1-6', '23:4', '23:5'].map((verses) => createNote(`Psalm ${verses}`, verses));

  const verseNotes = getRangeNotes(notes, parseRange('Psalm 23:4'));

  expect(verseNotes.map(({ text }) => text)).toEqual(['23:1-6', '23:4']);
});
