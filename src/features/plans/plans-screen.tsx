import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { LinkCard } from '@/components/link-card';
import { QueryContent } from '@/components/query-content';
import { Screen, ScreenScrollView } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { usePlanSummaries } from '@/data/plans/plan-hooks';
import type { PlanSummary } from '@/data/plans/plan-queries';
import { planTemplateIds } from '@/data/plans/plan-templates';
import type { PlanTemplateId } from '@/data/plans/plan-templates';
import { openPlan } from '@/lib/plan-navigation';

import { NewPlanSheet } from './new-plan-sheet';
import { PlanCard } from './plan-card';
import { TemplateCard } from './template-card';

function openNewPlan(templateId?: PlanTemplateId): void {
  router.navigate({ pathname: '/plans/new', params: { templateId } });
}

function ActivePlans({ summaries }: { summaries: PlanSummary[] }): ReactNode {
  const { t } = useTranslation('plans');
  if (summaries.length === 0) return <Text color="textSecondary">{t('list.empty')}</Text>;

  return (
    <>
      <Text role="heading" variant="label" color="accent">
        {t('list.active')}
      </Text>
      {summaries.map((summary) => (
        <PlanCard
          key={summary.plan.id}
          summary={summary}
          onPress={() => openPlan(summary.plan.id)}
        />
      ))}
    </>
  );
}

function UnusedTemplates({ summaries }: { summaries: PlanSummary[] }): ReactNode {
  const templateIds = planTemplateIds.filter(
    (id) => !summaries.some(({ plan, nextDate }) => plan.templateId === id && nextDate !== null)
  );
  if (templateIds.length === 0) return null;

  return (
    <View style={styles.templates}>
      {templateIds.map((id) => (
        <TemplateCard key={id} templateId={id} onPress={() => openNewPlan(id)} />
      ))}
    </View>
  );
}

export function PlansScreen(): ReactNode {
  const { t } = useTranslation('plans');
  const activeQuery = usePlanSummaries('active');
  const archivedCount = usePlanSummaries('archived').data?.length ?? 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <TabHeader title={t('title')}>
        <IconButton
          icon="plus"
          color="primary"
          background="primaryContainer"
          label={t('list.new')}
          onPress={() => setIsSheetOpen(true)}
        />
      </TabHeader>
      <QueryContent query={activeQuery}>
        {(summaries) => (
          <ScreenScrollView>
            <ActivePlans summaries={summaries} />
            <SectionLabel>{t('list.start')}</SectionLabel>
            <UnusedTemplates summaries={summaries} />
            <LinkCard
              icon="sliders"
              title={t('list.custom')}
              description={t('list.customDescription')}
              onPress={() => openNewPlan()}
            />
            {archivedCount > 0 && (
              <LinkCard
                icon="archive"
                tone="accent"
                title={t('archive.title')}
                description={t('archive.count', { count: archivedCount })}
                onPress={() => router.navigate('/plans/archive')}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
      <NewPlanSheet
        isOpen={isSheetOpen}
        onSelect={openNewPlan}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  templates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
