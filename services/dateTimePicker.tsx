import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';

import { getHourCycle } from '~/utils/deviceLocale';

interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
}

export interface InlinePickerProps extends PickerOptions {
  onChange(value: Date): void;
}

/** Android's picker is a system dialog. The iOS picker is a view, which the app puts in a sheet. */
export type DateTimePicker =
  | { presentation: 'dialog'; openDialog(options: PickerOptions): Promise<Date | undefined> }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };

function WheelPicker({ onChange, ...options }: InlinePickerProps) {
  return (
    <NativePicker {...options} display="spinner" onValueChange={(_, value) => onChange(value)} />
  );
}

function openAndroidDialog(options: PickerOptions): Promise<Date | undefined> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: getHourCycle() === 'h23',
      onValueChange: (_, value) => resolve(value),
      onDismiss: () => resolve(undefined),
    });
  });
}

export function createDateTimePicker(platform: string): DateTimePicker {
  return platform === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', InlinePicker: WheelPicker };
}
