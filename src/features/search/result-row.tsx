import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReadingText } from '@/components/reading-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { scriptureFonts } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useTheme } from '@/contexts/theme-context';
import type { SearchResult } from '@/data/search/search-hooks';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';

interface ResultRowProps {
  result: SearchResult;
  onPress: () => void;
}

export const resultTextScale = 0.9;

export function ResultRow({ result, onPress }: ResultRowProps): ReactNode {
  const { colors } = useTheme();
  const { script } = useLocale();
  const { formatRange } = useReferenceFormatter();
  const hitStyle = {
    backgroundColor: colors.primaryContainer,
    fontFamily: scriptureFonts[script].bold,
  };

  return (
    <Touchable style={[styles.row, { borderColor: colors.border }]} onPress={onPress}>
      <Text variant="label" color="accent">
        {formatRange(result.range)}
      </Text>
      <ReadingText scale={resultTextScale}>
        {result.segments.map(({ text, isHit }, index) =>
          isHit ? (
            <ReadingText
              key={index}
              scale={resultTextScale}
              color="primary"
              isInline
              style={hitStyle}
            >
              {text}
            </ReadingText>
          ) : (
            text
          )
        )}
      </ReadingText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, borderTopWidth: 1 },
});
