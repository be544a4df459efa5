import type { UseMutationResult } from '@tanstack/react-query';

import { useJournalEntry } from '@/data/journal/journal-hooks';
import { useDueCardCount } from '@/data/memory/memory-hooks';
import { usePlanSummaries } from '@/data/plans/plan-hooks';
import { countVerses } from '@/data/plans/plan-passages';
import { isDayDone } from '@/data/plans/plan-progress';
import type { PlanSummary } from '@/data/plans/plan-queries';
import { createRecordsKey, useRecordsMutation, useRecordsQuery } from '@/data/query/record-hooks';
import { useSetting } from '@/data/settings/settings-hooks';
import { comfortGroupId } from '@/data/topics/topic';
import type { Topic } from '@/data/topics/topic';
import { useTopicGroups } from '@/data/topics/topic-hooks';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { selectSuggestion } from './suggestion';
import type { Suggestion, SuggestionKind, SuggestionPlan } from './suggestion';
import { addHandledKind, getHandledKinds } from './suggestion-queries';

function toSuggestionPlan({ plan, missedDayCount, currentDay }: PlanSummary): SuggestionPlan {
  const { id, name } = plan;
  if (!currentDay || isDayDone(currentDay)) return { id, name, missedDayCount, dueDay: null };

  const unreadPassages = currentDay.passages.filter((_, index) => !currentDay.readFlags[index]);
  const dueDay = { index: currentDay.index, unreadVerseCount: countVerses(unreadPassages) };
  return { id, name, missedDayCount, dueDay };
}

/** Returns undefined while loading. Unless `isEnabled`, start-up does not read the topics. */
function useComfortTopics(isEnabled: boolean): Topic[] | undefined {
  const { data: groups, isLoading } = useTopicGroups({ isEnabled });
  if (isLoading) return undefined;
  return groups?.find(({ id }) => id === comfortGroupId)?.topics ?? [];
}

/** Returns null until every input has loaded, so that a later rule is never displayed first. */
export function useSuggestion(today: CalendarDate): Suggestion | null {
  const status = useSetting('userStatus')?.value;
  const comfortTopics = useComfortTopics(status === 'struggling');
  const { data: planSummaries } = usePlanSummaries('active');
  const { data: dueCardCount } = useDueCardCount();
  const { data: journalEntry } = useJournalEntry(today);
  const { data: handledKinds } = useRecordsQuery(
    createRecordsKey(['settings'], 'handledSuggestions', today),
    (database) => getHandledKinds(database, today)
  );

  if (!comfortTopics || !planSummaries || !handledKinds) return null;
  if (dueCardCount === undefined || journalEntry === undefined) return null;

  return selectSuggestion({
    today,
    status,
    comfortTopics,
    activePlans: planSummaries.map(toSuggestionPlan),
    dueCardCount,
    isDevotionalCompleted: Boolean(journalEntry?.completedAt),
    handledKinds,
  });
}

export function useMarkSuggestionHandled(
  today: CalendarDate
): UseMutationResult<void, Error, SuggestionKind> {
  return useRecordsMutation(['settings'], (transaction, kind) =>
    addHandledKind(transaction, today, kind)
  );
}
