import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen, ScreenScrollView } from '@/components/screen';
import { Text } from '@/components/text';
import { usePlanSummaries } from '@/data/plans/plan-hooks';
import type { PlanSummary } from '@/data/plans/plan-queries';
import { openTab } from '@/lib/navigation';
import { openPlan } from '@/lib/plan-navigation';

import { PlanCard } from './plan-card';

function ArchivedPlans({ summaries }: { summaries: PlanSummary[] }): ReactNode {
  const { t } = useTranslation('plans');
  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="archive"
        preset="desert"
        title={t('archive.emptyTitle')}
        message={t('archive.description')}
        action={{ label: t('archive.emptyAction'), onPress: () => openTab('/plans') }}
      />
    );
  }
  return (
    <ScreenScrollView>
      <Text variant="control" color="textSecondary">
        {t('archive.description')}
      </Text>
      {summaries.map((summary) => (
        <PlanCard
          key={summary.plan.id}
          summary={summary}
          onPress={() => openPlan(summary.plan.id)}
        />
      ))}
    </ScreenScrollView>
  );
}

export function ArchiveScreen(): ReactNode {
  const { t } = useTranslation('plans');
  const query = usePlanSummaries('archived');
  return (
    <Screen>
      <StackHeader title={t('archive.title')} />
      <QueryContent query={query}>
        {(summaries) => <ArchivedPlans summaries={summaries} />}
      </QueryContent>
    </Screen>
  );
}
