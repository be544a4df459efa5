import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxContentWidth, spacing } from '@/constants/layout';

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A virtualized list in the centred column of a screen. */
export function ScreenList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
): ReactNode {
  return (
    <View style={styles.column}>
      <FlashList
        ItemSeparatorComponent={Gap}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // By default FlashList scrolls a new first item out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  gap: { height: spacing.md },
});
