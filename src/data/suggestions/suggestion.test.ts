import { selectSuggestion } from './suggestion';

const comfortTopics = [{ id: 'comfort' }, { id: 'anxiety' }, { id: 'fear' }];

function createPlan({ id = 'plan', missedDayCount = 0, unreadVerseCount = 0 }) {
  return {
    id,
    missedDayCount,
    dueDay: unreadVerseCount > 0 ? { index: 4, unreadVerseCount } : null,
  };
}

function createInput(overrides = {}) {
  return {
    today: '2027-01-08',
    status: undefined,
    comfortTopics,
    activePlans: [],
    dueCardCount: 0,
    isDevotionalCompleted: false,
    handledKinds: [],
    ...overrides,
  };
}

describe('with a due plan day, three missed days and a due card', () => {
  const records = {
    activePlans: [createPlan({ missedDayCount: 3, unreadVerseCount: 20 })],
    dueCardCount: 1,
  };

  test.each([
    ['struggling', [], 'comfort'],
    ['busy', [], 'shortestPlanDay'],
    ['steady', [], 'reschedule'],
    ['growing', [], 'reschedule'],
    [undefined, [], 'reschedule'],
    ['struggling', ['comfort'], 'reschedule'],
    ['busy', ['shortestPlanDay'], 'reschedule'],
    ['steady', ['reschedule'], 'memoryReview'],
    ['steady', ['reschedule', 'memoryReview'], 'devotional'],
  ])('status %s with %j handled selects %s', (status, handledKinds, expectedKind) => {
    const suggestion = selectSuggestion(createInput({ ...records, status, handledKinds }));

    expect(suggestion.kind).toBe(expectedKind);
  });
});

test('comfort topics rotate daily, across the end of a year', () => {
  const topics = ['2026-12-30', '2026-12-31', '2027-01-01'].map(
    (today) => selectSuggestion(createInput({ status: 'struggling', today })).topic
  );

  expect(new Set(topics)).toEqual(new Set(comfortTopics));
});

test('busy selects the due day with the fewest unread verses', () => {
  const activePlans = [
    createPlan({ id: 'long', unreadVerseCount: 90 }),
    createPlan({ id: 'notDue' }),
    createPlan({ id: 'short', unreadVerseCount: 22 }),
  ];

  const suggestion = selectSuggestion(createInput({ status: 'busy', activePlans }));

  expect(suggestion).toMatchObject({ plan: { id: 'short' }, index: 4, unreadVerseCount: 22 });
});

test('busy without a due day passes to the next rule', () => {
  const input = createInput({ status: 'busy', activePlans: [createPlan({})], dueCardCount: 2 });

  expect(selectSuggestion(input)).toEqual({ kind: 'memoryReview', dueCardCount: 2 });
});

test('two missed days do not suggest rescheduling', () => {
  const input = createInput({ activePlans: [createPlan({ missedDayCount: 2 })] });

  expect(selectSuggestion(input)).toEqual({ kind: 'devotional', date: '2027-01-08' });
});

test('rescheduling selects the plan with the most missed days', () => {
  const activePlans = [createPlan({ missedDayCount: 3 }), createPlan({ missedDayCount: 9 })];

  expect(selectSuggestion(createInput({ activePlans })).plan.missedDayCount).toBe(9);
});

test.each([{ isDevotionalCompleted: true }, { handledKinds: ['devotional'] }])(
  'nothing is suggested with %j',
  (overrides) => {
    expect(selectSuggestion(createInput(overrides))).toBeNull();
  }
);
