import { updateSelection } from './selection';

const createRange = (verses) =>
  verses && { book: 19, chapter: 8, verseStart: verses[0], verseEnd: verses.at(-1) };

test.each([
  ['a first tap selects the verse', null, [3], [3]],
  ['a later verse extends the end', [3], [5], [3, 5]],
  ['an earlier verse extends the start', [3, 4], [1], [1, 4]],
  ['the first verse shrinks the start', [3, 5], [3], [4, 5]],
  ['the last verse shrinks the end', [3, 5], [5], [3, 4]],
  ['an inner verse becomes the end', [1, 5], [3], [1, 3]],
  ['the only selected verse clears the selection', [3], [3], null],
  ['a merged verse is added whole', [5], [6, 8], [5, 8]],
  ['a merged verse is removed whole', [6, 9], [6, 8], [9]],
  ['the only selected merged verse clears the selection', [6, 8], [6, 8], null],
])('%s', (_title, selectedVerses, tappedVerses, expectedVerses) => {
  const selection = updateSelection(createRange(selectedVerses), createRange(tappedVerses));

  expect(selection).toEqual(createRange(expectedVerses));
});
