import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { useIsTextLarge } from '~/hooks/useIsTextLarge';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { RowContent, type RowContentProps } from './RowContent';

export interface ListRowProps extends RowContentProps {
  onPress(): void;
  /** The current setting, shown before the trailing icon, or below the title in large text. */
  value?: string;
  /** Defaults to a chevron. Pass null for a row that acts without navigating. */
  trailingIcon?: LucideIcon | null;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  value,
  trailingIcon = ChevronRight,
  isDisabled,
  ...content
}: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  const subtitle = isTextLarge
    ? [content.subtitle, value].filter(Boolean).join('\n')
    : content.subtitle;

  return (
    <PressableScale disabled={isDisabled} onPress={onPress}>
      <RowContent {...content} subtitle={subtitle}>
        {value && !isTextLarge ? (
          <AppText variant="secondary" color="textMuted" className="max-w-[40%] text-right">
            {value}
          </AppText>
        ) : null}
        {trailingIcon && <AppIcon icon={trailingIcon} color="textMuted" size={18} />}
      </RowContent>
    </PressableScale>
  );
}
