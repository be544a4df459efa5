import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  locale: string;
  themeVariant: 'light' | 'dark';
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

/** A dialog on Android, and inline wheels on iOS. */
export function DeviceDateTimePicker({ onChange, ...props }: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      {...props}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      onValueChange={(_, value) => onChange(value)}
    />
  );
}
