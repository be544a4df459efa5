import { useEffect, useEffectEvent } from 'react';

/** Calls the latest `onExit` when the editor unmounts, whichever gesture or button closed it. */
export function useEditorExit(onExit: () => Promise<void>): void {
  const handleExit = useEffectEvent(onExit);
  useEffect(() => () => void handleExit(), []);
}
