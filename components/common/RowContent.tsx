import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '~/constants/theme';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** With a tone, `icon` is drawn on a tinted badge. */
  tone?: Tone;
  /** Shown in the position of `icon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/**
 * The layout of a row, and by itself a row that cannot be pressed. `children` trail the text.
 * Large text takes the width of `leading` and `icon`, so both must be decorative.
 */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  isDestructive,
  children,
}: PropsWithChildren<RowContentProps>) {
  const isTextLarge = useIsTextLarge();
  const color = isDestructive ? 'danger' : 'text';

  return (
    <View className="min-h-12 flex-row items-center gap-3 py-3">
      {!isTextLarge && (
        <>
          {leading}
          {icon && tone && <IconBadge icon={icon} tone={tone} />}
          {icon && !tone && <AppIcon icon={icon} color={color} size={22} />}
        </>
      )}
      <View className="flex-1">
        <AppText font="medium" color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
