import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';

import { overlayColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import type { ToastContent } from '@/lib/toast';

import { Notice } from './notice';

// The tab bar, or a screen's footer button.
const bottomBarHeight = 68;

// The library's own animation ignores Reduce Motion, so the message animates itself.
const animationConfig = { type: 'timing', duration: 0 } as const;

function ToastMessage({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactNode {
  const { message, tone, action } = props;
  const { colors } = useTheme();
  const noticeTone = tone === 'error' ? 'error' : 'primary';

  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);

  // The library keeps a hidden toast mounted, where a screen reader could still reach its action.
  if (!isVisible) return null;

  const runAction = (): void => {
    hide();
    action?.onPress();
  };

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { borderColor: colors[noticeTone] }]}
    >
      <Notice
        message={message}
        icon={tone === 'error' ? 'alert-circle' : 'check-circle'}
        tone={noticeTone}
        action={action && { label: action.label, onPress: runAction }}
      />
    </Animated.View>
  );
}

const toastConfig: ToastConfig = { message: (params) => <ToastMessage {...params} /> };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottom = Math.max(keyboardHeight, insets.bottom + bottomBarHeight);

  return (
    <View style={[styles.host, { bottom }]}>
      <Toast
        config={toastConfig}
        type="message"
        position="bottom"
        bottomOffset={spacing.sm}
        avoidKeyboard={false}
        animationConfig={animationConfig}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  toast: {
    width: '90%',
    maxWidth: 480,
    borderWidth: 1,
    borderRadius: radii.card + 1,
    boxShadow: `0 6px 24px ${overlayColors.shadow}`,
  },
});
