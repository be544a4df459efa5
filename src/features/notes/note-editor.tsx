import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EditorHeader } from '@/components/editor-header';
import { Notice } from '@/components/notice';
import { SaveStatus } from '@/components/save-status';
import { Screen, ScreenScrollView } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { minTouchTarget, spacing } from '@/constants/layout';
import type { Note } from '@/data/annotations/annotation';
import { useNoteEdit } from '@/data/annotations/note-hooks';
import type { NoteExitAction } from '@/data/annotations/note-hooks';
import { goBack } from '@/lib/navigation';
import type { VerseRange } from '@/lib/scripture/reference';

import { NotePassage } from './note-passage';

interface NoteEditorProps {
  id: string;
  range: VerseRange;
  storedNote: Note | null;
}

export function NoteEditor({ id, range, storedNote }: NoteEditorProps): ReactNode {
  const { t } = useTranslation('notes');
  const { autosave, hasChanges, isEmptied, setExitAction } = useNoteEdit(id, range, storedNote);

  const leaveEditor = (action: NoteExitAction): void => {
    setExitAction(action);
    goBack();
  };

  return (
    <Screen>
      <EditorHeader
        title={t('editor.title')}
        autosaves={[autosave]}
        deleteAction={
          storedNote && { label: t('editor.delete'), onPress: () => leaveEditor('delete') }
        }
      />
      <ScreenScrollView>
        <NotePassage range={range} />
        <TextField
          key={autosave.inputKey}
          {...autosave.inputProps}
          multiline
          scrollEnabled={false}
          autoFocus={storedNote === null}
          isLabelHidden
          label={t('editor.label')}
          placeholder={t('editor.placeholder')}
          style={styles.input}
        />
        {isEmptied && <Notice message={t('editor.emptied')} />}
        <View style={styles.footer}>
          {!isEmptied && <SaveStatus autosaves={[autosave]} />}
          {hasChanges && (
            <Button
              variant="plain"
              icon="rotate-ccw"
              label={t('editor.discard')}
              style={styles.discard}
              onPress={() => leaveEditor('discard')}
            />
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 168 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: -spacing.sm },
  discard: {
    flexShrink: 1,
    minHeight: minTouchTarget,
    marginLeft: 'auto',
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
  },
});
