import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ChipGroup } from '@/components/chip-group';
import { StackHeader } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen, ScreenColumn } from '@/components/screen';
import { minTabletWidth, spacing } from '@/constants/layout';
import type { ProphecyGroup } from '@/data/topics/prophecy';
import { useProphecyGroups } from '@/data/topics/topic-hooks';

import { ProphecyList } from './prophecy-list';

function ProphecyIndex({ groups }: { groups: ProphecyGroup[] }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isPhone = Math.min(width, height) < minTabletWidth;
  const [groupIndex, setGroupIndex] = useState(0);
  const group = groups[groupIndex];

  return (
    <>
      <ScreenColumn style={styles.filters}>
        <ScrollView horizontal={isPhone} bounces={isPhone} showsHorizontalScrollIndicator={false}>
          <ChipGroup
            values={[...groups.keys()]}
            selectedValue={groupIndex}
            getLabel={(index) => groups[index]?.title ?? ''}
            style={[styles.chips, isPhone && styles.singleRow]}
            onSelect={setGroupIndex}
          />
        </ScrollView>
      </ScreenColumn>
      {group && <ProphecyList key={group.id} group={group} groupIndex={groupIndex} />}
    </>
  );
}

export function PropheciesScreen(): ReactNode {
  const { t } = useTranslation('topics');
  const query = useProphecyGroups();

  return (
    <Screen>
      <StackHeader title={t('prophecies.title')} />
      <QueryContent query={query}>{(groups) => <ProphecyIndex groups={groups} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: 0, paddingBottom: spacing.xs },
  chips: { paddingHorizontal: spacing.screen },
  singleRow: { flexWrap: 'nowrap' },
});
