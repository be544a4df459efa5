import type { UseMutationResult } from '@tanstack/react-query';

import { useRecordsMutation } from '@/data/query/record-hooks';
import { i18n } from '@/i18n/i18n';
import type { SqlExecutor } from '@/lib/database/database';
import type { RecordTable } from '@/lib/database/records-database';
import { showToast } from '@/lib/toast';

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
  const { mutate: runUndo } = useRecordsMutation(tables, (transaction, undoWrite: UndoWrite) =>
    undoWrite(transaction)
  );

  return useRecordsMutation(tables, writeRecords, {
    onSuccess(offer) {
      if (!offer) return;
      showToast({
        message: offer.message,
        action: { label: i18n.t('actions.undo'), onPress: () => runUndo(offer.undoWrite) },
      });
    },
  });
}
