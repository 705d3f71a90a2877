import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { TONES } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import type { Badge } from './IconBadge';

interface PromptCardProps extends PropsWithChildren<Badge> {
  title: string;
  message?: string;
}

/** The tinted card that opens an editor: a question, with `children` below it. */
export function PromptCard({ icon, tone, title, message, children }: PromptCardProps) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const isShortScreen = useIsShortScreen();
  const { foreground, background } = TONES[tone];

  return (
    <View
      className="gap-3 overflow-hidden rounded-3xl p-4"
      style={{ backgroundColor: colors[background] }}
    >
      <View
        className="absolute -right-10 -top-12 h-36 w-36 rounded-full opacity-10"
        style={{ backgroundColor: colors[foreground] }}
      />
      <View className="flex-row items-center gap-6">
        <AppText role="heading" variant={isShortScreen ? 'section' : 'heading'} className="flex-1">
          {title}
        </AppText>
        {!isTextLarge && (
          <View className="h-14 w-14 items-center justify-center self-start rounded-full bg-surface">
            <AppIcon icon={icon} color={foreground} size={28} />
          </View>
        )}
      </View>
      {message ? <AppText color="textMuted">{message}</AppText> : null}
      {children}
    </View>
  );
}
