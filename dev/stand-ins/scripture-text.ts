import { formatBook, formatVerse } from '@/lib/scripture/format-reference';
import { getMergedRange } from '@/lib/scripture/reference';
import type { VerseReference } from '@/lib/scripture/reference';

import type { SourceRow } from '../../scripts/scripture/source-rows';
import { listAllVerses } from '../all-verses';

type TextPair = [simplified: string, traditional: string];

const fixedTexts: Partial<Record<string, TextPair>> = {
  'Genesis 1:1': ['起初，神创造天地。', '起初，神創造天地。'],
  'Genesis 1:2': ['示例经文（或译：示例译注）带有译注。', '示例經文（或譯：示例譯註）帶有譯註。'],
  'Psalm 23:1': [
    '（大卫的诗。）耶和华是我的牧者，我必不致缺乏。',
    '（大衛的詩。）耶和華是我的牧者，我必不致缺乏。',
  ],
  'Psalm 23:2': [
    '他使我躺卧在青草地上，领我在可安歇的水边。',
    '他使我躺臥在青草地上，領我在可安歇的水邊。',
  ],
  'Psalm 23:3': [
    '他使我的灵魂苏醒，为自己的名引导我走义路。',
    '他使我的靈魂甦醒，為自己的名引導我走義路。',
  ],
  'Psalm 23:4': [
    '我虽然行过死荫的幽谷，也不怕遭害，因为你与我同在；你的杖，你的竿，都安慰我。',
    '我雖然行過死蔭的幽谷，也不怕遭害，因為你與我同在；你的杖，你的竿，都安慰我。',
  ],
  'Psalm 23:5': [
    '在我敌人面前，你为我摆设筵席；你用油膏了我的头，使我的福杯满溢。',
    '在我敵人面前，你為我擺設筵席；你用油膏了我的頭，使我的福杯滿溢。',
  ],
  'Psalm 23:6': [
    '我一生一世必有恩惠慈爱随着我；我且要住在耶和华的殿中，直到永远。',
    '我一生一世必有恩惠慈愛隨著我；我且要住在耶和華的殿中，直到永遠。',
  ],
  'Psalm 119:105': ['你的话是我脚前的灯，是我路上的光。', '你的話是我腳前的燈，是我路上的光。'],
  'John 3:16': [
    '「神爱世人，甚至将他的独生子赐给他们，叫一切信他的，不致灭亡，反得永生。',
    '「神愛世人，甚至將他的獨生子賜給他們，叫一切信他的，不致滅亡，反得永生。',
  ],
  'John 10:11': ['我是好牧人；好牧人为羊舍命。', '我是好牧人；好牧人為羊捨命。'],
  'Romans 8:28': [
    '我们晓得万事都互相效力，叫爱神的人得益处，就是按他旨意被召的人。',
    '我們曉得萬事都互相效力，叫愛神的人得益處，就是按他旨意被召的人。',
  ],
};

function getTextPair(reference: VerseReference): TextPair {
  const { book, chapter, verse } = reference;
  if (getMergedRange(reference).verseStart < verse) return ['并入上节', '併入上節'];
  return (
    fixedTexts[formatVerse(reference, 'english')] ?? [
      `示例经文：${formatBook(book, 'simplified')}${chapter}章${verse}节。`,
      `示例經文：${formatBook(book, 'traditional')}${chapter}章${verse}節。`,
    ]
  );
}

/** Returns a row for every verse of the Bible, in the format of the published source. */
export function generateStandInRows(): SourceRow[] {
  return listAllVerses().map((reference) => {
    const [simplified, traditional] = getTextPair(reference);
    return { ...reference, simplified, traditional };
  });
}
