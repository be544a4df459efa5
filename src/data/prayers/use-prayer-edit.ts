import { useRef } from 'react';

import { useAutosave } from '@/data/autosave/use-autosave';
import type { Autosave } from '@/data/autosave/use-autosave';
import { useEditorExit } from '@/data/autosave/use-editor-exit';
import { useRecordsMutation } from '@/data/query/record-hooks';
import { isBlankText } from '@/lib/blank-text';

import { useDeletePrayer } from './prayer-hooks';
import { hasPrayerText } from './prayer-item';
import type { PrayerItem, PrayerText } from './prayer-item';
import { savePrayerText } from './prayer-queries';

interface PrayerEdit {
  title: Autosave;
  detail: Autosave;
  /** True if the item is stored but both fields are blank, so that leaving deletes it. */
  isEmptied: boolean;
  /** The item is deleted when the editor unmounts. */
  requestDeletion: () => void;
}

const textFields = ['title', 'detail'] as const;

function usePrayerAutosave(prayer: PrayerItem, field: keyof PrayerText): Autosave {
  return useAutosave({
    table: 'prayers',
    fieldKey: `${prayer.id} ${field}`,
    storedText: prayer[field],
    writeText: (transaction, text) => savePrayerText(transaction, prayer, { [field]: text }),
  });
}

/** Manages one visit to the editor. `isStored` is false until a new item is first saved. */
export function usePrayerEdit(prayer: PrayerItem, isStored: boolean): PrayerEdit {
  const title = usePrayerAutosave(prayer, 'title');
  const detail = usePrayerAutosave(prayer, 'detail');
  const editedText = { title: title.text, detail: detail.text };
  const isEmptied = isStored && !hasPrayerText(editedText);

  const isDeletionRequestedRef = useRef(false);
  const { mutate: deletePrayer } = useDeletePrayer();
  const { mutate: saveText } = useRecordsMutation(['prayers'], (transaction, text: PrayerText) =>
    savePrayerText(transaction, prayer, text)
  );

  useEditorExit(async () => {
    if (isEmptied || isDeletionRequestedRef.current) {
      await Promise.all([title.discardDraft(), detail.discardDraft()]);
      const undoText = isEmptied ? { title: title.undoText, detail: detail.undoText } : editedText;
      deletePrayer({ ...prayer, ...undoText });
      return;
    }

    // Autosave does not clear a field while the other one is blank.
    const hasUnsavedBlankField = textFields.some(
      (field) => isBlankText(editedText[field]) && !isBlankText(prayer[field])
    );
    if (hasUnsavedBlankField) saveText(editedText);
  });

  return {
    title,
    detail,
    isEmptied,
    requestDeletion() {
      isDeletionRequestedRef.current = true;
    },
  };
}
