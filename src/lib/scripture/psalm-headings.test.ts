import { removePsalmHeadings } from './psalm-headings';

test.each([
  [23, 1, 'A Psalm by David. One. Two.'],
  [69, 1, 'For the Chief Musician. To the tune of “Lilies.” By David. One. Two.'],
  [54, 1, 'A contemplation by David, when they said, “Is he here?” One. Two.'],
  [119, 1, 'ALEPH One. Two.'],
  [119, 160, 'One. Two. SIN AND SHIN'],
])('the heading in Psalm %i:%i is removed', (chapter, verse, text) => {
  expect(removePsalmHeadings(text, { book: 19, chapter, verse })).toBe('One. Two.');
});

test.each([
  [{ book: 19, chapter: 137, verse: 1 }, 'By the rivers of Babylon. Two.'],
  [{ book: 19, chapter: 119, verse: 12 }, 'Blessed are you, LORD.'],
  [{ book: 35, chapter: 3, verse: 1 }, 'A prayer of Habakkuk. Two.'],
])('the text of %j is unchanged', (reference, text) => {
  expect(removePsalmHeadings(text, reference)).toBe(text);
});
