import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/icon-badge';
import { SwipeableCard } from '@/components/swipeable-card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { PrayerPeriodText } from './prayer-period-text';
import { statusAppearances } from './status-appearances';

interface PrayerCardProps {
  prayer: PrayerItem;
  today: CalendarDate;
  onDelete: () => void;
}

export function PrayerCard({ prayer, today, onDelete }: PrayerCardProps): ReactNode {
  const { icon, tone } = statusAppearances[prayer.status];
  // The detail replaces a missing title.
  const [title, detail] = [prayer.title.trim(), prayer.detail.trim()].filter((text) => text !== '');

  return (
    <SwipeableCard
      recordId={prayer.id}
      style={styles.card}
      onPress={() => router.navigate({ pathname: '/prayers/[id]', params: { id: prayer.id } })}
      onDelete={onDelete}
    >
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="control" color="textSecondary" numberOfLines={3}>
            {detail}
          </Text>
        )}
        <PrayerPeriodText prayer={prayer} today={today} />
      </View>
    </SwipeableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
