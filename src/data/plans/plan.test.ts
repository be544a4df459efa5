import { createSegment, createTestPlan } from '../../../test/support/plans';
import { planSchema } from './plan';

test.each([
  ['is reversed', createSegment([43, 3, 17], [43, 3, 16]), 'fromRef must not follow toRef'],
  ['has no such chapter', createSegment([43, 1, 1], [43, 22, 1]), 'chapter does not exist in book'],
])('planSchema rejects a segment that %s', (_description, segment, expectedMessage) => {
  const plan = { ...createTestPlan().plan, segments: [segment] };

  const { error } = planSchema.safeParse(plan);

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
