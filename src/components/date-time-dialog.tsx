import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { useTheme } from '@/contexts/theme-context';

import { Button } from './button';
import { Sheet } from './sheet';

interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  onConfirm: (value: Date) => void;
  /** Called on both confirmation and cancellation. */
  onClose: () => void;
}

/** The platform's date or time picker. It is open while it is mounted. */
export function DateTimeDialog({
  mode,
  title,
  initialValue,
  onConfirm,
  onClose,
}: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { colorScheme } = useTheme();
  const { DateTimePicker } = useServices();
  const [value, setValue] = useState(initialValue);

  const confirmValue = (confirmedValue: Date): void => {
    onClose();
    onConfirm(confirmedValue);
  };

  const hasNativeDialog = Platform.OS === 'android';
  const picker = (
    <DateTimePicker
      mode={mode}
      value={value}
      locale={language}
      themeVariant={colorScheme}
      onChange={hasNativeDialog ? confirmValue : setValue}
      onDismiss={onClose}
    />
  );
  if (hasNativeDialog) return picker;

  return (
    <Sheet isOpen title={title} onClose={onClose} isContentDraggable={false}>
      <View style={styles.picker}>{picker}</View>
      <Button label={t('actions.done')} onPress={() => confirmValue(value)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
