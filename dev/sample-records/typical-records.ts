import type { VerseRange } from '@/lib/scripture/reference';

import type { RecordFactory } from './record-factory';
import type { SampleRecords } from './sample-records';

function createRange(
  book: number,
  chapter: number,
  verseStart: number,
  verseEnd = verseStart
): VerseRange {
  return { book, chapter, verseStart, verseEnd };
}

const favoriteRanges = [
  createRange(19, 119, 105),
  createRange(43, 3, 16),
  createRange(50, 4, 6, 7),
  createRange(23, 40, 31),
];

export function createTypicalRecords(factory: RecordFactory): SampleRecords {
  return {
    journal: [
      factory.createJournalEntry(
        1,
        '今天学着先听，再说。晚饭时没有急着给建议，孩子反而讲了很多。',
        true
      ),
      factory.createJournalEntry(2, '心里的事还没有答案，但可以先交托，安心去睡。'),
      factory.createJournalEntry(4, ''),
      factory.createJournalEntry(5, '新的一年，求主教我数算自己的日子。'),
      factory.createJournalEntry(365, '学着不靠自己抓住什么，只跟着牧者走下一步。'),
    ],
    highlights: [
      factory.createHighlight(3, createRange(40, 11, 28), 'green'),
      factory.createHighlight(6, createRange(19, 23, 1), 'yellow'),
      factory.createHighlight(12, createRange(45, 8, 38, 39), 'blue'),
      factory.createHighlight(20, createRange(46, 13, 4, 7), 'pink'),
    ],
    favorites: favoriteRanges.map((range, index) =>
      factory.createFavorite(7 + index, range, index - 2)
    ),
    notes: [
      factory.createNote(0, createRange(19, 23, 4), '是「行过」，不是停在那里。'),
      factory.createNote(
        9,
        createRange(43, 15, 4, 5),
        '枝子的本分是连在树上。\n小组分享时再读一遍。'
      ),
    ],
    plans: [
      factory.createPlan(7, 'newTestament90', 7),
      factory.createPlan(7, 'proverbs31', 5),
      factory.createPlan(400, 'bible180', 180),
    ],
    prayers: [
      factory.createPrayer(3, '妈妈的身体', '下周复查，求主赐她平安，夜里睡得安稳。'),
      factory.createPrayer(18, '小组里的新朋友', '愿他们在这里觉得被接纳。'),
      {
        ...factory.createPrayer(60, '工作的去向', '求主指明下一步。'),
        status: 'answered',
        answeredAt: factory.getTimestamp(14),
      },
      { ...factory.createPrayer(90, '搬家的安排', ''), status: 'archived' },
    ],
    history: favoriteRanges.map((range, index) => factory.createHistoryItem(index, range)),
  };
}
