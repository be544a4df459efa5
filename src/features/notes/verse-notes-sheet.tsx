import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { QueryContent } from '@/components/query-content';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useChapterAnnotations } from '@/data/annotations/annotation-hooks';
import { getRangeNotes } from '@/data/annotations/chapter-annotations';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import type { VerseRange } from '@/lib/scripture/reference';

import { openNewNote, openNote } from './note-navigation';
import { RecordHeading } from './record-heading';

interface VerseNotesSheetProps {
  /** The verse whose notes are listed. Null closes the sheet. */
  range: VerseRange | null;
  onClose: () => void;
}

function OpenSheet({ range, onClose }: VerseNotesSheetProps & { range: VerseRange }): ReactNode {
  const { t } = useTranslation('notes');
  const { formatRange } = useReferenceFormatter();
  const annotationsQuery = useChapterAnnotations(range);

  const editNote = (id: string): void => {
    onClose();
    openNote(id);
  };

  const addNote = (): void => {
    onClose();
    openNewNote(range);
  };

  return (
    <Sheet isOpen title={t('sheet.title')} onClose={onClose}>
      <QueryContent query={annotationsQuery}>
        {({ notes }) =>
          getRangeNotes(notes, range).map((note) => (
            <Card key={note.id} style={styles.note} onPress={() => editNote(note.id)}>
              <RecordHeading kind="note" title={formatRange(note)} timestamp={note.updatedAt} />
              <Text numberOfLines={8}>{note.text.trim()}</Text>
            </Card>
          ))
        }
      </QueryContent>
      <Button variant="secondary" icon="plus" label={t('sheet.add')} onPress={addNote} />
    </Sheet>
  );
}

export function VerseNotesSheet({ range, onClose }: VerseNotesSheetProps): ReactNode {
  return range && <OpenSheet range={range} onClose={onClose} />;
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm },
});
