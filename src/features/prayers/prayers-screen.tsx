import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/chip-group';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { QueryContent } from '@/components/query-content';
import { Screen, ScreenColumn } from '@/components/screen';
import { ScreenList } from '@/components/screen-list';
import { spacing } from '@/constants/layout';
import { useDeletePrayer, usePrayers } from '@/data/prayers/prayer-hooks';
import { prayerStatuses } from '@/data/prayers/prayer-item';
import type { PrayerItem, PrayerStatus } from '@/data/prayers/prayer-item';
import { useToday } from '@/hooks/use-today';

import { PrayerCard } from './prayer-card';
import { statusAppearances } from './status-appearances';

export function PrayersScreen(): ReactNode {
  const { t } = useTranslation('prayers');
  const today = useToday();
  const query = usePrayers();
  const { mutate: deletePrayer } = useDeletePrayer();
  const [selectedStatus, setSelectedStatus] = useState<PrayerStatus>('praying');

  const filterPrayers = (status: PrayerStatus): PrayerItem[] =>
    query.data?.filter((prayer) => prayer.status === status) ?? [];

  const getFilterLabel = (status: PrayerStatus): string => {
    const label = t(`statuses.${status}`);
    const prayerCount = filterPrayers(status).length;
    return prayerCount === 0 ? label : `${label} ${prayerCount}`;
  };

  const addPrayer = (): void => {
    setSelectedStatus('praying');
    router.navigate('/prayers/new');
  };

  const prayers = filterPrayers(selectedStatus);
  const emptyState = (
    <EmptyState
      icon={statusAppearances[selectedStatus].icon}
      preset={statusAppearances[selectedStatus].preset}
      title={t(`empty.${selectedStatus}.title`)}
      message={t(`empty.${selectedStatus}.message`)}
      action={
        filterPrayers('praying').length === 0
          ? { label: t('add'), onPress: addPrayer }
          : { label: t('showPraying'), onPress: () => setSelectedStatus('praying') }
      }
    />
  );

  return (
    <Screen>
      <StackHeader title={t('title')}>
        <IconButton icon="plus" color="primary" label={t('add')} onPress={addPrayer} />
      </StackHeader>
      <ScreenColumn style={styles.filters}>
        <ChipGroup
          values={prayerStatuses}
          selectedValue={selectedStatus}
          getLabel={getFilterLabel}
          onSelect={setSelectedStatus}
        />
      </ScreenColumn>
      <QueryContent query={query}>
        {() =>
          prayers.length === 0 ? (
            emptyState
          ) : (
            <ScreenList
              key={selectedStatus}
              data={prayers}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <PrayerCard prayer={item} today={today} onDelete={() => deletePrayer(item)} />
              )}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.xs },
});
