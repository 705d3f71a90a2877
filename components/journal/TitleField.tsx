import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { MAX_CHROME_FONT_SCALE, TEXT_STYLES } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';

const { fontFamily, fontSize } = TEXT_STYLES.heading;

export function TitleField({ value, onChange }: { value: string; onChange(value: string): void }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <TextInput
      aria-label={t('journal.editor.titleLabel')}
      placeholder={t('journal.editor.titlePlaceholder')}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      returnKeyType="done"
      value={value}
      onChangeText={onChange}
      className="mx-5 min-h-[52px] border-b border-border px-0 pt-1"
      style={{ fontFamily, fontSize, color: colors.text }}
    />
  );
}
