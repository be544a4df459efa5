import { openRecordsDatabase } from '../../../test/support/records-database';
import { addRecentSearch, getRecentSearches } from './recent-search-queries';

async function addSearches(queries) {
  const database = await openRecordsDatabase();
  for (const query of queries) await addRecentSearch(database, query);
  return getRecentSearches(database);
}

describe('addRecentSearch', () => {
  test('moves a repeated query to the front', async () => {
    expect(await addSearches(['爱', '恩典', ' 爱 '])).toEqual(['爱', '恩典']);
  });

  test('keeps the newest ten queries', async () => {
    expect(await addSearches('〇一二三四五六七八九十')).toEqual(Array.from('十九八七六五四三二一'));
  });

  test('ignores a blank query', async () => {
    expect(await addSearches(['\u3000'])).toEqual([]);
  });
});
