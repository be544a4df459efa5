import { mergeBackup, sampleRecords } from '../../../../test/support/backup-fixtures';

const {
  journal: [entry],
  highlights: [highlight],
  favorites: [favorite],
} = sampleRecords;

describe('journal', () => {
  test.each([
    ['keepMine', { local: false, backup: true }],
    ['takeBackup', { local: true, backup: false }],
  ])('%s retains the favourite mark of the other side', async (resolution, marks) => {
    const { records } = await mergeBackup(
      { journal: [{ ...entry, text: '本机的领受', favourite: marks.local }] },
      { journal: [{ ...entry, favourite: marks.backup }] },
      resolution
    );

    expect(records.journal).toMatchObject([{ favourite: true }]);
  });

  test('a second exchange of backups between two devices repeats no text', async () => {
    const phone = { journal: [{ ...entry, text: '早晨的领受' }] };
    const tablet = { journal: [{ ...entry, text: '晚上的领受' }] };
    const mergedPhone = await mergeBackup(phone, tablet);
    const mergedTablet = await mergeBackup(tablet, phone);

    const { records } = await mergeBackup(mergedPhone.records, mergedTablet.records);

    expect(records.journal).toMatchObject([{ text: '早晨的领受\n\n晚上的领受' }]);
  });

  test('an added paragraph is imported although its words occur earlier', async () => {
    const text = '求主赐平安，阿们。\n\n平安';

    const { records } = await mergeBackup(
      { journal: [{ ...entry, text: '求主赐平安，阿们。' }] },
      { journal: [{ ...entry, text }] }
    );

    expect(records.journal).toMatchObject([{ text }]);
  });

  test('an entry without text takes the backup’s text without a conflict', async () => {
    const result = await mergeBackup({ journal: [{ ...entry, text: ' ' }] }, { journal: [entry] });

    expect(result).toMatchObject({ conflicts: [], records: { journal: [entry] } });
  });
});

describe('highlights that partly overlap', () => {
  const local = { highlights: [{ ...highlight, verseStart: 1, verseEnd: 4, color: 'yellow' }] };
  const backup = { highlights: [{ ...highlight, verseStart: 3, verseEnd: 6, color: 'green' }] };

  test('the conflict contains only the shared verses', async () => {
    const { conflicts } = await mergeBackup(local, backup);

    const sharedVerses = [{ verseStart: 3, verseEnd: 4 }];
    expect(conflicts).toMatchObject([{ local: sharedVerses, backup: sharedVerses }]);
  });

  test('keep mine adds the verses that only the backup highlights', async () => {
    const { records } = await mergeBackup(local, backup, 'keepMine');

    expect(records.highlights).toMatchObject([
      { color: 'yellow', verseStart: 1, verseEnd: 4 },
      { color: 'green', verseStart: 5, verseEnd: 6 },
    ]);
  });
});

test.each([
  ['keepMine', 0],
  ['takeBackup', favorite.memoryBox],
])('the memory progress of a favourite resolves by %s', async (resolution, memoryBox) => {
  const { records } = await mergeBackup(
    { favorites: [{ ...favorite, memoryBox: 0 }] },
    { favorites: [favorite] },
    resolution
  );

  expect(records.favorites).toMatchObject([{ memoryBox }]);
});

describe('reading position', () => {
  const backup = { settings: { lastPosition: { book: 43, chapter: 3, verse: 16 } } };

  test('the default position takes the backup’s', async () => {
    const settings = { lastPosition: { book: 1, chapter: 1, verse: 1 } };

    const { records } = await mergeBackup({ settings }, backup);

    expect(records.settings).toEqual(backup.settings);
  });

  test('any other position stays without a conflict', async () => {
    const settings = { lastPosition: { book: 19, chapter: 23, verse: 1 } };

    const result = await mergeBackup({ settings }, backup);

    expect(result).toMatchObject({ conflicts: [], records: { settings } });
  });
});
