import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReferencePicker } from '@/components/picker/reference-picker';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import type { ChapterReference } from '@/lib/scripture/reference';

import { indexPaneWidth } from './reader-layout';
import { createReaderLink } from './reader-target';
import type { ReaderLink } from './reader-target';

interface IndexPaneProps {
  currentChapter: ChapterReference;
  onSelect: (link: ReaderLink) => void;
}

export function IndexPane({ currentChapter, onSelect }: IndexPaneProps): ReactNode {
  const { colors } = useTheme();
  const { top, left } = useSafeAreaInsets();
  // The background extends over the safe area, which `Screen` pads.
  const frame = {
    width: indexPaneWidth + left,
    marginTop: -top,
    marginLeft: -left,
    paddingTop: top + spacing.xs,
    paddingLeft: left,
  };

  return (
    <View
      style={[styles.pane, frame, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <ReferencePicker
        layout="list"
        currentChapter={currentChapter}
        onSelect={(range, unit) => onSelect(createReaderLink(range, unit))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { borderRightWidth: 1 },
});
