import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { QueryContent } from '@/components/query-content';
import { ReadingText } from '@/components/reading-text';
import { PassageText } from '@/components/scripture/passage-text';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { createVerseQuotation } from '@/data/scripture/verse';
import { useRangeVerses } from '@/data/scripture/verse-hooks';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { openPassage } from '@/lib/navigation';
import type { VerseRange } from '@/lib/scripture/reference';

const textScale = 0.88;
const collapsedLineCount = 3;

/** The verses of a note. A range starts collapsed, which leaves room for the field and keyboard. */
export function NotePassage({ range }: { range: VerseRange }): ReactNode {
  const { t } = useTranslation('notes');
  const { colors } = useTheme();
  const { formatRange } = useReferenceFormatter();
  const versesQuery = useRangeVerses(range);
  const [isExpanded, setIsExpanded] = useState(false);
  const isExpandable = range.verseEnd > range.verseStart;

  return (
    <View style={[styles.passage, { backgroundColor: colors.accentContainer }]}>
      <View style={styles.header}>
        <Text variant="label" color="accent" style={styles.reference}>
          {formatRange(range)}
        </Text>
        {isExpandable && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={20}
            color="accent"
            label={t(isExpanded ? 'editor.collapse' : 'editor.expand')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <IconButton
          icon="book-open"
          size={18}
          color="accent"
          label={t('editor.read')}
          onPress={() => openPassage(range)}
        />
      </View>
      <QueryContent query={versesQuery}>
        {(verses) =>
          isExpanded ? (
            <PassageText verses={verses} scale={textScale} />
          ) : (
            <ReadingText
              scale={textScale}
              numberOfLines={isExpandable ? collapsedLineCount : undefined}
            >
              {createVerseQuotation(verses)}
            </ReadingText>
          )
        }
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  reference: { flex: 1 },
});
