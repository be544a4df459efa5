import type { UserStatus } from '@/data/settings/settings';
import type { Topic } from '@/data/topics/topic';
import { countDaysBetween } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

/** In order of priority. */
export const suggestionKinds = [
  'comfort',
  'shortestPlanDay',
  'reschedule',
  'memoryReview',
  'devotional',
] as const;

export type SuggestionKind = (typeof suggestionKinds)[number];

export interface SuggestionPlan {
  id: string;
  name: string;
  missedDayCount: number;
  /** The unfinished day that is scheduled for today. */
  dueDay: { index: number; unreadVerseCount: number } | null;
}

export type Suggestion =
  | { kind: 'comfort'; topic: Topic }
  | { kind: 'shortestPlanDay'; plan: SuggestionPlan; index: number; unreadVerseCount: number }
  | { kind: 'reschedule'; plan: SuggestionPlan }
  | { kind: 'memoryReview'; dueCardCount: number }
  | { kind: 'devotional'; date: CalendarDate };

interface SuggestionInput {
  today: CalendarDate;
  status: UserStatus['value'] | undefined;
  comfortTopics: readonly Topic[];
  activePlans: readonly SuggestionPlan[];
  dueCardCount: number;
  isDevotionalCompleted: boolean;
  /** The kinds that the user has opened or dismissed today. */
  handledKinds: readonly SuggestionKind[];
}

const minMissedDayCount = 3;
const rotationEpoch = '1970-01-01';

const rules: Record<SuggestionKind, (input: SuggestionInput) => Suggestion | null> = {
  comfort({ status, comfortTopics, today }) {
    const topic = comfortTopics[countDaysBetween(rotationEpoch, today) % comfortTopics.length];
    return status === 'struggling' && topic ? { kind: 'comfort', topic } : null;
  },

  shortestPlanDay({ status, activePlans }) {
    const [shortestDay] = activePlans
      .flatMap((plan) => (plan.dueDay ? [{ plan, ...plan.dueDay }] : []))
      .sort((first, second) => first.unreadVerseCount - second.unreadVerseCount);
    return status === 'busy' && shortestDay ? { kind: 'shortestPlanDay', ...shortestDay } : null;
  },

  reschedule({ activePlans }) {
    const [plan] = activePlans
      .filter(({ missedDayCount }) => missedDayCount >= minMissedDayCount)
      .sort((first, second) => second.missedDayCount - first.missedDayCount);
    return plan ? { kind: 'reschedule', plan } : null;
  },

  memoryReview({ dueCardCount }) {
    return dueCardCount > 0 ? { kind: 'memoryReview', dueCardCount } : null;
  },

  devotional({ isDevotionalCompleted, today }) {
    return isDevotionalCompleted ? null : { kind: 'devotional', date: today };
  },
};

/** Returns the result of the first unhandled rule that applies, or null if none does. */
export function selectSuggestion(input: SuggestionInput): Suggestion | null {
  const suggestions = suggestionKinds
    .filter((kind) => !input.handledKinds.includes(kind))
    .map((kind) => rules[kind](input));
  return suggestions.find((suggestion) => suggestion !== null) ?? null;
}
