import { removeTranslatorNotes, splitVerseText } from './verse-text';

describe('splitVerseText', () => {
  test('separates a note nested in bracketed scripture', () => {
    expect(splitVerseText('（甲（或譯：乙）丙。）')).toEqual([
      { kind: 'scripture', text: '（甲' },
      { kind: 'note', text: '（或譯：乙）' },
      { kind: 'scripture', text: '丙。）' },
    ]);
  });

  test.each(['（甲乙丙。）', '甲。（有古卷加：'])('treats %s as scripture', (text) => {
    expect(splitVerseText(text)).toEqual([{ kind: 'scripture', text }]);
  });
});

describe('removeTranslatorNotes', () => {
  test('removes every note and keeps other brackets', () => {
    expect(removeTranslatorNotes('甲（原文是乙）丙（丁）戊（或译：己）')).toBe('甲丙（丁）戊');
  });
});
