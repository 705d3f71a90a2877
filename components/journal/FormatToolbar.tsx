import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Check from 'lucide-react-native/icons/check';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { IconButton } from '~/components/common/IconButton';
import { PressableScale } from '~/components/common/PressableScale';

import type { TextFormat } from './editorExtensions';

const FORMAT_BUTTONS: { format: TextFormat; icon: LucideIcon }[] = [
  { format: 'bold', icon: Bold },
  { format: 'italic', icon: Italic },
  { format: 'heading', icon: Heading },
  { format: 'bulletList', icon: List },
  { format: 'orderedList', icon: ListOrdered },
  { format: 'blockquote', icon: TextQuote },
];

interface FormatToolbarProps {
  activeFormats: string[];
  onToggle(format: TextFormat): void;
  onDone(): void;
}

export function FormatToolbar({ activeFormats, onToggle, onDone }: FormatToolbarProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row justify-evenly border-t border-border py-1.5">
      {FORMAT_BUTTONS.map(({ format, icon }) => {
        const isActive = activeFormats.includes(format);
        return (
          <PressableScale
            key={format}
            role="switch"
            aria-label={t(`journal.formats.${format}`)}
            aria-checked={isActive}
            onPress={() => onToggle(format)}
            className={`h-11 w-11 items-center justify-center rounded-[14px] border ${isActive ? 'border-accent bg-primaryTint' : 'border-transparent bg-transparent'}`}
          >
            <AppIcon icon={icon} color={isActive ? 'accent' : 'text'} />
          </PressableScale>
        );
      })}
      <IconButton
        icon={Check}
        color="onPrimary"
        label={t('common.done')}
        onPress={onDone}
        className="bg-primary"
      />
    </View>
  );
}
