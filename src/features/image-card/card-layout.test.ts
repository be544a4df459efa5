import fc from 'fast-check';

import { fontSizes, layOutCard, textArea } from './card-layout';
import { hangFinalPunctuation } from './line-breaking';

function layOutChinese(text, fontSize = fontSizes.default) {
  return layOutCard([{ language: 'chinese', text }], fontSize)?.blocks[0];
}

const clauseArbitrary = fc
  .tuple(
    fc.constantFrom('', '「'),
    fc.integer({ min: 1, max: 22 }),
    fc.constantFrom('，', '。」', '、', '……')
  )
  .map(([opening, length, closing]) => opening + '字'.repeat(length) + closing);
const textArbitrary = fc
  .array(clauseArbitrary, { minLength: 1, maxLength: 12 })
  .map((clauses) => clauses.join(''));

function assertForAnyText(assertLayout) {
  fc.assert(
    fc.property(textArbitrary, (text) => assertLayout(layOutChinese(text, fontSizes.max), text)),
    { seed: 1 }
  );
}

describe('layOutCard', () => {
  test('breaks short Chinese text at its punctuation', () => {
    const { lines } = layOutChinese('他使我躺卧在青草地上，领我在可安歇的水边。');

    expect(lines).toEqual(['他使我躺卧在青草地上，', '领我在可安歇的水边。']);
  });

  test('uses the requested font size when the text fits', () => {
    expect(layOutChinese('起初，神创造天地。', 80).fontSize).toBe(80);
  });

  test('shrinks long text', () => {
    expect(layOutChinese('字'.repeat(200)).fontSize).toBeLessThan(fontSizes.default);
  });

  test('returns null when the text would be illegible', () => {
    expect(layOutCard([{ language: 'chinese', text: '字'.repeat(500) }], fontSizes.max)).toBeNull();
  });

  test('breaks English text between words', () => {
    const text = 'word '.repeat(30).trim();

    const { lines } = layOutCard([{ language: 'english', text }], fontSizes.default).blocks[0];

    expect(lines.length).toBeGreaterThan(1);
    expect(lines.join(' ')).toBe(text);
  });

  test('places the whole text inside the text area', () => {
    assertForAnyText(({ lines, fontSize, lineHeight }, text) => {
      expect(lines.join('')).toBe(text);
      expect(lines.length * lineHeight).toBeLessThanOrEqual(textArea.height);
      expect(lines.filter((line) => line.length * fontSize > textArea.width)).toEqual([]);
    });
  });

  test('starts no line with closing punctuation, and ends none with an opening mark', () => {
    assertForAnyText(({ lines }) => {
      expect(lines.filter((line) => /^[，。」、…]|「$/.test(line))).toEqual([]);
    });
  });
});

describe('hangFinalPunctuation', () => {
  test('indents a line that ends with full-width punctuation', () => {
    expect(hangFinalPunctuation('甲乙，')).toBe('\u3000甲乙，');
  });

  test.each(['甲乙', '「甲乙，', 'One, two.'])('does not indent %s', (line) => {
    expect(hangFinalPunctuation(line)).toBe(line);
  });
});
