import type { TFunction } from 'i18next';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { FavoriteMarker, NoteMarkerOverlay } from './verse-markers';

interface VerseRowProps extends Omit<VerseContentProps, 'markers'> {
  isFavorite: boolean;
  isSelected: boolean;
  isMarked: boolean;
  hasNotes: boolean;
  /** Passed in, because `useTranslation` copies the i18next instance for each caller. */
  t: TFunction<['reader', 'notes']>;
  onSelect: (range: VerseRange) => void;
  onOpenNotes: (range: VerseRange) => void;
}

/** Without a delay, the touch that starts each scroll would dim a verse. */
const pressDelayMs = 120;

function getRowLabel({ row, mode, highlightColor, isFavorite, t }: VerseRowProps): string {
  const texts = [
    formatVerseNumbers(row.verse, row.verseEnd),
    mode !== 'english' && row.chinese?.text,
    mode !== 'chinese' && (row.english ?? t('verse.missingEnglish')),
  ];
  const parts = [
    texts.filter(Boolean).join(' '),
    highlightColor && t('verse.highlightSuffix', { color: t(`notes:colors.${highlightColor}`) }),
    isFavorite && t('verse.favoriteSuffix'),
  ];
  return parts.filter(Boolean).join('');
}

export const VerseRow = memo(function VerseRow(props: VerseRowProps): ReactNode {
  const { isFavorite, isSelected, isMarked, hasNotes, t, onSelect, onOpenNotes, ...contentProps } =
    props;
  const { colors } = useTheme();
  const { row, mode } = contentProps;
  const range = getVerseRange(row);
  const rowStyle = [styles.row, { maxWidth: getMaxRowWidth(mode) }];
  const selectionColors = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  // Records use the Chinese numbering, so a verse outside it cannot be selected.
  if (!row.chinese) {
    return (
      <View style={rowStyle}>
        <VerseContent {...contentProps} />
      </View>
    );
  }

  const renderVerse = (noteMarker?: ReactNode): ReactNode => (
    <Touchable
      testID={`verse-${row.verse}`}
      aria-label={getRowLabel(props)}
      aria-selected={isSelected}
      unstable_pressDelay={pressDelayMs}
      style={rowStyle}
      onPress={() => onSelect(range)}
    >
      {isMarked && <TargetMark />}
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection, selectionColors]} />}
      <VerseContent
        {...contentProps}
        markers={
          <>
            {isFavorite && <FavoriteMarker />}
            {noteMarker}
          </>
        }
      />
    </Touchable>
  );

  if (!hasNotes) return renderVerse();
  return (
    <NoteMarkerOverlay
      label={t('verse.notes', { verse: formatVerseNumbers(row.verse, row.verseEnd) })}
      onPress={() => onOpenNotes(range)}
    >
      {renderVerse}
    </NoteMarkerOverlay>
  );
});

const styles = StyleSheet.create({
  row: {
    ...rowPadding,
    width: '100%',
    minHeight: minTouchTarget,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingVertical: 5,
  },
  selection: { borderLeftWidth: 3 },
});
