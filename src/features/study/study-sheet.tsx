import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipGroup } from '@/components/chip-group';
import { Divider } from '@/components/divider';
import { FhlCredit } from '@/components/fhl-credit';
import { Sheet } from '@/components/sheet';
import { spacing } from '@/constants/layout';
import type { VerseRange } from '@/lib/scripture/reference';
import type { StrongsNumber } from '@/lib/study/strongs-number';

import { CommentaryTab } from './commentary-tab';
import { DictionaryTab } from './dictionary-tab';
import { StudyHeader } from './study-header';
import { ScrollOffsetsContext } from './study-scroll-view';
import { WordsTab } from './words-tab';

interface StudySheetProps {
  /** Null closes the sheet. */
  range: VerseRange | null;
  onClose: () => void;
}

const tabs = ['words', 'dictionary', 'commentary'] as const;

function RangeStudySheet({ range, onClose }: StudySheetProps & { range: VerseRange }): ReactNode {
  const { t } = useTranslation('study');
  const insets = useSafeAreaInsets();
  // The sheet hides while a reference is open in another reader, and returns with its state.
  const isFocused = useIsFocused();
  const [verse, setVerse] = useState(range.verseStart);
  const [tab, setTab] = useState<(typeof tabs)[number]>('words');
  const [strongsNumber, setStrongsNumber] = useState<StrongsNumber | null>(null);
  const [expandedVerse, setExpandedVerse] = useState<number | null>(null);
  const [scrollOffsets] = useState(() => new Map<string, number>());

  const openEntry = (entryNumber: StrongsNumber): void => {
    setStrongsNumber(entryNumber);
    setTab('dictionary');
  };

  const reference = { book: range.book, chapter: range.chapter, verse };
  const tabContents = {
    words: <WordsTab reference={reference} onOpenEntry={openEntry} />,
    dictionary: <DictionaryTab strongsNumber={strongsNumber} onOpenEntry={openEntry} />,
    commentary: (
      <CommentaryTab
        reference={reference}
        isExpanded={verse === expandedVerse}
        onExpand={() => setExpandedVerse(verse)}
        onOpenEntry={openEntry}
      />
    ),
  };

  return (
    <Sheet isOpen={isFocused} isFullHeight isContentDraggable={false} onClose={onClose}>
      <StudyHeader range={range} verse={verse} onChangeVerse={setVerse} onClose={onClose} />
      <ChipGroup
        values={tabs}
        selectedValue={tab}
        getLabel={(value) => t(`tabs.${value}`)}
        style={styles.tabs}
        chipStyle={styles.tab}
        onSelect={setTab}
      />
      <ScrollOffsetsContext value={scrollOffsets}>
        <View style={styles.content}>{tabContents[tab]}</View>
      </ScrollOffsetsContext>
      <View style={{ paddingBottom: insets.bottom }}>
        <Divider />
        <FhlCredit />
      </View>
    </Sheet>
  );
}

export function StudySheet({ range, onClose }: StudySheetProps): ReactNode {
  return range && <RangeStudySheet range={range} onClose={onClose} />;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  tab: { flexGrow: 1 },
  content: { flex: 1 },
});
