import type { Favorite, Note } from '@/data/annotations/annotation';
import { joinPlansWithDays } from '@/data/backup/backup';
import type { BackupRecords, BackupSettings } from '@/data/backup/backup';
import type { HistoryItem } from '@/data/history/history-item';
import type { JournalEntry } from '@/data/journal/journal-entry';
import type { PlanWithDays } from '@/data/plans/plan';
import type { PrayerItem } from '@/data/prayers/prayer-item';

import type { MergeOptions } from './conflict';
import { mergeById, noteRules, planRules, prayerRules } from './merge-by-id';
import { mergeFavorites } from './merge-favorites';
import { mergeHighlights } from './merge-highlights';
import { mergeHistory } from './merge-history';
import { mergeJournal } from './merge-journal';
import { mergeSettings } from './merge-settings';
import type { MergeResult } from './outcome';

export const recordTypes = [
  'journal',
  'notes',
  'highlights',
  'favorites',
  'plans',
  'prayers',
  'history',
  'settings',
] as const;

export type RecordType = (typeof recordTypes)[number];

export interface MergedRecords {
  journal: MergeResult<JournalEntry>;
  notes: MergeResult<Note>;
  highlights: ReturnType<typeof mergeHighlights>;
  favorites: MergeResult<Favorite>;
  plans: MergeResult<PlanWithDays>;
  prayers: MergeResult<PrayerItem>;
  history: MergeResult<HistoryItem>;
  settings: MergeResult<BackupSettings>;
}

/** Computes both the preview and the writes of an import, so that the two cannot disagree. */
export function mergeRecords(
  local: BackupRecords,
  backup: BackupRecords,
  options: MergeOptions
): MergedRecords {
  return {
    journal: mergeJournal(local.journal, backup.journal, options),
    notes: mergeById(local.notes, backup.notes, noteRules, options),
    highlights: mergeHighlights(local.highlights, backup.highlights, options),
    favorites: mergeFavorites(local.favorites, backup.favorites, options),
    plans: mergeById(joinPlansWithDays(local), joinPlansWithDays(backup), planRules, options),
    prayers: mergeById(local.prayers, backup.prayers, prayerRules, options),
    history: mergeHistory(local.history, backup.history, options),
    settings: mergeSettings(local.settings, backup.settings, options),
  };
}
