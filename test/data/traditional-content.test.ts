import { readContentFiles } from '../../scripts/content/content-files';
import { createTraditionalConverter } from '../../scripts/content/traditional-converter';
import { openBundledDatabase } from './bundled-database';
import { quotationPattern } from './devotional-text';

const database = openBundledDatabase();

/** Returns all content in `language`, without its scripture quotations. */
async function getProse(language: string) {
  const tables = await Promise.all(
    ['devotionals', 'topic_groups', 'prophecy_groups'].map((table) =>
      database.getAll(`SELECT * FROM ${table} WHERE language = ?`, [language])
    )
  );
  return JSON.stringify(tables).replace(quotationPattern, '');
}

// New content that fails here needs either a correction or, if it is right, another allowed word.
test.each([
  ['里', /克里特|公里/g],
  ['后', /王后/g],
  ['干', /若干|干犯/g],
  ['幹', /幹活|才幹|樹幹/g],
  ['髮', /頭髮/g],
  ['麵', /麵包|麵和酒|磨成麵/g],
  ['隻', /[一二兩四這那]隻/g],
  ['覆', /反覆|答覆|回覆|翻來覆去/g],
  ['複', /重複|複述/g],
  ['曆', /日曆/g],
  ['系', /世系/g],
  ['舍', /鄰舍|舍客勒/g],
  ['迴', /迴避/g],
  ['併', /一併/g],
  ['準', /準[備確繩頭是]|標準|拿不準/g],
  ['瞭', /瞭解/g],
  ['穀', /五穀/g],
])('%s occurs only in %s', async (character, allowedPattern) => {
  const remainingText = (await getProse('zh-Hant')).replace(allowedPattern, '');

  expect(remainingText.match(new RegExp(`.{4}${character}.{4}`, 'g'))).toBeNull();
});

test.each([
  '在大水中開出乾路',
  '日子就越過越乾',
  '廢墟裡的早晨',
  '獻祭用的麵和酒',
  '磨成麵吃掉',
  '沒有只說好聽的',
  '一出母胎',
  '像羊傍晚回圈',
  '還沒回覆的消息',
  '把赦免繫在神的信實',
  '為他們捨了自己',
  '把羊託給他',
  '有雲看雲',
  '王准了',
  '人的鐘錶',
  '風還在颳',
  '牽著牠往曠野去',
])('the converted text reads %s', async (expectedPhrase) => {
  expect((await getProse('zh-Hant')).includes(expectedPhrase)).toBe(true);
});

test('every correction matches some uncorrected text', async () => {
  const uncorrectedText = createTraditionalConverter({})(await getProse('zh-Hans'));

  const unusedKeys = Object.keys(readContentFiles().corrections).filter(
    (key) => !uncorrectedText.includes(key)
  );

  expect(unusedKeys).toEqual([]);
});
