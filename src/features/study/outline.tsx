import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadingText } from '@/components/reading-text';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { openPassage } from '@/lib/navigation';
import { splitTableRow } from '@/lib/study/reflow-text';
import type { Paragraph } from '@/lib/study/reflow-text';
import type { StrongsNumber } from '@/lib/study/strongs-number';
import { tokenizeMarkup } from '@/lib/study/tokenize-markup';

interface LinkProps {
  /** The book of a reference that names none. */
  defaultBook: number | null;
  onOpenEntry: (strongsNumber: StrongsNumber) => void;
}

const textStyle = { font: 'system', scale: 0.85 } as const;
const maxIndentLevel = 3;

function LinkedText({ text, defaultBook, onOpenEntry }: LinkProps & { text: string }): ReactNode {
  return (
    <ReadingText {...textStyle} style={styles.text}>
      {tokenizeMarkup(text, defaultBook).map((token, index) =>
        token.kind === 'text' ? (
          token.text
        ) : (
          <ReadingText
            key={index}
            {...textStyle}
            role="link"
            color="primary"
            isInline
            style={styles.link}
            onPress={() =>
              token.kind === 'reference'
                ? openPassage(token.range)
                : onOpenEntry(token.strongsNumber)
            }
          >
            {token.text}
          </ReadingText>
        )
      )}
    </ReadingText>
  );
}

function TableRow({ text, ...linkProps }: LinkProps & { text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tableRow, { backgroundColor: colors.background }]}>
      {splitTableRow(text).map((cell, index) => (
        <LinkedText key={index} {...linkProps} text={cell} />
      ))}
    </View>
  );
}

/** Reflowed commentary or dictionary text, with links to scripture and to dictionary entries. */
export function Outline({
  paragraphs,
  ...linkProps
}: LinkProps & { paragraphs: Paragraph[] }): ReactNode {
  const baseDepth = paragraphs[0]?.depth ?? 0;
  const getIndent = (depth: number): number =>
    Math.min(depth - baseDepth, maxIndentLevel) * spacing.md;

  return (
    <View>
      {paragraphs.map(({ kind, marker, text, depth }, index) =>
        kind === 'tableRow' ? (
          <TableRow key={index} {...linkProps} text={text} />
        ) : (
          <View key={index} style={[styles.paragraph, { marginLeft: getIndent(depth) }]}>
            {marker !== '' && (
              <ReadingText {...textStyle} color="accent" style={styles.marker}>
                {marker}
              </ReadingText>
            )}
            <LinkedText {...linkProps} text={text} />
          </View>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: 6, paddingVertical: spacing.xs },
  marker: { minWidth: spacing.lg, fontWeight: '700', textAlign: 'center' },
  text: { flex: 1 },
  link: { textDecorationLine: 'underline' },
  tableRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginVertical: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
