import type { PlanSegment } from './plan';
import { createBookSegment } from './plan-passages';

export const planTemplateIds = ['newTestament90', 'proverbs31', 'bible365', 'bible180'] as const;

export type PlanTemplateId = (typeof planTemplateIds)[number];

const [genesis, proverbs, matthew, revelation] = [1, 20, 40, 66];

export const planTemplates: Record<PlanTemplateId, { segments: PlanSegment[]; days: number }> = {
  newTestament90: { segments: [createBookSegment(matthew, revelation)], days: 90 },
  proverbs31: { segments: [createBookSegment(proverbs)], days: 31 },
  bible365: { segments: [createBookSegment(genesis, revelation)], days: 365 },
  bible180: { segments: [createBookSegment(genesis, revelation)], days: 180 },
};
