import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { overlayColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { useBackHandler } from '@/hooks/use-back-handler';

import { useModalSheet } from './behind-sheets';
import { IconButton } from './icon-button';
import { Text } from './text';

interface SheetProps {
  isOpen: boolean;
  title?: string;
  /** A tap outside closes a `dimmed` or `transparent` sheet, and reaches the screen with `none`. */
  backdrop?: 'dimmed' | 'transparent' | 'none';
  /** False leaves vertical drags on the content to a native control, such as picker wheels. */
  isContentDraggable?: boolean;
  /** True fixes the sheet at its maximum height. `children` then supply the title and scrolling. */
  isFullHeight?: boolean;
  onClose: () => void;
  /** Rendered in a portal at the root, outside the contexts of the current route. */
  children: ReactNode;
}

const maxSheetWidth = 560;
const animationConfigs = { duration: 220, easing: Easing.out(Easing.cubic) };

function Backdrop(props: BottomSheetBackdropProps & { opacity: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.cancel')}
      accessibilityHint=""
    />
  );
}

const backdrops = {
  dimmed: (props: BottomSheetBackdropProps) => <Backdrop {...props} opacity={0.4} />,
  // iOS does not deliver touches to a view whose opacity is below 0.01.
  transparent: (props: BottomSheetBackdropProps) => <Backdrop {...props} opacity={0.02} />,
  none: undefined,
};

// The default background and handle are announced to screen readers in English.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
    </View>
  );
}

function ScrollingContent({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView bounces={false}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {title !== undefined && (
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" size={20} label={t('actions.close')} onPress={onClose} />
          </View>
        )}
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

function OpenSheet(props: SheetProps): ReactNode {
  const { backdrop = 'dimmed', isContentDraggable = true, isFullHeight, onClose, children } = props;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const maxHeight = height - insets.top - spacing.xl;
  const modalRef = useRef<BottomSheetModal>(null);

  useBackHandler(onClose);
  useModalSheet(backdrop === 'dimmed');

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  // onDismiss also fires when the closing animation ends after unmount, where the ref is null.
  const handleDismiss = (): void => {
    if (modalRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={animationConfigs}
      enableContentPanningGesture={isContentDraggable}
      // Leaves horizontal drags to the sliders in the sheet.
      activeOffsetY={[-8, 8]}
      failOffsetX={[-8, 8]}
      topInset={insets.top}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={maxHeight}
      snapPoints={isFullHeight ? [maxHeight] : undefined}
      style={{ marginHorizontal: Math.max(0, (width - maxSheetWidth) / 2) }}
      backdropComponent={backdrops[backdrop]}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      {isFullHeight ? (
        <View onAccessibilityEscape={onClose} style={styles.fullHeightContent}>
          {children}
        </View>
      ) : (
        <ScrollingContent {...props} />
      )}
    </BottomSheetModal>
  );
}

/** A bottom sheet that fits its content and scrolls when the content exceeds the window. */
export function Sheet(props: SheetProps): ReactNode {
  return props.isOpen && <OpenSheet {...props} />;
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -4px 24px ${overlayColors.shadow}`,
  },
  handleArea: { alignItems: 'center', paddingVertical: spacing.sm },
  handle: { width: 36, height: 4, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  fullHeightContent: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
