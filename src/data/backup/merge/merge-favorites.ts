import type { Favorite } from '@/data/annotations/annotation';
import { getRangeKey } from '@/lib/scripture/reference-keys';

import { getResolution } from './conflict';
import type { Conflict, MergeOptions } from './conflict';
import { combineOutcomes, createIdAssigner } from './outcome';
import type { MergeResult, Outcome } from './outcome';

/** Matches by range. Two favourites of one range conflict if their memory progress differs. */
export function mergeFavorites(
  localFavorites: readonly Favorite[],
  backupFavorites: readonly Favorite[],
  { resolutions, createId }: MergeOptions
): MergeResult<Favorite> {
  const localByRange = new Map(localFavorites.map((favorite) => [getRangeKey(favorite), favorite]));
  const assignId = createIdAssigner(localFavorites, createId);

  const mergeFavorite = (backup: Favorite): Outcome<Favorite> => {
    const local = localByRange.get(getRangeKey(backup));
    if (!local) return { kind: 'new', writes: [assignId(backup)] };
    if (local.memory === backup.memory && local.memoryBox === backup.memoryBox) {
      return { kind: 'identical' };
    }

    const conflict: Conflict = { type: 'favorites', id: backup.id, local, backup };
    const isReplaced = getResolution(conflict, resolutions) === 'takeBackup';
    return { kind: 'conflict', conflict, writes: isReplaced ? [{ ...backup, id: local.id }] : [] };
  };

  return combineOutcomes(backupFavorites.map(mergeFavorite));
}
