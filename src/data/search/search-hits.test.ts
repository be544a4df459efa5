import fc from 'fast-check';

import { createTextNormalizer } from './normalization';
import { splitHits } from './search-hits';

const normalizeText = createTextNormalizer([
  ['愛', '爱'],
  ['麼', '么'],
]);

function markHits(text: string, keywords: string[]) {
  const segments = splitHits(text, keywords, normalizeText);
  return segments.map((segment) => (segment.isHit ? `[${segment.text}]` : segment.text)).join('');
}

describe('splitHits', () => {
  test.each([
    ['every occurrence', '甲乙丙甲乙', ['甲乙'], '[甲乙]丙[甲乙]'],
    ['the displayed spelling', '愛甚麼呢', ['爱什么'], '[愛甚麼]呢'],
    ['overlapping keywords as one hit', '甲乙丙丁', ['甲乙', '乙丙'], '[甲乙丙]丁'],
    ['a hit across punctuation', '甲：「乙丙', ['甲乙'], '[甲：「乙]丙'],
    ['only the exact hit where there is one', '甲，乙甲乙', ['甲乙'], '甲，乙[甲乙]'],
  ])('marks %s', (_, text, keywords, expected) => {
    expect(markHits(text, keywords)).toBe(expected);
  });

  test('treats any keyword as literal text', () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1 }), (keyword) => {
        expect(markHits(`甲${keyword}乙`, [normalizeText(keyword)])).toBe(`甲[${keyword}]乙`);
      })
    );
  });
});
