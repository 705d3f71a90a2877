import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { TONES, type Tone } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

interface InlineNoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function InlineNotice({
  message,
  title,
  tone = 'info',
  icon = Info,
  action,
}: InlineNoticeProps) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const { foreground, background } = TONES[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row gap-3 rounded-2xl px-4 pt-3.5 ${action ? 'pb-1' : 'pb-3.5'}`}
      style={{ backgroundColor: colors[background] }}
    >
      {!isTextLarge && <AppIcon icon={icon} color={foreground} />}
      <View className="flex-1">
        {title ? (
          <AppText variant="compact" font="semibold" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="compact" color={foreground}>
          {message}
        </AppText>
        {action && <TextLink color={foreground} {...action} />}
      </View>
    </View>
  );
}
