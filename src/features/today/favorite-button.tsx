import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '@/components/touchable';
import { minTouchTarget } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { useJournalEntry, useUpdateJournalEntry } from '@/data/journal/journal-hooks';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { playSelectionHaptic } from '@/lib/haptics';

// The Feather icon font has no filled heart.
const heartPath = 'M22 30.5L13.6 22.3A5.2 5.2 0 1 1 22 16.2A5.2 5.2 0 1 1 30.4 22.3Z';

export function FavoriteButton({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation('today');
  const { colors } = useTheme();
  const isFavorite = useJournalEntry(date).data?.favourite ?? false;
  const { mutate: updateEntry } = useUpdateJournalEntry();

  const toggleFavorite = (): void => {
    playSelectionHaptic();
    updateEntry({ date, changes: { favourite: !isFavorite } });
  };

  return (
    <Touchable
      aria-label={t('header.favorite')}
      aria-selected={isFavorite}
      onPress={toggleFavorite}
    >
      <Svg width={minTouchTarget} height={minTouchTarget} viewBox="0 0 44 44">
        <Path
          d={heartPath}
          fill={isFavorite ? colors.accent : 'none'}
          stroke={isFavorite ? colors.accent : colors.text}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}
