import { getVersesById } from '@/data/scripture/verse-queries';
import { formatVerse } from '@/lib/scripture/format-reference';

import { openStandInDatabase } from '../../../test/support/stand-in-database';
import { parseKeywords } from './parse-search-query';
import { loadTextNormalizer, searchVerseIds } from './search-queries';

const database = openStandInDatabase();

async function findReferences(query: string) {
  const keywords = parseKeywords(query, await loadTextNormalizer(database));
  const verses = await getVersesById(
    database,
    await searchVerseIds(database, keywords),
    'simplified'
  );
  return verses.map((verse) => formatVerse(verse, 'english'));
}

describe('searchVerseIds', () => {
  test.each([
    ['one character', '爱', ['Psalm 23:6', 'John 3:16', 'Romans 8:28']],
    ['traditional characters', '神愛世人', ['John 3:16']],
    ['an older spelling', '上帝爱世人', ['John 3:16']],
    ['every keyword', ' 永生\u3000爱,', ['John 3:16']],
    ['a psalm title', '大卫的诗', ['Psalm 23:1']],
    ['text across punctuation', '起初神创造', ['Genesis 1:1']],
    ['the text before unfinished pinyin', "好牧ren'wei", ['John 10:11']],
    ['the text before unfinished Zhuyin', '好牧ㄖㄣˊ', ['John 10:11']],
  ])('matches %s', async (_, query, expected) => {
    expect(await findReferences(query)).toEqual(expected);
  });

  test.each(['', '，', 'love', 'John 3', '电脑', '爱%', '神_', "爱'", '"爱"', '爱\\', '爱😀'])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await findReferences(query)).toEqual([]);
    }
  );
});
