import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import type { Plan } from '@/data/plans/plan';

interface PlanMenuProps {
  plan: Plan;
  onChangeStatus: (status: Plan['status']) => void;
  onDelete: () => void;
}

export function PlanMenu({ plan, onChangeStatus, onDelete }: PlanMenuProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const [overlay, setOverlay] = useState<'menu' | 'deleteDialog' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const isArchived = plan.status === 'archived';

  const openEditor = (): void => {
    closeOverlay();
    router.navigate({ pathname: '/plans/[id]/edit', params: { id: plan.id } });
  };

  const toggleStatus = (): void => {
    closeOverlay();
    onChangeStatus(isArchived ? 'active' : 'archived');
  };

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('actions.menu')}
        onPress={() => setOverlay('menu')}
      />
      <Sheet isOpen={overlay === 'menu'} title={t('actions.menu')} onClose={closeOverlay}>
        <View>
          <ListRow icon="edit-2" title={t('actions.edit')} onPress={openEditor} />
          <ListRow
            icon={isArchived ? 'rotate-ccw' : 'archive'}
            title={t(isArchived ? 'actions.restore' : 'actions.archive')}
            trailing={null}
            onPress={toggleStatus}
          />
          <ListRow
            icon="trash-2"
            title={t('actions.deletePlan')}
            isDestructive
            trailing={null}
            onPress={() => setOverlay('deleteDialog')}
          />
        </View>
      </Sheet>
      <ConfirmDialog
        isOpen={overlay === 'deleteDialog'}
        title={t('delete.title')}
        message={t('delete.message', { name: plan.name })}
        confirmLabel={t('common:actions.delete')}
        onConfirm={onDelete}
        onClose={closeOverlay}
      />
    </>
  );
}
