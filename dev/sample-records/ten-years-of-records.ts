import { highlightColors } from '@/data/annotations/annotation';
import { maxHistoryItems } from '@/data/history/history-item';
import { getMergedRange } from '@/lib/scripture/reference';
import type { VerseRange } from '@/lib/scripture/reference';

import { listAllVerses } from '../all-verses';
import type { RecordFactory } from './record-factory';
import type { SampleRecords } from './sample-records';

const sampleText =
  '读到这里，想起这一周所经历的事。求主让我记得今天的领受，也在家里和工作中活出来。';

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** Returns `count` distinct verses, spread evenly over the Bible. A merged verse counts as one. */
export function selectVerses(count: number): VerseRange[] {
  const references = listAllVerses().filter(
    (reference) => getMergedRange(reference).verseStart === reference.verse
  );
  const stride = Math.floor(references.length / count);
  return references
    .filter((_, index) => index % stride === 0)
    .slice(0, count)
    .map(getMergedRange);
}

/** Daily use: a journal entry and a highlight every day, and the whole Bible every year. */
export function createTenYearsOfRecords(factory: RecordFactory): SampleRecords {
  return {
    journal: createList(3650, (index) => factory.createJournalEntry(index + 1, sampleText)),
    highlights: selectVerses(3650).map((range, index) =>
      factory.createHighlight(
        index,
        range,
        highlightColors[index % highlightColors.length] ?? 'yellow'
      )
    ),
    favorites: selectVerses(520).map((range, index) =>
      factory.createFavorite(index * 7, range, index % 32)
    ),
    notes: selectVerses(1825).map((range, index) =>
      factory.createNote(index * 2, range, sampleText)
    ),
    plans: createList(11, (index) =>
      factory.createPlan(7 + index * 365, 'bible365', index === 0 ? 7 : 365)
    ),
    prayers: createList(260, (index) =>
      factory.createPrayer(index * 14, `代祷事项 ${index + 1}`, sampleText)
    ),
    history: selectVerses(maxHistoryItems).map((range, index) =>
      factory.createHistoryItem(index, range)
    ),
  };
}
