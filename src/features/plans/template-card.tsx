import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radii } from '@/constants/layout';
import { measureTotalAmount } from '@/data/plans/plan-amounts';
import { planTemplates } from '@/data/plans/plan-templates';
import type { PlanTemplateId } from '@/data/plans/plan-templates';

import { getPlanArtwork } from './plan-artwork';
import { usePaceLabel } from './use-pace-label';

interface TemplateCardProps {
  templateId: PlanTemplateId;
  onPress: () => void;
}

const maxTwoColumnFontScale = 1.3;

export function TemplateCard({ templateId, onPress }: TemplateCardProps): ReactNode {
  const { t } = useTranslation('plans');
  const { fontScale } = useWindowDimensions();
  const template = planTemplates[templateId];
  const paceLabel = usePaceLabel(measureTotalAmount(template), template.days);
  const flexBasis = fontScale > maxTwoColumnFontScale ? '100%' : '40%';

  return (
    <Touchable onPress={onPress} style={[styles.card, { flexBasis }]}>
      <Artwork preset={getPlanArtwork(templateId)} style={styles.artwork}>
        <Text variant="heading" style={styles.name}>
          {t(`templates.${templateId}.name`)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {paceLabel}
        </Text>
      </Artwork>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  artwork: {
    flexGrow: 1,
    padding: 14,
    paddingRight: 8,
    paddingBottom: 92,
    borderRadius: radii.card,
  },
  name: { fontSize: 17, lineHeight: 24 },
});
