import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenColumn } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { hasLatinLetters, maxQueryLength } from '@/data/search/parse-search-query';

interface StatusLineProps {
  text: string;
  isReference: boolean;
  verseCount: number;
}

/** Always takes up one line, so that a hint does not move the results below it. */
export function StatusLine({ text, isReference, verseCount }: StatusLineProps): ReactNode {
  const { t } = useTranslation('search');
  const isTooLong = text.length > maxQueryLength;

  const getMessage = (): string => {
    if (isTooLong) return t('tooLong', { maxQueryLength });
    if (hasLatinLetters(text) && !isReference) return t('chineseOnly');
    return verseCount > 0 ? t('verseCount', { count: verseCount }) : '\u00a0';
  };

  return (
    <ScreenColumn style={styles.line}>
      <Text variant="secondary" color={isTooLong ? 'error' : 'textSecondary'} aria-live="polite">
        {getMessage()}
      </Text>
    </ScreenColumn>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.xs },
});
