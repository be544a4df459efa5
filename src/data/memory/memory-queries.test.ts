import { createFavorite, today } from '../../../test/support/annotation-records';
import { insertRecords } from '../../../test/support/insert-records';
import { openRecordsDatabase } from '../../../test/support/records-database';
import { openStandInDatabase } from '../../../test/support/stand-in-database';
import { getReviewState } from './memory-queries';

const scriptureDatabase = openStandInDatabase();

async function loadReviewState(favorites) {
  const recordsDatabase = await openRecordsDatabase();
  await insertRecords(recordsDatabase, { favorites });
  return getReviewState({ recordsDatabase, scriptureDatabase }, 'simplified', today);
}

test('the longest overdue card is reviewed first', async () => {
  const state = await loadReviewState([
    createFavorite('Genesis 1:1'),
    createFavorite('Psalm 23:1', { nextReview: '2027-01-02' }),
  ]);

  expect(state.card.text).toBe('耶和华是我的牧者，我必不致缺乏。');
});

test('the due count excludes later cards and favourites outside the deck', async () => {
  const state = await loadReviewState([
    createFavorite('Psalm 23:1'),
    createFavorite('Psalm 23:2', { nextReview: '2027-01-09' }),
    createFavorite('Psalm 23:3', { memory: false }),
  ]);

  expect(state.dueCount).toBe(1);
});

test('with no card due, the state has the earliest review date in the deck', async () => {
  const state = await loadReviewState([
    createFavorite('Psalm 23:1', { nextReview: '2027-01-20' }),
    createFavorite('Psalm 23:2', { nextReview: '2027-01-12' }),
    createFavorite('Psalm 23:3', { nextReview: '2027-01-09', memory: false }),
  ]);

  expect(state).toEqual({ status: 'finished', nextReview: '2027-01-12' });
});

test.each([
  ['noFavorites', []],
  ['emptyDeck', [createFavorite('Psalm 23:1', { memory: false })]],
])('a deck without cards has the status %s', async (status, favorites) => {
  expect(await loadReviewState(favorites)).toEqual({ status });
});
