import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SHADOWS } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  floating: { className: 'border-primary bg-primary', color: 'onPrimary' },
  outlined: { className: 'border-accent', color: 'accent' },
  text: { className: 'border-transparent', color: 'accent' },
  danger: { className: 'border-dangerFill bg-dangerFill', color: 'onPrimary' },
  dangerText: { className: 'border-transparent', color: 'danger' },
  translucent: { className: 'border-transparent bg-highlight', color: 'onPrimary' },
} as const;

const SIZES = { regular: 'min-h-[54px] px-5', compact: 'min-h-12 px-3' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner. The button stays enabled: `useAsyncAction` ignores repeated presses. */
  isPending?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isPending,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const { className: variantClassName, color } = VARIANTS[variant];

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-2xl border py-2 ${SIZES[size]} ${variantClassName} ${className}`}
      style={variant === 'floating' ? SHADOWS.primary : undefined}
    >
      {isPending && <ActivityIndicator aria-hidden size={18} color={colors[color]} />}
      {!isPending && !isTextLarge && icon && <AppIcon icon={icon} color={color} />}
      <AppText variant="button" color={color} className="shrink text-center">
        {label}
      </AppText>
    </PressableScale>
  );
}
