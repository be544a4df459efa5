import BetterSqlite from 'better-sqlite3';

import { getDevotional, getDevotionalSummaries } from '@/data/devotionals/devotional-queries';
import { getProphecyGroups, getTopicGroups } from '@/data/topics/topic-queries';
import { languages } from '@/i18n/languages';

import { openSqliteDatabase } from '../../test/support/sqlite-connection';
import { writeContentTables } from './content-tables';
import { loadContent } from './load-content';

const content = loadContent(() => ({ simplified: '', traditional: '' }));
const sqlite = new BetterSqlite(':memory:');
writeContentTables(sqlite, content);
const database = openSqliteDatabase(sqlite.serialize());

describe.each(languages)('the %s content', (language) => {
  const { devotionals, topicGroups, prophecyGroups } = content[language];

  test('round-trips a devotional', async () => {
    expect(await getDevotional(database, language, 8)).toEqual(devotionals[7]);
  });

  test('round-trips the title and passage of every day', async () => {
    const summaries = await getDevotionalSummaries(database, language);

    expect([...summaries]).toEqual(
      devotionals.map(({ day, title, passage }) => [day, { day, title, passage }])
    );
  });

  test('round-trips the topics in order', async () => {
    expect(await getTopicGroups(database, language)).toEqual(topicGroups);
  });

  test('round-trips the prophecies in order', async () => {
    expect(await getProphecyGroups(database, language)).toEqual(prophecyGroups);
  });
});

test('rejects a day outside the year', async () => {
  await expect(getDevotional(database, 'en', 366)).rejects.toThrow('day 366');
});
