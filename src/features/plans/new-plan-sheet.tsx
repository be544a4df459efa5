import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { planTemplateIds } from '@/data/plans/plan-templates';
import type { PlanTemplateId } from '@/data/plans/plan-templates';

interface NewPlanSheetProps {
  isOpen: boolean;
  /** `templateId` is undefined for a custom plan. */
  onSelect: (templateId?: PlanTemplateId) => void;
  onClose: () => void;
}

export function NewPlanSheet({ isOpen, onSelect, onClose }: NewPlanSheetProps): ReactNode {
  const { t } = useTranslation('plans');

  const selectTemplate = (templateId?: PlanTemplateId): void => {
    onClose();
    onSelect(templateId);
  };

  return (
    <Sheet isOpen={isOpen} title={t('list.new')} onClose={onClose}>
      <View>
        {planTemplateIds.map((templateId) => (
          <ListRow
            key={templateId}
            icon="book-open"
            title={t(`templates.${templateId}.name`)}
            description={t(`templates.${templateId}.description`)}
            onPress={() => selectTemplate(templateId)}
          />
        ))}
        <ListRow
          icon="sliders"
          title={t('list.custom')}
          description={t('list.customDescription')}
          onPress={() => selectTemplate()}
        />
      </View>
    </Sheet>
  );
}
