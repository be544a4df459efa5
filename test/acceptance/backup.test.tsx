import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { joinPlansWithDays } from '@/data/backup/backup';
import { getAllRecords } from '@/data/backup/backup-queries';

import {
  createBackupText,
  createDatabaseWithRecords,
  importRecords,
  mergeBackup,
  sampleRecords,
} from '../support/backup-fixtures';
import { chooseBackupFile, openBackupScreen } from '../support/backup-screen';
import { advanceTime, pressControl, relaunchApp } from '../support/render-app';

const {
  notes: [note],
  journal: [entry],
  highlights: [highlight],
  favorites: [favorite],
  plans,
  planDays,
} = sampleRecords;
const copyRecord = (record, changes) => ({ ...record, id: randomUUID(), ...changes });

test('acceptance check 11: keeping both versions of an edited note gives two notes', async () => {
  const services = await openBackupScreen(sampleRecords);
  await pressControl('导出备份');
  const [exportedFile] = services.sharing.shareTextFile.mock.lastCall;
  await relaunchApp(services, `/note/${note.id}`);
  fireEvent.changeText(screen.getByDisplayValue(note.text), '改过的笔记');
  await advanceTime(2000);
  await relaunchApp(services, '/backup');

  await chooseBackupFile(services, exportedFile.text);
  expect(screen.getByText('1 处冲突')).toBeVisible();
  await pressControl('两份都留', 'radio');
  await pressControl('确认导入');

  const { notes } = await getAllRecords(services.recordsDatabase);
  expect(notes.map(({ text }) => text)).toEqual(['改过的笔记', note.text]);
});

test('acceptance check 12: a version 99 file is refused and nothing changes', async () => {
  const services = await openBackupScreen({ notes: [note] });
  const expectedRecords = await getAllRecords(services.recordsDatabase);

  await chooseBackupFile(services, createBackupText(sampleRecords, { version: 99 }));

  expect(screen.getByText(/来自较新的版本（格式 99）/)).toBeVisible();
  expect(await getAllRecords(services.recordsDatabase)).toEqual(expectedRecords);
});

describe('merge rules', () => {
  test('a record that exists only on the device stays', async () => {
    const { records } = await mergeBackup(sampleRecords, {}, 'takeBackup');

    expect(records).toEqual(sampleRecords);
  });

  test('key order makes no conflict', async () => {
    const reorderedNote = Object.fromEntries(Object.entries(note).reverse());

    const { preview } = await mergeBackup({ notes: [note] }, { notes: [reorderedNote] });

    expect(preview.notes.identicalCount).toBe(1);
  });

  test('lastOpenedAt makes no conflict', async () => {
    const settings = { lastOpenedAt: '2027-01-08T00:00:00.000Z' };

    const { conflicts } = await mergeBackup({ settings }, sampleRecords);

    expect(conflicts).toEqual([]);
  });

  test('by default, only the settings that the user never changed take the backup’s', async () => {
    const { records } = await mergeBackup(
      { settings: { theme: 'dark' } },
      { settings: { theme: 'sepia', fontSize: 24 } }
    );

    expect(records.settings).toEqual({ theme: 'dark', fontSize: 24 });
  });

  test('keeping both versions of a plan gives two whole plans', async () => {
    const localDays = [planDays[0], { ...planDays[1], readFlags: [false, false] }];

    const { records } = await mergeBackup(
      { plans, planDays: localDays },
      { plans, planDays },
      'keepBoth'
    );

    const readFlags = joinPlansWithDays(records).map(({ days }) =>
      days.flatMap((day) => day.readFlags)
    );
    expect(readFlags).toEqual([
      [true, true, false, false],
      [true, true, true, false],
    ]);
  });

  test.each([
    ['keepMine', '本机的领受'],
    ['takeBackup', entry.text],
    ['keepBoth', `本机的领受\n\n${entry.text}`],
  ])(
    'journal entries for one date with different ids resolve by %s',
    async (resolution, expectedText) => {
      const localEntry = copyRecord(entry, { text: '本机的领受' });

      const { records } = await mergeBackup(
        { journal: [localEntry] },
        { journal: [entry] },
        resolution
      );

      expect(records.journal).toMatchObject([{ text: expectedText }]);
    }
  );

  test.each([
    ['keepMine', ['yellow 1-10']],
    ['takeBackup', ['green 3-5', 'yellow 1-2', 'yellow 6-10']],
  ])('an overlap in another colour resolves by %s', async (resolution, expectedHighlights) => {
    const localHighlight = copyRecord(highlight, { verseStart: 1, verseEnd: 10, color: 'yellow' });

    const { records } = await mergeBackup(
      { highlights: [localHighlight] },
      { highlights: [highlight] },
      resolution
    );

    const highlights = records.highlights.map(
      ({ color, verseStart, verseEnd }) => `${color} ${verseStart}-${verseEnd}`
    );
    expect(highlights).toEqual(expectedHighlights);
  });

  test('a favourite for the same range is not duplicated', async () => {
    const { records } = await mergeBackup(
      { favorites: [favorite] },
      { favorites: [copyRecord(favorite)] }
    );

    expect(records.favorites).toEqual([favorite]);
  });

  test('history is trimmed to the newest 200 chapters', async () => {
    const createHistory = (book, length, openedAt) =>
      Array.from({ length }, (_, index) => ({
        id: randomUUID(),
        book,
        chapter: index + 1,
        openedAt,
      }));
    const newerItems = createHistory(23, 66, '2027-01-02T00:00:00.000Z');
    const olderItems = createHistory(19, 150, '2027-01-01T00:00:00.000Z');

    const { records } = await mergeBackup({ history: olderItems }, { history: newerItems });

    expect(records.history).toEqual([...newerItems, ...olderItems.slice(0, 134)]);
  });

  test('keep both is not offered for a setting or a verse’s colour', async () => {
    const services = await openBackupScreen({
      highlights: [{ ...highlight, color: 'pink' }],
      settings: { dailyReminderTime: '21:00' },
    });

    await chooseBackupFile(services, createBackupText());

    expect(screen.getByText('2 处冲突')).toBeVisible();
    expect(screen.queryByText('两份都留')).toBeNull();
  });

  test('after keep both, the same file is identical', async () => {
    const database = await createDatabaseWithRecords({
      notes: [{ ...note, text: '改过的笔记' }],
      journal: [{ ...entry, text: '改过的领受' }],
      plans: [{ ...plans[0], name: '改过的计划' }],
      planDays,
    });
    await importRecords(database, sampleRecords, 'keepBoth');

    const { preview } = await importRecords(database, sampleRecords);

    const identical = { newCount: 0, identicalCount: 1, conflicts: [] };
    expect(preview).toMatchObject({ notes: identical, journal: identical, plans: identical });
  });
});
