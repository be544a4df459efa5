import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenList } from '@/components/screen-list';
import { groupHistoryByDay } from '@/data/history/history-days';
import { useClearHistory, useHistory } from '@/data/history/history-hooks';
import type { HistoryItem } from '@/data/history/history-item';
import { openTab } from '@/lib/navigation';

import { HistoryDayCard } from './history-day-card';

function HistoryList({ items }: { items: HistoryItem[] }): ReactNode {
  const { t } = useTranslation('reader');

  if (items.length === 0) {
    return (
      <EmptyState
        icon="clock"
        preset="sea"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={{ label: t('history.emptyAction'), onPress: () => openTab('/bible') }}
      />
    );
  }
  return (
    <ScreenList
      data={groupHistoryByDay(items)}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => <HistoryDayCard {...item} />}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation(['reader', 'common']);
  const historyQuery = useHistory();
  const { mutate: clearHistory } = useClearHistory();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <StackHeader title={t('history.title')}>
        {Boolean(historyQuery.data?.length) && (
          <IconButton
            icon="trash-2"
            size={20}
            label={t('common:actions.clear')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </StackHeader>
      <QueryContent query={historyQuery}>{(items) => <HistoryList items={items} />}</QueryContent>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('history.clearTitle')}
        message={t('history.clearMessage')}
        confirmLabel={t('history.clearConfirm')}
        onConfirm={clearHistory}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
