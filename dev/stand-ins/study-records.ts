import type { VerseReference } from '@/lib/scripture/reference';
import { formatStrongsNumber } from '@/lib/study/strongs-number';
import type { Commentary, DictionaryEntry, StudyApi, WordAnalysis } from '@/services/study-api';

const wordRows = [
  ['οὕτως', 'οὕτως', '3779', '这样、如此', '副词', '', ''],
  ['γὰρ', 'γάρ', '1063', '因为', '连接词', '', ''],
  ['ἠγάπησεν', 'ἀγαπάω', '25', '爱', '动词', '简单过去 主动 直说语气 第三人称 单数', ''],
  ['ὁ', 'ὁ', '3588', '这、那', '冠词', '主格 单数 阳性', '中文通常不译出。'],
  ['θεὸς', 'θεός', '2316', '神', '名词', '主格 单数 阳性', ''],
  ['τὸν', 'ὁ', '3588', '这、那', '冠词', '直接受格 单数 阳性', ''],
  ['κόσμον', 'κόσμος', '2889', '世界、世人', '名词', '直接受格 单数 阳性', ''],
] as const;

const wordAnalysis: WordAnalysis = {
  greekText: 'οὕτως γὰρ ἠγάπησεν ὁ θεὸς τὸν κόσμον,',
  literalTranslation: '（示例资料）因为神这样爱了世界，',
  words: wordRows.map(([text, lemma, key, gloss, partOfSpeech, morphology, remark]) => ({
    text,
    lemma,
    gloss,
    partOfSpeech,
    morphology,
    remark,
    strongsNumber: { prefix: 'G', key },
  })),
};

const shortEntries = wordRows.map(([, lemma, key, gloss]): [string, DictionaryEntry] => [
  `G${key}`,
  { lemma, chineseText: `示例词条\r\n\r\n1) ${gloss}`, englishText: '', cognates: [] },
]);

const dictionaryEntries: Partial<Record<string, DictionaryEntry>> = {
  ...Object.fromEntries(shortEntries),
  G25: {
    lemma: 'ἀγαπάω',
    chineseText: `25 agapao

示例词条; 名词见 SNG00026; 动词

1) 爱, 看重
 1a) 神向人所怀的爱 (#约3:16; 约一4:10|)
 1b) 人对神、对邻舍的爱 (#太 22:37,39|)
2) 喜爱某样事物`,
    englishText: `25 agapao

Sample entry; verb

1) to love, to hold dear
   1a) of God's love for people, and of their love for God
       and neighbor
2) to take delight in a thing`,
    cognates: [{ strongsNumber: { prefix: 'G', key: '26' }, lemma: 'ἀγάπη', gloss: '爱、爱心' }],
  },
  G26: {
    lemma: 'ἀγάπη',
    chineseText: '26 agape\r\n\r\n示例词条; 动词见 SNG00025\r\n\r\n1) 舍己的爱 (#林前 13:4-7|)',
    englishText: '26 agape\n\nSample entry; noun\n\n1) self-giving love',
    cognates: [{ strongsNumber: { prefix: 'G', key: '25' }, lemma: 'ἀγαπάω', gloss: '爱、看重' }],
  },
  H430: {
    lemma: 'אֱלֹהִים',
    chineseText: '430 elohim\r\n\r\n示例词条; 名词\r\n\r\n1) 创造天地的神 (#创 1:1|)\r\n2) 众神明',
    englishText: '430 elohim\n\nSample entry; noun\n\n1) God\n2) gods',
    cognates: [],
  },
};

const commentary: Commentary = {
  title: '示例注释：约翰福音 3章14节 到 3章18节',
  text: `    （一）从旷野的铜蛇说到神的爱 #约 3:14-18|
          1.人子要被举起来。 #约 3:14-15|
            ○铜蛇的故事记在#民 21:4-9|。

          2.神因为爱，把独生子给了世人，使信的人得着永
            生。 #约 3:16|
            ●「爱」：SNG00025，这里的爱不只是心意，更是已
                      经付出的行动。
            ●「世人」：SNG02889，也可以译作「世界」。
            ◎这一节先说神做了什么，然后才说人当怎样回应。读
              的时候，不妨把自己的名字放进去。
            ○参看#罗 5:8; 约一 4:9,10|。

          3.子来是为了拯救。 #约 3:17-18|
            ┌────┬──────┐
            │信的人  │不被定罪    │
            ├────┼──────┤
            │不信的人│罪已经定了  │
            └────┴──────┘`,
};

// John 3:36 has no records, so that the empty states can be seen.
function hasRecords({ book, chapter, verse }: VerseReference): boolean {
  return !(book === 43 && chapter === 3 && verse === 36);
}

/** Answers for every verse with the records of John 3:16, once `simulateRequest` resolves. */
export function createFixedStudyApi(simulateRequest: () => Promise<void>): StudyApi {
  return {
    async getWordAnalysis(reference) {
      await simulateRequest();
      return hasRecords(reference) ? wordAnalysis : null;
    },
    async getDictionaryEntry(strongsNumber) {
      await simulateRequest();
      return dictionaryEntries[formatStrongsNumber(strongsNumber)] ?? null;
    },
    async getCommentary(reference) {
      await simulateRequest();
      return hasRecords(reference) ? commentary : null;
    },
  };
}
