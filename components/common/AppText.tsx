import { Text, type TextProps } from 'react-native';

import { FONTS, TEXT_STYLES, type ColorName } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';

/** Large variants scale less with the system text size, so that a word still fits on a line. */
const MAX_SCALED_FONT_SIZE = 38;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  font?: keyof typeof FONTS;
}

export function AppText({ variant = 'body', color = 'text', font, style, ...props }: AppTextProps) {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];

  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / textStyle.fontSize)}
      style={[textStyle, { color: colors[color] }, font && { fontFamily: FONTS[font] }, style]}
      {...props}
    />
  );
}
