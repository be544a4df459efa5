import cases from '../../../test/cases/references.json';
import { books } from './books';
import { formatRange } from './format-reference';
import { isValidReference, parseReference } from './parse-reference';

function parseToNumbers(input: string) {
  const reference = parseReference(input);
  return isValidReference(reference) ? Object.values(reference).slice(1) : null;
}

describe('parseReference', () => {
  test.each(cases)('parses "$input" as $expected', ({ input, expected }) => {
    expect(parseToNumbers(input)).toEqual(expected);
  });

  test.each([
    ['约三章十六节', [43, 3, 16, 16]],
    ['约三16', [43, 3, 16, 16]],
    ['约三4', [64, 1, 4, 4]],
    ['约二十', [43, 20]],
    ['诗一一九105', [19, 119, 105, 105]],
    ['诗篇一百零三篇', [19, 103]],
    ['诗廿三', [19, 23]],
    ['犹1', [65, 1]],
    ['犹20-21', [65, 1, 20, 21]],
    ['（罗马书8章28至30节）', [45, 8, 28, 30]],
    ['约3:', [43, 3]],
    ['约3:16-', [43, 3, 16, 16]],
    ['Phil. 4:13', [50, 4, 13, 13]],
    ['Jude 3', [65, 1, 3, 3]],
  ])('parses the variant "%s" as %j', (input, expected) => {
    expect(parseToNumbers(input)).toEqual(expected);
  });

  test.each([
    ['约22:1', { kind: 'chapterOutOfRange', book: 43, chapterCount: 21 }],
    ['约0', { kind: 'chapterOutOfRange', book: 43, chapterCount: 21 }],
    ['约3:37', { kind: 'verseOutOfRange', book: 43, chapter: 3, verseCount: 36 }],
    ['约3:18-16', { kind: 'reversedRange' }],
    ['约旦河', { kind: 'unrecognized' }],
  ])('reports why "%s" is invalid', (input, expected) => {
    expect(parseReference(input)).toEqual(expected);
  });

  describe.each(['simplified', 'traditional', 'english'] as const)('with %s names', (style) => {
    test.each(['long', 'short'] as const)('parses the %s form of every book', (length) => {
      const ranges = books.map(({ number }) => ({
        book: number,
        chapter: 1,
        verseStart: 2,
        verseEnd: 3,
      }));

      const references = ranges.map((range) => parseReference(formatRange(range, style, length)));

      expect(references).toEqual(ranges.map((range) => ({ kind: 'range', ...range })));
    });
  });
});
