import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { hasJournalText } from '@/data/journal/journal-entry';
import type { JournalEntry } from '@/data/journal/journal-entry';

const dayMarks = ['completed', 'journaled', 'favorite'] as const;

type DayMark = (typeof dayMarks)[number];

const markIcons = {
  completed: { name: 'check', color: 'accent' },
  journaled: { name: 'edit-2', color: 'textSecondary' },
  favorite: { name: 'heart', color: 'primary' },
} as const;

export function getDayMarks(entry: JournalEntry | undefined): DayMark[] {
  if (!entry) return [];
  const flags = {
    completed: entry.completedAt !== null,
    journaled: hasJournalText(entry),
    favorite: entry.favourite,
  };
  return dayMarks.filter((mark) => flags[mark]);
}

export function DayMarkIcons({ marks }: { marks: readonly DayMark[] }): ReactNode {
  return (
    <View style={styles.icons}>
      {marks.map((mark) => (
        <Icon key={mark} {...markIcons[mark]} size={10} />
      ))}
    </View>
  );
}

export function DayMarkLegend(): ReactNode {
  const { t } = useTranslation('today');
  return (
    <View aria-hidden style={styles.legend}>
      {dayMarks.map((mark) => (
        <View key={mark} style={styles.legendItem}>
          <Icon {...markIcons[mark]} size={13} />
          <Text variant="secondary" color="textSecondary">
            {t(`marks.${mark}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  icons: { minHeight: 12, flexDirection: 'row', alignItems: 'center', gap: 2 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginTop: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
