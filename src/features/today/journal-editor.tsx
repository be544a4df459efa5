import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TextInputProps } from 'react-native';

import { Chip } from '@/components/chip';
import { QueryContent } from '@/components/query-content';
import { SaveStatus } from '@/components/save-status';
import { TextField } from '@/components/text-field';
import { useJournalAutosave, useJournalEntry } from '@/data/journal/journal-hooks';
import { isBlankText } from '@/lib/blank-text';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { SectionHeading } from './section-heading';

interface JournalEditorProps extends Pick<TextInputProps, 'onFocus' | 'onBlur'> {
  date: CalendarDate;
}

function JournalField({
  date,
  storedText,
  ...props
}: JournalEditorProps & { storedText: string }): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const autosave = useJournalAutosave(date, storedText);
  const isEmptied = isBlankText(autosave.text) && !isBlankText(autosave.undoText);

  return (
    <>
      <SectionHeading title={t('journal.title')}>
        {isEmptied ? (
          <Chip icon="rotate-ccw" label={t('journal.restore')} onPress={autosave.restoreText} />
        ) : (
          <SaveStatus autosaves={[autosave]} />
        )}
      </SectionHeading>
      <TextField
        key={autosave.inputKey}
        {...props}
        {...autosave.inputProps}
        label={t('journal.title')}
        isLabelHidden
        placeholder={t('journal.placeholder')}
        // Below a long entry, the status in the heading is off screen.
        error={autosave.status === 'failed' ? t('common:errors.write') : undefined}
        multiline
        scrollEnabled={false}
        style={styles.input}
      />
    </>
  );
}

/** Renders no input until the entry is read, so typing cannot replace text that is not shown. */
export function JournalEditor(props: JournalEditorProps): ReactNode {
  const entryQuery = useJournalEntry(props.date);
  return (
    <QueryContent query={entryQuery}>
      {(entry) => <JournalField {...props} storedText={entry?.text ?? ''} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 136 },
});
