import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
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

// The library's component reopens its dialog on every render, which discards the selection.
function AndroidDialog({ mode, value, onChange, onDismiss }: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onDismiss,
      onValueChange: (_, date) => onChange(date),
    })
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosWheels({ onChange, ...props }: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      {...props}
      display="spinner"
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosWheels;
