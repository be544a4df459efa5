import { router } from 'expo-router';
import type { Href } from 'expo-router';

interface PlanDayKey {
  planId: string;
  index: number;
}

export function getPlanHref(planId: string): Href {
  return { pathname: '/plans/[id]', params: { id: planId } };
}

export function getPlanDayHref({ planId, index }: PlanDayKey): Href {
  return { pathname: '/plans/[id]/day/[index]', params: { id: planId, index } };
}

export function openPlan(planId: string): void {
  router.push(getPlanHref(planId));
}

export function openPlanDay(day: PlanDayKey): void {
  router.push(getPlanDayHref(day));
}

/** Pushes the reader with the bar that marks the passage read. */
export function openPlanPassage(params: {
  planId: string;
  dayIndex: number;
  passageIndex: number;
}): void {
  router.push({ pathname: '/passage', params });
}
