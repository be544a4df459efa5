import { selectUndoText } from './undo-text';

test.each([
  ['clearing at once', ['原文', '原文加一句', ' \n'], '原文加一句'],
  ['gradual erasure', ['', '不致缺乏', '不致缺', '不致', '不', ''], '不致缺乏'],
  ['typing over a selection of all text', ['Still waters', 'a', 'ab', 'a', ''], 'Still waters'],
  ['a shorter revision', ['是行过，不是停留', '是行过，', '是行过，不怕', ''], '是行过，不怕'],
  ['pinyin conversion', ['', 'zhuang zhong', '庄重', '庄', ''], '庄重'],
])('after %s, Undo restores the last complete text', (_edit, texts, expectedText) => {
  const undoText = texts.reduce((result, text, index) =>
    selectUndoText(result, texts[index - 1], text)
  );

  expect(undoText).toBe(expectedText);
});
