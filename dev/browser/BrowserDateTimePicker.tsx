import { use } from 'react';

import { FONTS } from '~/constants/theme';
import { ThemeContext, useColors } from '~/context/ThemeContext';
import type { InlinePickerProps } from '~/services/dateTimePicker';
import { toInstant, toLocalDate, toLocalTime } from '~/utils/dates';

/** Replaces the native picker, which renders nothing in a browser. */
export function BrowserDateTimePicker({ mode, value, maximumDate, onChange }: InlinePickerProps) {
  const colors = useColors();
  const isDate = mode === 'date';

  function handleChange(text: string) {
    if (!text) return;
    onChange(isDate ? toInstant(text, toLocalTime(value)) : toInstant(toLocalDate(value), text));
  }

  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={isDate ? toLocalDate(value) : toLocalTime(value)}
      max={isDate && maximumDate ? toLocalDate(maximumDate) : undefined}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        margin: 16,
        padding: 16,
        borderRadius: 16,
        fontFamily: FONTS.medium,
        fontSize: 22,
        color: colors.text,
        background: colors.primaryTint,
        colorScheme: use(ThemeContext),
      }}
    />
  );
}
