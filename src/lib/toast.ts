import Toast from 'react-native-toast-message';

import { i18n } from '@/i18n/i18n';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

const shortDurationMs = 2500;
const longDurationMs = 10_000;

export function showToast(content: ToastContent): void {
  const needsAttention = content.action !== undefined || content.tone === 'error';
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: needsAttention ? longDurationMs : shortDurationMs,
  });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: i18n.t('actions.undo'), onPress: onUndo } });
}
