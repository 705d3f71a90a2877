import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { TEXT_STYLES } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import { useMirroredText } from '~/hooks/useMirroredText';

import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';

const { fontFamily, fontSize } = TEXT_STYLES.body;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const textProps = useMirroredText(value, onChangeText);

  return (
    <View className="flex-row items-center rounded-full border border-border bg-surface pl-4 pr-1">
      <AppIcon icon={Search} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        autoCorrect={false}
        returnKeyType="search"
        {...textProps}
        className="min-h-12 min-w-0 flex-1 px-3"
        style={{ fontFamily, fontSize, color: colors.text }}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
