import { formatSelectionText } from './selection-text';

const rows = [
  { verse: 1, verseEnd: 1, chinese: { text: '第一节（或译：首节），' }, english: 'First,' },
  { verse: 2, verseEnd: 2, chinese: { text: '第二节。' }, english: 'second.' },
  { verse: 3, verseEnd: 3, chinese: { text: '第三节。' }, english: null },
];
const range = { book: 43, chapter: 3, verseStart: 1, verseEnd: 2 };
const chineseText = '第一节，第二节。\n——约翰福音 3:1–2（和合本）';
const englishText = 'First, second.\n— John 3:1–2 (WEB)';

test.each([
  ['chinese', chineseText],
  ['english', englishText],
  ['verse', `${chineseText}\n\n${englishText}`],
  ['chapter', `${chineseText}\n\n${englishText}`],
])('%s mode gives the texts shown with their references', (mode, expectedText) => {
  expect(formatSelectionText({ range, rows, mode }, 'simplified')).toBe(expectedText);
});

test('the reference follows the script', () => {
  const text = formatSelectionText({ range, rows, mode: 'chinese' }, 'traditional');

  expect(text).toContain('約翰福音 3:1–2');
});

test('a verse without English text is given in Chinese', () => {
  const selection = { range: { ...range, verseStart: 3, verseEnd: 3 }, rows, mode: 'english' };

  expect(formatSelectionText(selection, 'simplified')).toBe('第三节。\n——约翰福音 3:3（和合本）');
});
