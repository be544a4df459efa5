import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { playSelectionHaptic } from '@/lib/haptics';
import type { VerseRange } from '@/lib/scripture/reference';

import { updateSelection } from './selection';

interface SelectionControls {
  selectedRange: VerseRange | null;
  toggleVerse: (range: VerseRange) => void;
  clearSelection: () => void;
}

export function useSelection(): SelectionControls {
  const [selectedRange, setSelectedRange] = useState<VerseRange | null>(null);
  const clearSelection = useCallback(() => setSelectedRange(null), []);

  const toggleVerse = useCallback((range: VerseRange) => {
    playSelectionHaptic();
    setSelectedRange((selection) => updateSelection(selection, range));
  }, []);

  // The action bar is drawn above every route, so it must close when another screen opens.
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  return { selectedRange, toggleVerse, clearSelection };
}
