import { createDatabaseWithRecords, sampleRecords } from '../../../test/support/backup-fixtures';
import { openStandInDatabase } from '../../../test/support/stand-in-database';
import { escapeMarkdown, exportMarkdown } from './export-markdown';

const entry = { ...sampleRecords.journal[0], day: 8, date: '2027-01-08', text: '安静。' };

async function exportRecords(records) {
  const recordsDatabase = await createDatabaseWithRecords(records);
  const scriptureDatabase = openStandInDatabase();
  return exportMarkdown({
    recordsDatabase,
    scriptureDatabase,
    language: 'zh-Hans',
    script: 'simplified',
  });
}

test('a journal entry follows its date, title and passage', async () => {
  expect(await exportRecords({ journal: [entry] })).toMatch(
    /### 2027年1月8日 · 在可安歇的水边\n\n> 耶和华是我的牧者.*（诗篇 23:1–6）\n\n安静。\n$/
  );
});

test('a note follows its verses', async () => {
  const note = { ...sampleRecords.notes[0], verseEnd: 1, text: '不致缺乏。' };

  expect(await exportRecords({ notes: [note] })).toContain(
    '> 耶和华是我的牧者，我必不致缺乏。（诗篇 23:1）\n\n不致缺乏。'
  );
});

test('a journal entry without text is omitted', async () => {
  expect(await exportRecords({ journal: [{ ...entry, text: '' }] })).not.toContain('##');
});

test.each([
  ['# 标题', '\\# 标题'],
  ['<img src=x> [链接](url) *重点*', '\\<img src=x\\> \\[链接\\](url) \\*重点\\*'],
  ['1. 一\r\n- 二', '1\\. 一  \n\\- 二'],
  ['一\n\n    二', '一\n\n\u00A0\u00A0\u00A0\u00A0二'],
])('the text %j stays text in Markdown', (text, expectedMarkdown) => {
  expect(escapeMarkdown(text)).toBe(expectedMarkdown);
});
