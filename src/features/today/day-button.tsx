import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radii } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import type { JournalEntry } from '@/data/journal/journal-entry';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { parseCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { DayMarkIcons, getDayMarks } from './day-marks';

interface DayButtonProps {
  date: CalendarDate;
  entry: JournalEntry | undefined;
  /** In a `week`, a completed day shows a check mark in place of its number. */
  variant: 'week' | 'month';
  isSelected: boolean;
  onPress: (date: CalendarDate) => void;
}

export function DayButton({
  date,
  entry,
  variant,
  isSelected,
  onPress,
}: DayButtonProps): ReactNode {
  const { t } = useTranslation('today');
  const { colors } = useTheme();
  const formatDate = useDateFormatter();

  const marks = getDayMarks(entry);
  const isCompleted = marks.includes('completed');
  const isCheckOnly = isCompleted && variant === 'week';
  const labels = [formatDate(date, 'full'), ...marks.map((mark) => t(`marks.${mark}`))];

  return (
    <Touchable
      aria-label={labels.join(t('marks.separator'))}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={styles.button}
    >
      <View
        style={[
          styles.circle,
          isCompleted && { backgroundColor: colors.accentContainer },
          isSelected && { borderWidth: 2, borderColor: colors.primary },
        ]}
      >
        {isCheckOnly ? (
          <Icon name="check" size={16} color="accent" />
        ) : (
          <Text
            variant="control"
            maxFontSizeMultiplier={1.4}
            style={isSelected && { fontWeight: '700', color: colors.primary }}
          >
            {parseCalendarDate(date).getDate()}
          </Text>
        )}
      </View>
      <DayMarkIcons marks={isCheckOnly ? [] : marks} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 1, paddingTop: 3 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
