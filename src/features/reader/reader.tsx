import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayerChapterChange } from '@/data/audio/player-hooks';
import { useRecordHistory } from '@/data/history/history-hooks';
import { VerseNotesSheet } from '@/features/notes/verse-notes-sheet';
import { StudySheet } from '@/features/study/study-sheet';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { isSameChapter } from '@/lib/scripture/reference';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';

import { ChapterLoader } from './chapter-loader';
import { IndexPane } from './index-pane';
import { ReaderHeader } from './reader-header';
import { useEffectiveDisplayMode } from './reader-layout';
import { openBibleTab } from './reader-navigation';
import type { ReaderTarget } from './reader-target';
import { ReturnChip, returnChipInset } from './return-chip';
import { useReaderLocation } from './use-reader-location';

interface ReaderProps {
  /** The reader jumps whenever this changes. Null continues from the saved position. */
  target: ReaderTarget | null;
  /** True above another screen, false in the Bible tab. */
  isPushed: boolean;
  /** The passage that a plan assigns, whose bounds are drawn in the text. */
  planPassage?: VerseRange;
  /** Fixed below the text. */
  children?: ReactNode;
}

/** A component of its own, so that the states of its mutation do not render the reader. */
function HistoryRecorder({ reference }: { reference: ChapterReference }): ReactNode {
  useRecordHistory(reference);
  return null;
}

export function Reader({ target, isPushed, planPassage, children }: ReaderProps): ReactNode {
  const isTablet = useIsTablet();
  const mode = useEffectiveDisplayMode();
  const { location, moveTo, jumpTo, clearReturnPosition } = useReaderLocation(target);
  const [notesRange, setNotesRange] = useState<VerseRange | null>(null);
  const [studyRange, setStudyRange] = useState<VerseRange | null>(null);
  const currentChapter = { book: location.position.book, chapter: location.position.chapter };
  const returnPosition = planPassage ? null : location.returnPosition;

  usePlayerChapterChange((chapter, previousChapter) => {
    if (isSameChapter(previousChapter, currentChapter)) moveTo(chapter);
  });

  return (
    <View style={styles.panes}>
      {isTablet && <IndexPane currentChapter={currentChapter} onSelect={jumpTo} />}
      <View style={styles.fill}>
        <ReaderHeader
          reference={currentChapter}
          isEnglishShown={mode !== 'chinese'}
          hasBackButton={isPushed}
        />
        <View style={styles.fill}>
          <ChapterLoader
            location={location}
            mode={mode}
            planPassage={planPassage}
            bottomInset={returnPosition ? returnChipInset : 0}
            onOpenChapter={moveTo}
            onOpenNotes={setNotesRange}
            onStudy={setStudyRange}
          />
          {returnPosition && (
            <ReturnChip
              position={returnPosition}
              onReturn={isPushed ? openBibleTab : moveTo}
              onDismiss={clearReturnPosition}
            />
          )}
        </View>
        {children}
      </View>
      <HistoryRecorder reference={currentChapter} />
      <VerseNotesSheet range={notesRange} onClose={() => setNotesRange(null)} />
      <StudySheet range={studyRange} onClose={() => setStudyRange(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
});
