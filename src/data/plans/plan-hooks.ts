import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { createRecordsKey, useRecordsMutation, useRecordsQuery } from '@/data/query/record-hooks';
import { useToday } from '@/hooks/use-today';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';
import type { VerseRange } from '@/lib/scripture/reference';

import { formatPassages } from './format-passages';
import type { Plan, PlanDay, PlanPosition, PlanWithDays } from './plan';
import { getPlanDay, getPlanSummaries, getPlanWithDays } from './plan-queries';
import type { PlanSummary } from './plan-queries';
import {
  deletePlan,
  reschedulePlan,
  savePlan,
  setPlanStatus,
  setReadFlag,
} from './plan-write-queries';

type PlanMutation<Variables> = UseMutationResult<void, Error, Variables>;

export const planTables = ['plans', 'planDays'] as const;

export function usePlanSummaries(status: Plan['status']): UseQueryResult<PlanSummary[]> {
  const today = useToday();
  return useRecordsQuery(createRecordsKey(planTables, 'summaries', status, today), (database) =>
    getPlanSummaries(database, status, today)
  );
}

export function usePlanWithDays(planId: string): UseQueryResult<PlanWithDays | null> {
  return useRecordsQuery(createRecordsKey(planTables, 'plan', planId), (database) =>
    getPlanWithDays(database, planId)
  );
}

export function usePlanDay({ planId, dayIndex }: PlanPosition): UseQueryResult<PlanDay | null> {
  return useRecordsQuery(createRecordsKey(planTables, 'day', planId, dayIndex), (database) =>
    getPlanDay(database, planId, dayIndex)
  );
}

export function useSavePlan(): PlanMutation<Plan> {
  return useRecordsMutation(planTables, (transaction, plan) =>
    savePlan(transaction, { ...plan, updatedAt: getCurrentTimestamp() })
  );
}

export function useReschedulePlan(planId: string): PlanMutation<CalendarDate> {
  return useRecordsMutation(planTables, (transaction, today) =>
    reschedulePlan(transaction, planId, today, getCurrentTimestamp())
  );
}

export function useSetReadFlag(): PlanMutation<{ position: PlanPosition; isRead: boolean }> {
  return useRecordsMutation(planTables, (transaction, { position, isRead }) =>
    setReadFlag(transaction, position, isRead, getCurrentTimestamp())
  );
}

export function useSetPlanStatus(planId: string): PlanMutation<Plan['status']> {
  return useRecordsMutation(planTables, (transaction, status) =>
    setPlanStatus(transaction, planId, status, getCurrentTimestamp())
  );
}

export function useDeletePlan(): PlanMutation<string> {
  return useRecordsMutation(planTables, deletePlan);
}

export function usePassagesFormatter(): (passages: readonly VerseRange[]) => string {
  const { language, script } = useLocale();
  return (passages) => formatPassages(passages, language, script);
}
