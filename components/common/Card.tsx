import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '~/constants/theme';

import { PressableScale } from './PressableScale';
import { SlantedGradient } from './SlantedGradient';

const SURFACE_CLASS_NAME = 'rounded-2xl border border-border bg-surface';

const VARIANTS = {
  plain: { className: SURFACE_CLASS_NAME, gradient: undefined, style: undefined },
  record: { className: SURFACE_CLASS_NAME, gradient: 'onSurface', style: undefined },
  lead: { className: 'rounded-3xl bg-primary', gradient: 'onPrimary', style: SHADOWS.primary },
} as const;

interface CardProps extends PropsWithChildren {
  /** `record` adds a slanted gradient. `lead` is indigo and needs `onPrimary` text. */
  variant?: keyof typeof VARIANTS;
  onPress?(): void;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({
  variant = 'plain',
  onPress,
  accessibilityLabel,
  className = '',
  children,
}: CardProps) {
  const { className: variantClassName, gradient, style } = VARIANTS[variant];
  const containerProps = {
    className: `overflow-hidden p-4 ${variantClassName} ${className}`,
    style,
  };
  const content = (
    <>
      {gradient && <SlantedGradient variant={gradient} />}
      {children}
    </>
  );

  if (!onPress) return <View {...containerProps}>{content}</View>;
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} {...containerProps}>
      {content}
    </PressableScale>
  );
}
