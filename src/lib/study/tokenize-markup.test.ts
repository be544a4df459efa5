import { formatRange } from '@/lib/scripture/format-reference';

import { tokenizeMarkup } from './tokenize-markup';

const john = 43;

function listReferences(text, defaultBook) {
  return tokenizeMarkup(text, defaultBook)
    .filter(({ kind }) => kind === 'reference')
    .map(({ range }) => formatRange(range, 'english'));
}

test.each([
  ['#約 19:39|', ['John 19:39']],
  ['#3:1-21|', ['John 3:1–21']],
  ['#21|', ['John 21:1–25']],
  ['#約13:1,34; 約一3:18|', ['John 13:1', 'John 13:34', '1 John 3:18']],
  ['#诗 23:1，3-4；117|', ['Psalm 23:1', 'Psalm 23:3–4', 'Psalm 117:1–2']],
  ['#传 5:8-6:12|', ['Ecclesiastes 5:8']],
  ['#诗 23-24|', ['Psalm 23:1–6']],
  ['#犹 24|', ['Jude 1:24']],
  ['#马加比一书 4:36; 5:1|', []],
  ['#99:1|', []],
  ['#3:1 缺少结尾，另见#4:1|', ['John 4:1']],
])('%s links to %j', (text, expectedReferences) => {
  expect(listReferences(text, john)).toEqual(expectedReferences);
});

test('a reference without a book is not linked if there is no default book', () => {
  expect(listReferences('#3:16|', null)).toEqual([]);
});

test('only the delimiters are removed from the text', () => {
  const tokens = tokenizeMarkup('见#約13:1,34; 禧年书 2:1|及<b>其他</b>', john);

  expect(tokens.map(({ text }) => text).join('')).toBe('见約13:1,34; 禧年书 2:1及<b>其他</b>');
});

test.each([
  ['SNG05368', 'G', '5368'],
  ['SNH031', 'H', '31'],
  ['<WH01247>', 'H', '1247'],
])('%s links to %s%s', (tag, prefix, key) => {
  expect(tokenizeMarkup(tag, john)).toEqual([
    { kind: 'strongs', text: prefix + key, strongsNumber: { prefix, key } },
  ]);
});
