import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components/icon';
import type { Tone } from '@/components/icon-badge';
import type { Suggestion } from '@/data/suggestions/suggestion';
import { getPlanDayHref, getRescheduleHref } from '@/lib/plan-navigation';

interface SuggestionDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  reason: string;
  href: Href;
}

export function describeSuggestion(
  suggestion: Suggestion,
  t: TFunction<'suggestions'>
): SuggestionDescription {
  switch (suggestion.kind) {
    case 'comfort':
      return {
        icon: 'heart',
        tone: 'primary',
        title: t('comfort.title', { topic: suggestion.topic.title }),
        reason: t('comfort.reason'),
        href: { pathname: '/topics/[id]', params: { id: suggestion.topic.id } },
      };
    case 'shortestPlanDay':
      return {
        icon: 'clock',
        tone: 'success',
        title: t('shortestPlanDay.title', { plan: suggestion.plan.name }),
        reason: t('shortestPlanDay.reason', { count: suggestion.unreadVerseCount }),
        href: getPlanDayHref({ planId: suggestion.plan.id, index: suggestion.index }),
      };
    case 'reschedule':
      return {
        icon: 'calendar',
        tone: 'primary',
        title: t('reschedule.title', { plan: suggestion.plan.name }),
        reason: t('reschedule.reason', { count: suggestion.plan.missedDayCount }),
        href: getRescheduleHref(suggestion.plan.id),
      };
    case 'memoryReview':
      return {
        icon: 'layers',
        tone: 'accent',
        title: t('memoryReview.title'),
        reason: t('memoryReview.reason', { count: suggestion.dueCardCount }),
        href: '/memory',
      };
    case 'devotional':
      return {
        icon: 'sunrise',
        tone: 'accent',
        title: t('devotional.title'),
        reason: t('devotional.reason'),
        href: { pathname: '/meditation/[date]', params: { date: suggestion.date } },
      };
  }
}
