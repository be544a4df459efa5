import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/divider';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { HighlightColor } from '@/data/annotations/annotation';
import { useSetHighlight, useToggleFavorite } from '@/data/annotations/annotation-hooks';
import { getRangeColor, isFavoriteRange } from '@/data/annotations/chapter-annotations';
import type { ChapterAnnotations } from '@/data/annotations/chapter-annotations';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { playSelectionHaptic } from '@/lib/haptics';
import type { VerseRange } from '@/lib/scripture/reference';

import { ActionButton } from './action-button';
import { HighlightPicker } from './highlight-picker';
import type { Selection } from './selection-text';
import { useSelectionActions } from './use-selection-actions';

interface ActionBarProps {
  selection: Selection;
  annotations: ChapterAnnotations;
  /** Reports the height of the bar above the bottom safe area. */
  onHeightChange: (height: number) => void;
  onStudy: (range: VerseRange) => void;
  onClose: () => void;
}

/** The handle and the bottom padding that `Sheet` adds to its content. */
const sheetInsetHeight = 36;

export function ActionBar({
  selection,
  annotations,
  onHeightChange,
  onStudy,
  onClose,
}: ActionBarProps): ReactNode {
  const { t } = useTranslation(['reader', 'common']);
  const { formatRange } = useReferenceFormatter();
  const { mutate: setHighlight } = useSetHighlight();
  const { mutate: toggleFavorite } = useToggleFavorite();
  const actions = useSelectionActions(selection, onStudy);
  const { range } = selection;
  const isFavorite = isFavoriteRange(annotations.favorites, range);

  const selectColor = (color: HighlightColor | null): void => {
    playSelectionHaptic();
    setHighlight({ range, color });
    onClose();
  };

  const handleFavoritePress = (): void => {
    playSelectionHaptic();
    toggleFavorite(range);
    // Removal shows a toast with Undo, which would cover the actions.
    if (isFavorite) onClose();
  };

  return (
    <Sheet isOpen backdrop="none" onClose={onClose}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height + sheetInsetHeight)}
      >
        <View style={styles.header}>
          <Text role="heading" aria-live="polite" variant="strong" style={styles.reference}>
            {formatRange(range)}
          </Text>
          <IconButton icon="x" size={20} label={t('common:actions.close')} onPress={onClose} />
        </View>
        <View style={styles.controls}>
          <HighlightPicker
            selectedColor={getRangeColor(annotations.highlights, range)}
            onSelect={selectColor}
          />
          <Divider />
          <View style={styles.actions}>
            <ActionButton
              icon="heart"
              label={t(isFavorite ? 'actions.favorited' : 'actions.favorite')}
              isSelected={isFavorite}
              onPress={handleFavoritePress}
            />
            {actions.map(({ runAction, ...action }) => (
              <ActionButton
                key={action.icon}
                {...action}
                onPress={() => {
                  onClose();
                  runAction();
                }}
              />
            ))}
          </View>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  reference: { flex: 1 },
  controls: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -spacing.xs },
});
