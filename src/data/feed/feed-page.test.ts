import { QueryClient } from '@tanstack/react-query';

import {
  createFavorite,
  createHighlight,
  createNote,
  recordFactory,
} from '../../../test/support/annotation-records';
import { insertRecords } from '../../../test/support/insert-records';
import { openRecordsDatabase } from '../../../test/support/records-database';
import { openStandInDatabase } from '../../../test/support/stand-in-database';
import { loadFeedPage } from './feed-page';
import { feedPageSize } from './feed-queries';
import { defaultFeedFilter } from './feed-record';

const scriptureDatabase = openStandInDatabase();
const records = {
  notes: [
    {
      ...createNote('Psalm 23:4', '小组分享：Grace 100% 在２０２６年 [a-c]^ 麻疯', 0),
      id: 'verseNote',
    },
    { ...createNote('Psalm 23:1-6', '媽媽最愛的詩', 6), id: 'rangeNote' },
  ],
  highlights: [
    { ...createHighlight('John 3:16', 'green', 1), id: 'green' },
    { ...createHighlight('Genesis 1:1', 'blue', 5), id: 'blue' },
  ],
  favorites: [
    createFavorite('Romans 8:28', { id: 'favorite', createdAt: recordFactory.getTimestamp(3) }),
  ],
  journal: [
    { ...recordFactory.createJournalEntry(2, '学着安静'), id: 'journal' },
    { ...recordFactory.createJournalEntry(4, '', true), id: 'favoriteDevotion' },
    { ...recordFactory.createJournalEntry(7, ' \n\u3000'), id: 'blank' },
  ],
};
let context;

// Fixed passages keep the expected results independent of the devotional content.
beforeAll(() =>
  scriptureDatabase.run(
    `UPDATE devotionals SET title = '清晨', book = 20, chapter = 1, verse_start = day, verse_end = day
     WHERE day <= 8`
  )
);

beforeEach(async () => {
  const recordsDatabase = await openRecordsDatabase();
  await insertRecords(recordsDatabase, records);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  context = {
    queryClient,
    recordsDatabase,
    scriptureDatabase,
    language: 'zh-Hans',
    script: 'simplified',
  };
});

function loadPage({ query = '', offset = 0, ...filter } = {}) {
  return loadFeedPage(context, { filter: { ...defaultFeedFilter, ...filter }, query, offset });
}

async function loadIds(options) {
  const { items } = await loadPage(options);
  return items.map(({ record }) => record.id);
}

function insertNotes(noteCount, text = '同一时刻') {
  const notes = Array.from({ length: noteCount }, () => createNote('Mark 1:1', text));
  return insertRecords(context.recordsDatabase, { notes });
}

test.each([
  [{}, 'verseNote green journal favorite favoriteDevotion blue rangeNote'],
  [{ order: 'canonical' }, 'blue rangeNote verseNote favoriteDevotion journal green favorite'],
  [{ type: 'favorite' }, 'favorite favoriteDevotion'],
  [{ type: 'highlight' }, 'green blue'],
  [{ type: 'highlight', color: 'blue' }, 'blue'],
  [{ type: 'note' }, 'verseNote rangeNote'],
  [{ type: 'journal' }, 'journal'],
])('the filter %j lists %s', async (filter, expectedIds) => {
  expect(await loadIds(filter)).toEqual(expectedIds.split(' '));
});

test.each([
  ["the user's text", '安静', ['journal']],
  ['a verse inside a range', '幽谷', ['verseNote', 'rangeNote']],
  ['a term in the text and another in the verses', ' 小组\u3000幽谷 ', ['verseNote']],
  ['traditional text by a simplified query', '最爱的诗', ['rangeNote']],
  ['simplified verses by a traditional query', '獨生子', ['green']],
  ['Latin letters in any case or width', 'ｇＲＡＣＥ', ['verseNote']],
  ['full-width digits', '2026', ['verseNote']],
  ['a SQL wildcard literally', '%', ['verseNote']],
  ['GLOB set syntax literally', '[a-c]^', ['verseNote']],
  ['a GLOB wildcard literally', '*', []],
  ['a spelling that the scripture search rewrites', '麻疯', ['verseNote']],
  ["a devotional's title", '清晨', ['journal', 'favoriteDevotion']],
  ['a reference', '诗23:1', ['rangeNote']],
  ['a book name', 'Romans', ['favorite']],
])('search matches %s', async (_subject, query, expectedIds) => {
  expect(await loadIds({ query })).toEqual(expectedIds);
});

test('search applies the type filter', async () => {
  expect(await loadIds({ query: '清晨', type: 'favorite' })).toEqual(['favoriteDevotion']);
});

test('an item carries its scripture text', async () => {
  const { items } = await loadPage({ type: 'highlight', color: 'blue' });

  expect(items[0].scriptureExcerpt).toEqual([{ text: '起初，神创造天地。', isHit: false }]);
});

test('the excerpt of a long note starts shortly before its hit', async () => {
  await insertNotes(1, `${'🙏'.repeat(500)}盼望。`);

  const { items } = await loadPage({ query: '盼望' });

  expect(items[0].textExcerpt).toEqual([
    { text: `…${'🙏'.repeat(12)}`, isHit: false },
    { text: '盼望', isHit: true },
    { text: '。', isHit: false },
  ]);
});

test.each([{ order: 'newest' }, { order: 'canonical' }, { query: '同一时刻' }])(
  'with %j, pages repeat no record although their sort keys are equal',
  async (options) => {
    await insertNotes(feedPageSize * 2);

    const firstIds = await loadIds(options);
    const secondIds = await loadIds({ ...options, offset: feedPageSize });

    expect(new Set([...firstIds, ...secondIds]).size).toBe(feedPageSize * 2);
  }
);

test('a full page takes one statement on each database', async () => {
  await insertNotes(feedPageSize);
  await loadPage();
  const spies = [context.recordsDatabase, scriptureDatabase].map((database) =>
    jest.spyOn(database, 'getAll')
  );

  await loadPage({ order: 'canonical' });

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 1]);
});
