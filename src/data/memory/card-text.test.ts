import { getClauseInitials, splitCardLines } from './card-text';

test.each([
  ['耶和华是我的牧者，我必不致缺乏。', ['耶', '我']],
  ['神说：「要有光」，就有了光。', ['神', '要', '就']],
  ['就是仁爱、喜乐、和平', ['就', '喜', '和']],
])('the clauses of %s start with %j', (text, expectedInitials) => {
  expect(getClauseInitials(text)).toEqual(expectedInitials);
});

test('a line ends after its punctuation and closing marks', () => {
  const lines = splitCardLines('他说：「成了！」便低下头。', 14);

  expect(lines).toEqual(['他说：', '「成了！」', '便低下头。']);
});

test.each([
  ['a clause that exceeds the line length', '耶和华是我的牧者，我必不致缺乏。'],
  ['more than six clauses', '圣哉！'.repeat(7)],
])('text with %s is one paragraph', (_reason, text) => {
  expect(splitCardLines(text, 8)).toEqual([text]);
});
