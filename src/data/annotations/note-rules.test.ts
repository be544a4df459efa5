import { selectUndoVersion } from './note-rules';

function selectUndoText(...texts) {
  const [initialNote, storedNote, editedNote] = texts.map((text) =>
    text === null ? null : { text }
  );
  return selectUndoVersion({ initialNote, storedNote, editedNote })?.text;
}

test('Undo restores unsaved text that is in the editor', () => {
  expect(selectUndoText('原文', '原文加', '原文加一句')).toBe('原文加一句');
});

test('after gradual erasing, Undo restores the initial text and not the last fragment', () => {
  expect(selectUndoText('是行过，不是停留', '是', '')).toBe('是行过，不是停留');
});

test('after erasing everything at once, Undo includes what the visit added', () => {
  expect(selectUndoText('原文', '原文加一句', ' \n')).toBe('原文加一句');
});

test('a new note that never had text has nothing to restore', () => {
  expect(selectUndoText(null, null, '')).toBeUndefined();
});
