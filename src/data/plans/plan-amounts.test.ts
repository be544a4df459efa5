import { createSegment, createTestPlan, jonahInTwoDays } from '../../../test/support/plans';
import { measureReadAmount, measureTotalAmount } from './plan-amounts';
import { createBookSegment } from './plan-passages';
import { planTemplates } from './plan-templates';

const psalm119In22Days = { segments: [createSegment([19, 119, 1], [19, 119, 176])], days: 22 };

test.each([
  [1189, 'chapters', planTemplates.bible365],
  [150, 'psalms', { segments: [createBookSegment(19)], days: 30 }],
  [176, 'verses', psalm119In22Days],
])('a plan totals %i %s', (count, unit, plan) => {
  expect(measureTotalAmount(plan)).toEqual({ unit, count });
});

test('the chapters of a partial day count as read', () => {
  const { days } = createTestPlan(jonahInTwoDays, { 0: [true, true], 1: [true, false] });

  expect(measureReadAmount(days)).toEqual({ unit: 'chapters', count: 3 });
});

test('a plan that is split by verse counts read verses', () => {
  const { days } = createTestPlan(psalm119In22Days, { 0: [true], 1: [true] });

  expect(measureReadAmount(days)).toEqual({ unit: 'verses', count: 16 });
});
