import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Mascot, type MascotExpression } from './Mascot';

export interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  expression?: MascotExpression;
  action?: ButtonProps;
}

/** The card for an empty section or a search without results. PageState fills a whole page. */
export function EmptyState({ title, message, expression, action, children }: EmptyStateProps) {
  return (
    <View className="gap-4 overflow-hidden rounded-3xl border border-border bg-surface p-5">
      <View className="absolute -right-16 -top-36 h-72 w-72 rounded-full bg-primaryTint" />
      <View className="items-center gap-1">
        <Mascot expression={expression} size={128} />
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      </View>
      {children}
      {action && <Button {...action} />}
    </View>
  );
}
