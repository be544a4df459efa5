import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useJournalEntry } from '@/data/journal/journal-hooks';
import type { CalendarDate } from '@/lib/dates/calendar-date';

interface JournalPreviewProps {
  date: CalendarDate;
  onPress: () => void;
}

function PreviewCard({ text, onPress }: { text: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation('today');
  // A card that appeared or disappeared after an autosave would move the focused input below it.
  const [isVisible] = useState(text !== '');
  if (!isVisible) return null;

  return (
    <Card onPress={onPress} style={styles.card}>
      <IconBadge icon="edit-3" />
      <View style={styles.text}>
        <Text variant="strong">{t('journal.preview')}</Text>
        <Text variant="control" color="textSecondary" numberOfLines={1}>
          {text}
        </Text>
      </View>
      <Icon name="arrow-down" size={18} color="textSecondary" />
    </Card>
  );
}

/** A shortcut to the text of an existing entry, which is several screens further down. */
export function JournalPreview({ date, onPress }: JournalPreviewProps): ReactNode {
  const { data: entry, isSuccess } = useJournalEntry(date);
  return isSuccess && <PreviewCard text={entry?.text.trim() ?? ''} onPress={onPress} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
