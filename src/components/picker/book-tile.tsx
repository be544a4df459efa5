import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { scriptureFonts } from '@/constants/fonts';
import { radii } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useTheme } from '@/contexts/theme-context';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { getBook } from '@/lib/scripture/books';

interface BookTileProps {
  book: number;
  isExpanded: boolean;
  onPress: () => void;
}

const maxEnglishNameLength = 13;

export function BookTile({ book, isExpanded, onPress }: BookTileProps): ReactNode {
  const { colors } = useTheme();
  const { language, script } = useLocale();
  const { formatBook } = useReferenceFormatter();
  const { names, abbreviations } = getBook(book);
  const { english } = names.english.length > maxEnglishNameLength ? abbreviations : names;
  const tileColors = isExpanded
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      aria-label={formatBook(book)}
      aria-expanded={isExpanded}
      style={[styles.tile, tileColors]}
      onPress={onPress}
    >
      <Text
        variant="heading"
        color={isExpanded ? 'primary' : 'text'}
        style={{ fontFamily: scriptureFonts[script].bold }}
      >
        {abbreviations[script]}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.name}>
        {language === 'en' ? `${names[script]}\n${english}` : names[script]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 5,
    paddingBottom: 7,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  name: { textAlign: 'center' },
});
