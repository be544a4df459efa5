import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';

import { overlayColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import type { ToastContent } from '@/lib/toast';

import { Notice } from './notice';

// Clears the tab bar and a screen's footer button.
const bottomOffset = 76;

// The library's own animation ignores Reduce Motion, so the message animates itself.
const animationConfig = { type: 'timing', duration: 0 } as const;

function ToastMessage({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactNode {
  const { message, tone, action } = props;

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
    <Animated.View entering={FadeInDown.duration(180)} style={styles.toast}>
      <Notice
        message={message}
        icon={tone === 'error' ? 'alert-circle' : 'check-circle'}
        tone={tone === 'error' ? 'error' : 'primary'}
        action={action && { label: action.label, onPress: runAction }}
      />
    </Animated.View>
  );
}

const toastConfig: ToastConfig = { message: (params) => <ToastMessage {...params} /> };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      type="message"
      animationConfig={animationConfig}
      position="bottom"
      bottomOffset={insets.bottom + bottomOffset}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: 480,
    borderRadius: radii.card,
    boxShadow: `0 6px 24px ${overlayColors.shadow}`,
  },
});
