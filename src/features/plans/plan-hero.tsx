import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';
import type { PlanWithDays } from '@/data/plans/plan';
import { measureReadAmount } from '@/data/plans/plan-amounts';

import { getPlanArtwork } from './plan-artwork';

interface PlanHeroProps {
  templateId: string | null;
  icon?: IconName;
  title: string;
  message: string;
  /** A row above the title. */
  children?: ReactNode;
}

export function PlanHero({ templateId, icon, title, message, children }: PlanHeroProps): ReactNode {
  return (
    <Artwork preset={getPlanArtwork(templateId)} style={styles.hero}>
      {children}
      <View style={styles.titleRow}>
        {icon && <Icon name={icon} size={24} color="accent" />}
        <Text
          role="heading"
          aria-live="polite"
          variant="title"
          color="accent"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Text>{message}</Text>
    </Artwork>
  );
}

export function FinishedPlanHero({
  plan,
  days,
  children,
}: PlanWithDays & Pick<PlanHeroProps, 'children'>): ReactNode {
  const { t } = useTranslation('plans');
  const { unit, count } = measureReadAmount(days);
  const message = t('finished.message', {
    days: t('amount.days', { count: plan.days }),
    amount: t(`amount.${unit}`, { count }),
  });
  return (
    <PlanHero
      templateId={plan.templateId}
      icon="sunrise"
      title={t('finished.title')}
      message={message}
    >
      {children}
    </PlanHero>
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the text above the landscape, where the gradient is dark.
  hero: { gap: spacing.xs, padding: spacing.screen, paddingBottom: 100, borderRadius: radii.sheet },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, fontSize: 26, lineHeight: 36 },
});
