import versionOneBackup from '../../../test/cases/backup-v1.json';
import { createBackupText, sampleRecords } from '../../../test/support/backup-fixtures';
import { parseBackup, readBackupFile } from './parse-backup';

const {
  notes: [note],
  journal: [entry],
  highlights: [highlight],
  plans,
  planDays,
} = sampleRecords;
const cleanText = createBackupText();

function getProblem(text) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    return error.problem;
  }
}

test('a version 1 file is read whole', () => {
  expect(parseBackup(JSON.stringify(versionOneBackup))).toMatchObject(versionOneBackup);
});

test.each([
  ['a byte order mark', `\uFEFF${cleanText}`],
  ['CRLF and tabs', JSON.stringify(JSON.parse(cleanText), null, '\t').replaceAll('\n', '\r\n')],
  [
    'unknown fields',
    createBackupText({ ...sampleRecords, tags: [], notes: [{ ...note, tag: 1 }] }, { app: 1 }),
  ],
])('a file with %s gives the same records', (_variant, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(cleanText));
});

test.each([
  ['an empty file', '', 'wrongFormat'],
  ['prose', '# 领受', 'wrongFormat'],
  ['another format', createBackupText({}, { format: 'other' }), 'wrongFormat'],
  ['a higher version', createBackupText({ notes: 'changed' }, { version: 2 }), 'newerVersion'],
  ['truncated JSON', cleanText.slice(0, 400), 'damaged'],
  ['JSON truncated inside a character', '{"text":"今\uFFFD', 'damaged'],
  ['a binary file', '\uFFFDPNG\r\n\0\0', 'notText'],
  ['text in another encoding', cleanText.replace('安静', '\uFFFD\uFFFD'), 'notText'],
])('%s is refused', (_variant, text, expectedKind) => {
  expect(getProblem(text)).toMatchObject({ kind: expectedKind });
});

test.each([
  ['duplicate', 'notes[1]', { notes: [note, note] }],
  ['duplicate', 'journal[1]', { journal: [entry, { ...entry, id: note.id }] }],
  [
    'duplicate',
    'highlights[1]',
    { highlights: [highlight, { ...highlight, id: note.id, verseStart: 5 }] },
  ],
  ['invalidReference', 'notes[0].verseEnd', { notes: [{ ...note, verseEnd: 7 }] }],
  ['invalidReference', 'notes[0].chapter', { notes: [{ ...note, book: 67 }] }],
  ['invalidDate', 'journal[0].date', { journal: [{ ...entry, date: '2027-02-29' }] }],
  ['invalidDate', 'settings.dailyReminderTime', { settings: { dailyReminderTime: '25:00' } }],
  ['invalidValue', 'highlights[0].color', { highlights: [{ ...highlight, color: 'red' }] }],
  ['invalidValue', 'planDays[0].planId', { planDays }],
  ['invalidValue', 'plans[0].days', { plans, planDays: planDays.slice(1) }],
])('the problem %s is reported at %s', (kind, path, records) => {
  expect(getProblem(createBackupText(records))).toEqual({ kind, path: `records.${path}` });
});

test('a file over 100 MB is refused without being read', async () => {
  const file = { name: 'large.json', byteCount: 100_000_001, readText: jest.fn() };

  await expect(readBackupFile(file)).rejects.toMatchObject({ problem: { kind: 'tooLarge' } });

  expect(file.readText).not.toHaveBeenCalled();
});

test('a file that the platform cannot decode is refused', async () => {
  const file = {
    name: 'photo.jpg',
    byteCount: 10,
    readText: () => Promise.reject(new Error('invalid UTF-8')),
  };

  await expect(readBackupFile(file)).rejects.toMatchObject({ problem: { kind: 'notText' } });
});
