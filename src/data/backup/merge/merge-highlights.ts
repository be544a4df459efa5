import type { Highlight } from '@/data/annotations/annotation';
import { splitHighlight } from '@/data/annotations/highlight-rules';
import { groupItems } from '@/lib/group-items';
import { hasOverlap } from '@/lib/scripture/range-rules';
import { getChapterKey } from '@/lib/scripture/reference-keys';

import { getResolution } from './conflict';
import type { Conflict, MergeOptions } from './conflict';
import { combineOutcomes, createIdAssigner } from './outcome';
import type { MergeResult, Outcome } from './outcome';

interface HighlightMergeResult extends MergeResult<Highlight> {
  /** The local highlights to delete before `writes` are applied. */
  deletions: Highlight[];
}

function createOverlapFinder(highlights: readonly Highlight[]): (target: Highlight) => Highlight[] {
  const highlightsByChapter = groupItems(highlights, getChapterKey);
  return (target) =>
    (highlightsByChapter.get(getChapterKey(target)) ?? []).filter((highlight) =>
      hasOverlap(highlight, target)
    );
}

function subtractHighlights(
  highlight: Highlight,
  overlaps: readonly Highlight[],
  createId: () => string
): Highlight[] {
  let parts = [highlight];
  for (const overlap of overlaps) {
    parts = parts.flatMap((part) => splitHighlight(part, overlap, createId));
  }
  return parts;
}

function clipHighlight(highlight: Highlight, bounds: Highlight): Highlight {
  return {
    ...highlight,
    verseStart: Math.max(highlight.verseStart, bounds.verseStart),
    verseEnd: Math.min(highlight.verseEnd, bounds.verseEnd),
  };
}

/** Merges verse by verse: a verse that only one side highlights retains that side's colour. */
export function mergeHighlights(
  localHighlights: readonly Highlight[],
  backupHighlights: readonly Highlight[],
  { resolutions, createId }: MergeOptions
): HighlightMergeResult {
  const findLocalOverlaps = createOverlapFinder(localHighlights);
  const assignId = createIdAssigner(localHighlights, createId);

  const mergeHighlight = (backup: Highlight): Outcome<Highlight> => {
    const overlaps = findLocalOverlaps(backup);
    const uncoveredParts = subtractHighlights(backup, overlaps, createId).map(assignId);
    const mismatches = overlaps.filter(({ color }) => color !== backup.color);
    if (mismatches.length === 0) {
      return uncoveredParts.length === 0
        ? { kind: 'identical' }
        : { kind: 'new', writes: uncoveredParts };
    }

    const conflict: Conflict = {
      type: 'highlights',
      id: backup.id,
      range: backup,
      local: mismatches.map((local) => clipHighlight(local, backup)),
      backup: mismatches.map((local) => clipHighlight(backup, local)),
    };
    const isReplaced = getResolution(conflict, resolutions) === 'takeBackup';
    return { kind: 'conflict', conflict, writes: isReplaced ? [assignId(backup)] : uncoveredParts };
  };

  const result = combineOutcomes(backupHighlights.map(mergeHighlight));
  const findWrittenOverlaps = createOverlapFinder(result.writes);
  const deletions = localHighlights.filter((local) => findWrittenOverlaps(local).length > 0);
  const remainders = deletions.flatMap((local) =>
    subtractHighlights(local, findWrittenOverlaps(local), createId)
  );
  return { ...result, deletions, writes: [...result.writes, ...remainders] };
}
