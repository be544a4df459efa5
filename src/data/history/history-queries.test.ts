import { randomUUID } from 'node:crypto';

import { getNextChapter } from '@/lib/scripture/reference';

import { openRecordsDatabase } from '../../../test/support/records-database';
import { addHistoryItem, getHistory } from './history-queries';

async function openChapters(references) {
  const database = await openRecordsDatabase();
  for (const [index, reference] of references.entries()) {
    const openedAt = new Date(2027, 0, 8, 7, index).toISOString();
    await addHistoryItem(database, { id: randomUUID(), ...reference, openedAt });
  }
  return database;
}

test('a reopened chapter moves to the top and is listed once', async () => {
  const john3 = { book: 43, chapter: 3 };
  const psalm23 = { book: 19, chapter: 23 };

  const database = await openChapters([john3, psalm23, john3]);

  expect(await getHistory(database)).toMatchObject([john3, psalm23]);
});

test('the 201st chapter evicts the oldest', async () => {
  const references = [{ book: 1, chapter: 1 }];
  while (references.length < 201) references.push(getNextChapter(references.at(-1)));

  const database = await openChapters(references);

  expect(await getHistory(database)).toMatchObject(references.slice(1).reverse());
});
