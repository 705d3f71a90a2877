import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '~/context/ServicesContext';
import type { InlinePickerProps } from '~/services/dateTimePicker';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimePickerTriggerProps extends InlinePickerProps {
  title: string;
  renderTrigger(openPicker: () => void): ReactNode;
}

/** Opens the platform's date or time picker from any control. */
export function DateTimePickerTrigger({
  title,
  renderTrigger,
  onChange,
  ...options
}: DateTimePickerTriggerProps) {
  const { t } = useTranslation();
  const { dateTimePicker } = useServices();
  const [pendingValue, setPendingValue] = useState<Date>();

  async function openPicker() {
    if (dateTimePicker.presentation === 'inline') return setPendingValue(options.value);
    const selectedValue = await dateTimePicker.openDialog(options);
    if (selectedValue) onChange(selectedValue);
  }

  function handleConfirm(value: Date) {
    setPendingValue(undefined);
    onChange(value);
  }

  return (
    <>
      {renderTrigger(openPicker)}
      {dateTimePicker.presentation === 'inline' && pendingValue && (
        <Sheet
          isOpen
          title={title}
          onClose={() => setPendingValue(undefined)}
          footer={<Button label={t('common.done')} onPress={() => handleConfirm(pendingValue)} />}
        >
          <View className="items-center">
            <dateTimePicker.InlinePicker
              {...options}
              value={pendingValue}
              onChange={setPendingValue}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
