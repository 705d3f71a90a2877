import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { SIGN_IN_CODE_LENGTH } from '~/functions/src/contracts/signIn';

/** iOS sends no touches to a view whose opacity is 0.01 or less. */
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

/** One invisible input covers the cells, so that paste, autofill and screen readers work. */
export function CodeField({ code, onChange }: { code: string; onChange(code: string): void }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : undefined;

  return (
    <View className="my-2">
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-[60px] flex-1 items-center justify-center rounded-2xl bg-surface ${index === activeIndex ? 'border-2 border-accent' : 'border border-outline'}`}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.code.label', { count: SIGN_IN_CODE_LENGTH })}
        value={code}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="absolute inset-0"
        style={INVISIBLE_INPUT_STYLE}
      />
    </View>
  );
}
