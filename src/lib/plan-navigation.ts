import { router } from 'expo-router';
import type { Href } from 'expo-router';

interface PlanDayKey {
  planId: string;
  index: number;
}

export function getPlanHref(planId: string): Href {
  return { pathname: '/plans/[id]', params: { id: planId } };
}

/** Links to the plan with its Reschedule sheet open. */
export function getRescheduleHref(planId: string): Href {
  return { pathname: '/plans/[id]', params: { id: planId, sheet: 'reschedule' } };
}

export function getPlanDayHref({ planId, index }: PlanDayKey): Href {
  return { pathname: '/plans/[id]/day/[index]', params: { id: planId, index } };
}

export function openPlan(planId: string): void {
  router.navigate(getPlanHref(planId));
}

export function openPlanDay(day: PlanDayKey): void {
  router.navigate(getPlanDayHref(day));
}

/** Pushes the reader with the bar that marks the passage read. */
export function openPlanPassage(params: {
  planId: string;
  dayIndex: number;
  passageIndex: number;
}): void {
  router.navigate({ pathname: '/passage', params });
}
