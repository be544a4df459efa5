import type { ReactNode } from 'react';

import type { Autosave } from '@/data/autosave/use-autosave';

import { EditorDoneButton } from './editor-done-button';
import { StackHeader } from './header';
import { IconButton } from './icon-button';

interface EditorHeaderProps {
  title: string;
  autosaves: readonly Autosave[];
  /** Null until a new record is first saved. */
  deleteAction: { label: string; onPress: () => void } | null;
}

export function EditorHeader({ title, autosaves, deleteAction }: EditorHeaderProps): ReactNode {
  return (
    <StackHeader title={title}>
      {deleteAction && (
        <IconButton {...deleteAction} icon="trash-2" size={20} color="textSecondary" />
      )}
      <EditorDoneButton autosaves={autosaves} />
    </StackHeader>
  );
}
