import { buildCharacterMap, cleanSourceRows } from './clean-text';

function createRow(text: string, reference = {}) {
  return { book: 1, chapter: 1, verse: 1, simplified: text, traditional: text, ...reference };
}

describe('cleanSourceRows', () => {
  test.each([
    ['甲 乙\u3000神', '甲乙神'],
    ['甲&lt;WAHb&gt;乙］﹞', '甲乙'],
    ['甲・乙．丙•丁‧戊', '甲·乙·丙·丁·戊'],
    ['甲...乙....', '甲……乙……'],
    ['甚么彷佛大麻疯', '什么仿佛大麻风'],
    ['锻链锁链銹', '锻炼锁链锈'],
    ['硷地了望楼', '碱地瞭望楼'],
    ['甲你―们', '甲―你们'],
    ['按着名', '按着名'],
    ['（甲）乙', '（甲）乙'],
  ])('turns %s into %s', (text, expected) => {
    expect(cleanSourceRows([createRow(text)])).toMatchObject([{ simplified: { text: expected } }]);
  });

  test('restores 著 in a listed verse', () => {
    const verses = cleanSourceRows([createRow('最着名', { book: 30, chapter: 6 })]);

    expect(verses).toMatchObject([{ simplified: { text: '最著名' } }]);
  });

  test('extends a verse over the placeholder rows that follow it', () => {
    const rows = ['甲', 'a', '并入上节', '乙'].map((text, index) =>
      createRow(text, { verse: index + 1 })
    );

    expect(cleanSourceRows(rows)).toMatchObject([
      { verse: 1, verseEnd: 3 },
      { verse: 4, verseEnd: 4 },
    ]);
  });

  test.each([
    ['（甲。）乙（细拉）', { title: '甲', text: '乙（细拉）' }],
    ['（甲）。乙', { title: '甲', text: '乙' }],
    ['（甲（丙）丁。）乙', { title: '甲（丙）丁', text: '乙' }],
  ])('separates the psalm title of %s', (text, expected) => {
    expect(cleanSourceRows([createRow(text, { book: 19 })])).toMatchObject([
      { simplified: expected },
    ]);
  });
});

describe('buildCharacterMap', () => {
  test('pairs the characters that differ between the sources', () => {
    const row = { ...createRow('爱甚么'), traditional: '愛 甚麼' };

    expect(Object.fromEntries(buildCharacterMap([row]))).toEqual({ 愛: '爱', 麼: '么' });
  });
});
