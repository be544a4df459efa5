import { createDatabaseWithRecords, sampleRecords } from '../../../test/support/backup-fixtures';
import { exportBackup } from './export-backup';

const exportedAt = '2027-01-08T00:00:00.000Z';

test('export includes the reading settings and status but no installation state', async () => {
  const userStatus = { value: 'busy', setAt: exportedAt };
  const database = await createDatabaseWithRecords({
    settings: {
      fontSize: 24,
      userStatus,
      hasCompletedOnboarding: true,
      lastExportedAt: exportedAt,
    },
  });

  const { records } = JSON.parse(await exportBackup(database, exportedAt));

  expect(records.settings).toEqual({
    fontSize: 24,
    userStatus,
    dailyReminderTime: null,
    lastOpenedAt: null,
  });
});

test('records that import would refuse are not exported', async () => {
  const database = await createDatabaseWithRecords({
    notes: [{ ...sampleRecords.notes[0], verseEnd: 99 }],
  });

  await expect(exportBackup(database, exportedAt)).rejects.toMatchObject({
    problem: { kind: 'invalidReference' },
  });
});
