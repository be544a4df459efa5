import { getQuotations } from '@/data/scripture/verse-queries';
import { splitHits } from '@/data/search/search-hits';
import type { HitSegment } from '@/data/search/search-hits';
import type { SqlExecutor } from '@/lib/database/database';
import type { Script } from '@/lib/scripture/script';

import type { FeedRecord } from './feed-record';
import type { FeedSearch } from './feed-search';

export interface FeedItem {
  record: FeedRecord;
  scriptureExcerpt: HitSegment[];
  /** Has no segments if the record has no text. */
  textExcerpt: HitSegment[];
}

const maxExcerptLength = 400;
const maxLengthBeforeHit = 12;

/** A row shows only a few lines, so the excerpt starts shortly before the first hit. */
function createExcerpt(text: string, search: FeedSearch | null): HitSegment[] {
  if (text === '') return [];
  const leadingExcerpt = [{ text: text.slice(0, maxExcerptLength), isHit: false }];
  if (!search) return leadingExcerpt;

  const { keywords, normalizeText } = search;
  const line = text.replace(/\s+/g, ' ');
  const normalizedLine = normalizeText(line);
  const hitIndexes = keywords
    .map((keyword) => normalizedLine.indexOf(keyword))
    .filter((index) => index >= 0);
  if (hitIndexes.length === 0) return leadingExcerpt;

  const hitIndex = Math.min(...hitIndexes);
  const charactersBeforeHit = Array.from(line.slice(0, hitIndex));
  const ellipsis = charactersBeforeHit.length > maxLengthBeforeHit ? '…' : '';
  const prefix = ellipsis + charactersBeforeHit.slice(-maxLengthBeforeHit).join('');
  const excerpt = prefix + line.slice(hitIndex, hitIndex + maxExcerptLength);
  return splitHits(excerpt, keywords, normalizeText);
}

/** Adds the scripture text to `records` with one statement. */
export async function loadFeedItems(
  scriptureDatabase: SqlExecutor,
  records: readonly FeedRecord[],
  script: Script,
  search: FeedSearch | null = null
): Promise<FeedItem[]> {
  const quotations = await getQuotations(scriptureDatabase, records, script);
  return records.map((record, index) => ({
    record,
    scriptureExcerpt: createExcerpt(quotations[index] ?? '', search),
    textExcerpt: createExcerpt(record.text.trim(), search),
  }));
}
