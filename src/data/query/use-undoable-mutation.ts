import type { UseMutationResult } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import type { SqlExecutor } from '@/lib/database/database';
import type { RecordTable } from '@/lib/database/records-database';
import { showToast, showUndoToast } from '@/lib/toast';

import { useRecordsMutation } from './record-hooks';

export type UndoWrite = (transaction: SqlExecutor) => Promise<void>;

interface UndoOffer {
  message: string;
  undoWrite: UndoWrite;
}

export type UndoableMutation<Variables> = UseMutationResult<UndoOffer | null, Error, Variables>;

/** Like `useRecordsMutation`. Unless `writeRecords` returns null, a toast then offers Undo. */
export function useUndoableMutation<Variables>(
  tables: readonly RecordTable[],
  writeRecords: (transaction: SqlExecutor, variables: Variables) => Promise<UndoOffer | null>
): UndoableMutation<Variables> {
  const { mutateAsync: writeUndo } = useRecordsMutation(
    tables,
    (transaction, undoWrite: UndoWrite) => undoWrite(transaction),
    { meta: { errorMessage: null } }
  );

  // `undoWrite` holds the only copy of a deleted record, so its failure must offer Retry.
  const runUndo = (undoWrite: UndoWrite): void => {
    writeUndo(undoWrite).catch(() =>
      showToast({
        tone: 'error',
        message: i18n.t('errors.write'),
        action: { label: i18n.t('actions.retry'), onPress: () => runUndo(undoWrite) },
      })
    );
  };

  return useRecordsMutation(tables, writeRecords, {
    onSuccess(offer) {
      if (offer) showUndoToast(offer.message, () => runUndo(offer.undoWrite));
    },
  });
}
