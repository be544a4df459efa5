import type { TFunction } from 'i18next';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { minTouchTarget } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { getVerseRange } from '@/data/scripture/verse';
import { formatVerseNumbers } from '@/lib/scripture/format-reference';
import type { VerseRange } from '@/lib/scripture/reference';

import { getMaxRowWidth, rowPadding } from './reader-layout';
import { TargetMark } from './target-mark';
import { VerseContent } from './verse-content';
import type { VerseContentProps } from './verse-content';

interface VerseRowProps extends VerseContentProps {
  isSelected: boolean;
  isMarked: boolean;
  hasNotes: boolean;
  onSelect: (range: VerseRange) => void;
  onOpenNotes: (range: VerseRange) => void;
}

/** Without a delay, the touch that starts each scroll would dim a verse. */
const pressDelayMs = 120;

function getRowLabel(props: VerseContentProps, t: TFunction<['reader', 'notes']>): string {
  const { row, mode, highlightColor, isFavorite } = props;
  const texts = [
    formatVerseNumbers(row.verse, row.verseEnd),
    mode !== 'english' && row.chinese?.text,
    mode !== 'chinese' && (row.english ?? t('verse.missingEnglish')),
  ];
  const parts = [
    texts.filter(Boolean).join(' '),
    highlightColor && t('verse.highlighted', { color: t(`notes:colors.${highlightColor}`) }),
    isFavorite && t('actions.favorited'),
  ];
  return parts.filter(Boolean).join(t('verse.labelSeparator'));
}

export const VerseRow = memo(function VerseRow({
  isSelected,
  isMarked,
  hasNotes,
  onSelect,
  onOpenNotes,
  ...contentProps
}: VerseRowProps): ReactNode {
  const { t } = useTranslation(['reader', 'notes']);
  const { colors } = useTheme();
  const { row, mode } = contentProps;
  const range = getVerseRange(row);
  const selectionColors = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <View testID={`verse-${row.verse}`} style={[styles.row, { maxWidth: getMaxRowWidth(mode) }]}>
      {isMarked && <TargetMark />}
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection, selectionColors]} />}
      {/* Records use the Chinese numbering, so a verse outside it cannot be selected. */}
      {row.chinese ? (
        <Touchable
          aria-label={getRowLabel(contentProps, t)}
          aria-selected={isSelected}
          unstable_pressDelay={pressDelayMs}
          style={styles.content}
          onPress={() => onSelect(range)}
        >
          <VerseContent {...contentProps} />
        </Touchable>
      ) : (
        <View style={styles.content}>
          <VerseContent {...contentProps} />
        </View>
      )}
      {hasNotes && (
        <IconButton
          icon="file-text"
          size={16}
          color="accent"
          label={t('verse.notes', { verse: formatVerseNumbers(row.verse, row.verseEnd) })}
          style={styles.noteMarker}
          onPress={() => onOpenNotes(range)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { width: '100%', alignSelf: 'center' },
  content: {
    ...rowPadding,
    minHeight: minTouchTarget,
    justifyContent: 'center',
    paddingVertical: 5,
  },
  selection: { borderLeftWidth: 3 },
  noteMarker: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    paddingRight: 9,
  },
});
