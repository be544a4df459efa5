import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/services-context';
import { useRecordsMutation } from '@/data/query/record-hooks';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { i18n } from '@/i18n/i18n';
import { isBlankText } from '@/lib/blank-text';
import type { Database, SqlExecutor } from '@/lib/database/database';
import type { RecordTable } from '@/lib/database/records-database';
import { showToast } from '@/lib/toast';

import { DraftStore } from './draft-store';
import { useInputText } from './use-input-text';

interface AutosaveOptions {
  table: RecordTable;
  /** Identifies the record and column within `table`. It must not change while mounted. */
  fieldKey: string;
  storedText: string;
  /** Writes this column only, creating the record if necessary. It may run after unmounting. */
  writeText: (transaction: SqlExecutor, text: string) => Promise<void>;
}

type AutosaveStatus = 'empty' | 'saving' | 'saved' | 'failed';

export interface Autosave {
  /** The text in the input, saved or not. */
  text: string;
  /** What Undo restores while `text` is blank. */
  undoText: string;
  status: AutosaveStatus;
  /** The input's `key`. It changes only when the text is changed from outside the input. */
  inputKey: string;
  inputProps: { text: string; onChangeText: (text: string) => void };
  /** Replaces the text with `undoText`. */
  restoreText: () => void;
  /** Writes any unsaved edit immediately. Resolves to false if the write fails. */
  saveDraft: () => Promise<boolean>;
  /** Drops any unsaved edit. Await it before deleting or reverting the record. */
  discardDraft: () => Promise<void>;
}

const draftStores = new WeakMap<Database, DraftStore>();

function getDraftStore(database: Database): DraftStore {
  const store = draftStores.get(database) ?? new DraftStore();
  draftStores.set(database, store);
  return store;
}

async function saveOrShowFailure(store: DraftStore, key: string): Promise<void> {
  if (await store.saveDraft(key)) return;
  showToast({
    tone: 'error',
    message: i18n.t('autosave.failedAfterLeaving'),
    action: { label: i18n.t('actions.retry'), onPress: () => void saveOrShowFailure(store, key) },
  });
}

function getStatus(draft: { hasFailed: boolean } | undefined, text: string): AutosaveStatus {
  if (draft) return draft.hasFailed ? 'failed' : 'saving';
  return isBlankText(text) ? 'empty' : 'saved';
}

/** Saves one text column while it is typed, on leaving the screen and on leaving the app. */
export function useAutosave({ table, fieldKey, storedText, writeText }: AutosaveOptions): Autosave {
  const store = getDraftStore(useServices().recordsDatabase);
  const key = `${table} ${fieldKey}`;
  const { mutateAsync } = useRecordsMutation(
    [table],
    // On iOS, expo-sqlite reads a column only up to its first NUL, which pasted text can contain.
    (transaction, draftText: string) => writeText(transaction, draftText.replaceAll('\0', '')),
    { meta: { errorMessage: null } }
  );

  // A covered screen ignores the draft, or its input would remount on another editor's keystrokes.
  const isFocused = useIsFocused();
  const draft = useStore(store.drafts, (drafts) => (isFocused ? drafts[key] : undefined));
  const { text, undoText, revision, setTypedText } = useInputText(storedText, draft?.text);

  useFocusEffect(useCallback(() => () => void saveOrShowFailure(store, key), [store, key]));

  useAppStateChange((appState) => {
    if (appState !== 'active') void store.saveDraft(key);
  });

  const onChangeText = (typedText: string): void => {
    setTypedText(typedText);
    store.editDraft(key, typedText, mutateAsync);
  };

  return {
    text,
    undoText,
    status: getStatus(draft, text),
    inputKey: `${key} ${revision}`,
    inputProps: { text, onChangeText },
    restoreText: () => store.editDraft(key, undoText, mutateAsync),
    saveDraft: () => store.saveDraft(key),
    discardDraft: () => store.discardDraft(key),
  };
}
