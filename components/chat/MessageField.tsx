import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FieldError } from '~/components/common/FieldError';
import { TEXT_STYLES } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import { MAX_MESSAGE_LENGTH } from '~/functions/src/contracts/chat';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';

interface MessageFieldProps extends PropsWithChildren {
  text: string;
  onChangeText(text: string): void;
}

/** The composer's capsule. `children` are the buttons at its end. */
export function MessageField({ text, onChangeText, children }: MessageFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const maxHeight = useIsShortScreen() ? 88 : 132;
  const [isFocused, setIsFocused] = useState(false);
  const excessCount = text.length - MAX_MESSAGE_LENGTH;

  return (
    <View className="gap-1.5">
      <View
        className={`flex-row items-end rounded-[28px] border bg-surface p-[5px] ${isFocused ? 'border-accent' : 'border-outline'}`}
      >
        <TextInput
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.placeholder')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          multiline
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-11 flex-1 py-[11px] pl-3.5 pr-1"
          style={{ ...TEXT_STYLES.body, color: colors.text, maxHeight }}
        />
        {children}
      </View>
      {excessCount > 0 && <FieldError message={t('common.tooLong', { count: excessCount })} />}
    </View>
  );
}
