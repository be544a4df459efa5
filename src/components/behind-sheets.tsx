import { useEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useModalSheetCount = create(() => 0);

export function useModalSheet(isModal: boolean): void {
  useEffect(() => {
    if (!isModal) return undefined;
    useModalSheetCount.setState((count) => count + 1);
    return () => useModalSheetCount.setState((count) => count - 1);
  }, [isModal]);
}

/** Hides `children` from screen readers while a modal sheet covers them. */
export function BehindSheets({ children }: PropsWithChildren): ReactNode {
  const isCovered = useModalSheetCount((count) => count > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
