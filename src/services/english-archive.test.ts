import { createHash } from 'node:crypto';

import { createEnglishArchive } from '../../test/support/english-archive';
import { parseEnglishArchive } from './english-archive';

function parseBatches(text, minimumCounts = {}) {
  const counts = { bookCount: 1, chapterCount: 1, verseCount: 1, ...minimumCounts };
  return [...parseEnglishArchive(createEnglishArchive(text), counts)];
}

function parseTexts(text) {
  return parseBatches(text).flatMap((verses) => verses.map((verse) => verse.text));
}

test.each([
  ['GEN', 1],
  ['SOL', 22],
  ['JOH', 43],
  ['PHI', 50],
  ['JUD', 65],
  ['REV', 66],
])('the code %s is book %i', (code, book) => {
  expect(parseBatches(`${code} 1:2 Text.\n`)).toEqual([
    [{ book, chapter: 1, verse: 2, text: 'Text.' }],
  ]);
});

test('a verse without text is skipped', () => {
  expect(parseTexts('ACT 8:36 Before.\nACT 8:37 \nACT 8:38 After.\n')).toEqual([
    'Before.',
    'After.',
  ]);
});

test('a byte order mark, CRLF and a missing final newline are tolerated', () => {
  expect(parseTexts('\uFEFFGEN 1:1 One.\r\nGEN 1:2 Two.')).toEqual(['One.', 'Two.']);
});

test('lines and multibyte characters survive the boundaries between batches', () => {
  // The digests keep the text from compressing into a single batch.
  const expectedTexts = Array.from({ length: 3000 }, (_, index) => {
    const digest = createHash('sha256').update(String(index)).digest('hex');
    return `“${digest.replaceAll('', '—')}”`;
  });

  const batches = parseBatches(expectedTexts.map((text) => `GEN 1:1 ${text}\n`).join(''));

  expect(batches.length).toBeGreaterThan(4);
  expect(batches.flat().map(({ text }) => text)).toEqual(expectedTexts);
});

test.each(['TOB 1:1 An unknown book.', 'A line without a reference'])(
  '"%s" is rejected',
  (line) => {
    expect(() => parseBatches(`GEN 1:1 One.\n${line}\n`)).toThrow(`received "${line}"`);
  }
);

test.each([
  [{ bookCount: 2 }, 'bookCount must be at least 2, received 1'],
  [{ chapterCount: 3 }, 'chapterCount must be at least 3, received 2'],
  [{ verseCount: 4 }, 'verseCount must be at least 4, received 3'],
])('a text below %j is rejected', (minimumCounts, expectedMessage) => {
  const text = 'GEN 1:1 One.\nGEN 1:2 Two.\nGEN 2:1 Three.\n';

  expect(() => parseBatches(text, minimumCounts)).toThrow(expectedMessage);
});
