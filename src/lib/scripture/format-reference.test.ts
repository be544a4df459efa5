import { formatChapter, formatRange, formatVerse } from './format-reference';

describe('reference formatting', () => {
  test('joins the verses of a range with an en dash', () => {
    const range = { book: 46, chapter: 13, verseStart: 4, verseEnd: 7 };

    expect(formatRange(range, 'traditional')).toBe('哥林多前書 13:4–7');
  });

  test('abbreviates the book in the short form', () => {
    expect(formatVerse({ book: 45, chapter: 8, verse: 28 }, 'simplified', 'short')).toBe('罗 8:28');
  });

  test('names one psalm in the singular in English', () => {
    expect(formatChapter({ book: 19, chapter: 23 }, 'english')).toBe('Psalm 23');
  });
});
