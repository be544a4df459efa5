import { breakClauses, createHint } from './card-text';

test.each([
  ['耶和华是我的牧者，我必不致缺乏。', '耶＿＿＿＿＿＿＿，我＿＿＿＿＿。'],
  ['神说：「要有光」，就有了光。', '神＿：「要＿＿」，就＿＿＿。'],
  ['就是仁爱、喜乐、和平', '就＿＿＿、喜＿、和＿'],
])('the hint of %s shows the first character of each clause', (text, expectedHint) => {
  expect(createHint(text)).toBe(expectedHint);
});

test('a line ends after its punctuation and closing marks', () => {
  const lines = breakClauses('他说：「成了！」便低下头。').split('\n');

  expect(lines).toEqual(['他说：', '「成了！」', '便低下头。']);
});
