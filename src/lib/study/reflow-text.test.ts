import { reflowText, splitTableRow } from './reflow-text';

test('wrapped Chinese lines are joined without a space', () => {
  const paragraphs = reflowText('  ●第一行没有\r\n          写完\r\n  。', '');

  expect(paragraphs).toEqual([{ kind: 'bullet', marker: '●', text: '第一行没有写完。', depth: 0 }]);
});

test('wrapped English lines are joined with the separator', () => {
  expect(reflowText('1a) to hold\n    dear', ' ')).toMatchObject([{ text: 'to hold dear' }]);
});

test('a blank line starts a paragraph', () => {
  expect(reflowText('甲\r\n\r\n乙', '')).toMatchObject([{ text: '甲' }, { text: '乙' }]);
});

test.each(['●', '◎', '○', '☆', '壹、', '贰、', '十一、', '（一）', '1.', '(1)', 'a.', '1a2)'])(
  '%s starts a paragraph',
  (marker) => {
    expect(reflowText(`甲\r\n${marker}乙`, '')).toMatchObject([
      { text: '甲' },
      { marker, text: '乙' },
    ]);
  }
);

test.each(['3.5公里', '(1)、(2)两种', 'A.D. 70', '16|'])('"%s" continues a paragraph', (line) => {
  expect(reflowText(`甲\r\n${line}`, '')).toMatchObject([{ text: `甲${line}` }]);
});

test('the depth counts enclosing paragraphs and not spaces', () => {
  const text = ['    一、甲', '          1.乙', '           (1)丙', '          2.丁'].join('\r\n');

  expect(reflowText(text, '').map(({ depth }) => depth)).toEqual([0, 1, 2, 1]);
});

test('a table retains its rows and loses its borders', () => {
  const text = ['┌─┬─┐', '│甲│乙│', '│  │丙│', '└─┴─┘'].join('\r\n');

  const rows = reflowText(text, '').map((paragraph) => splitTableRow(paragraph.text));

  expect(rows).toEqual([
    ['甲', '乙'],
    ['', '丙'],
  ]);
});
