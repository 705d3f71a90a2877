import { useState, type ComponentProps, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { TEXT_STYLES } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import { useMirroredText } from '~/hooks/useMirroredText';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

const { fontFamily, fontSize } = TEXT_STYLES.body;

interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style' | 'className'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** The label then serves only as the accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter, and an error past the limit. Unlike `maxLength`, it never cuts a paste. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const textProps = useMirroredText(inputProps.value, inputProps.onChangeText);
  const [isFocused, setIsFocused] = useState(false);

  const excessCount = inputProps.value.length - (characterLimit ?? Infinity);
  const errorMessage = excessCount > 0 ? t('common.tooLong', { count: excessCount }) : error;
  const validBorderClassName = isFocused ? 'border-accent' : 'border-outline';

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText variant="secondary" font="medium">
          {label}
        </AppText>
      )}
      <View
        className={`rounded-2xl border bg-surface ${errorMessage ? 'border-danger' : validBorderClassName}`}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          // The maximum height makes long text scroll inside the field, above the keyboard.
          className={`rounded-2xl px-4 py-3 ${inputProps.multiline ? 'max-h-32 min-h-20' : 'min-h-[52px]'}`}
          style={{ fontFamily, fontSize, color: colors.text }}
          {...inputProps}
          {...textProps}
        />
        {characterLimit !== undefined && inputProps.multiline && (
          <AppText variant="label" color="textMuted" className="px-4 pb-2 text-right">
            {t('common.characterCount', { length: inputProps.value.length, limit: characterLimit })}
          </AppText>
        )}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
