import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { TabHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { BookGrid } from '@/components/picker/book-grid';
import { ReferencePicker } from '@/components/picker/reference-picker';
import { TestamentPicker } from '@/components/picker/testament-picker';
import { Screen, ScreenScrollView } from '@/components/screen';
import type { PlanSegment } from '@/data/plans/plan';
import { countVerses, createBookSegment, createRangeSegment } from '@/data/plans/plan-passages';
import { getTestament } from '@/lib/scripture/books';
import type { ChapterReference } from '@/lib/scripture/reference';

export type PickerTarget = 'book' | keyof PlanSegment;

interface SegmentPickerProps {
  target: PickerTarget;
  currentChapter?: ChapterReference;
  /** `isComplete` is true for a whole book or a typed range, which has its own end. */
  onSelect: (selection: PlanSegment, isComplete: boolean) => void;
  onClose: () => void;
}

interface WholeBookPickerProps {
  /** Selects the testament that is shown first. */
  initialBook?: number;
  onSelect: (book: number) => void;
}

function WholeBookPicker({ initialBook = 1, onSelect }: WholeBookPickerProps): ReactNode {
  const [testament, setTestament] = useState(getTestament(initialBook));
  return (
    <ScreenScrollView>
      <View>
        <TestamentPicker selectedTestament={testament} onSelect={setTestament} />
        <BookGrid
          testament={testament}
          expandedBook={null}
          renderChapters={() => null}
          onExpandedLayout={() => undefined}
          onToggleBook={onSelect}
        />
      </View>
    </ScreenScrollView>
  );
}

/** Covers the editor while it is mounted. */
export function SegmentPicker({
  target,
  currentChapter,
  onSelect,
  onClose,
}: SegmentPickerProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const selectBook = (book: number): void => onSelect(createBookSegment(book), true);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Screen>
        <TabHeader title={t(`editor.pickerTitles.${target}`)}>
          <IconButton icon="x" label={t('common:actions.close')} onPress={onClose} />
        </TabHeader>
        {target === 'book' ? (
          <WholeBookPicker initialBook={currentChapter?.book} onSelect={selectBook} />
        ) : (
          <ReferencePicker
            key={target}
            currentChapter={currentChapter}
            onSelectBook={selectBook}
            onSelect={(range, unit) =>
              onSelect(createRangeSegment(range), unit === 'verse' && countVerses([range]) > 1)
            }
          />
        )}
      </Screen>
    </Modal>
  );
}
