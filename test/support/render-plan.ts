import { getPlanWithDays } from '@/data/plans/plan-queries';

import { saveTestPlan } from './plans';
import { renderApp } from './render-app';
import { createTestServices } from './test-services';

/** Stores a plan, grants notification permission and opens `path`, in which `:id` is the plan. */
export async function renderPlan(path, overrides = {}, readFlagsByDay = {}) {
  const services = await createTestServices();
  services.notifier.permission = 'granted';
  const plan = await saveTestPlan(services.recordsDatabase, overrides, readFlagsByDay);
  await renderApp(services, path.replace(':id', plan.id));
  return {
    services,
    plan,
    getStoredPlan: () => getPlanWithDays(services.recordsDatabase, plan.id),
  };
}
