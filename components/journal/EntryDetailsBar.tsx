import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { IconButton } from '~/components/common/IconButton';
import { PressableScale } from '~/components/common/PressableScale';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';

interface EntryDetailsBarProps {
  tags: string[];
  /** Omitted while there is nothing to save. */
  saveStatus?: 'saved' | 'pending' | 'failed';
  isBlank: boolean;
  onEditTags(): void;
  onOpenActions(): void;
}

export function EntryDetailsBar({
  tags,
  saveStatus,
  isBlank,
  onEditTags,
  onOpenActions,
}: EntryDetailsBarProps) {
  const { t } = useTranslation();
  const tagList = tags.join(', ');

  return (
    <View className="-mt-2 flex-row items-center gap-2 pb-1 pl-5 pr-3">
      <PressableScale
        aria-label={tagList ? t('journal.tags.edit', { tags: tagList }) : undefined}
        onPress={onEditTags}
        className="min-h-11 flex-1 flex-row items-center gap-2"
      >
        <AppIcon icon={Tag} color="accent" size={16} />
        <AppText
          variant="compact"
          font="medium"
          color="accent"
          numberOfLines={1}
          className="flex-1"
        >
          {tagList || t('journal.tags.add')}
        </AppText>
      </PressableScale>
      {saveStatus && (
        <AppText
          variant="secondary"
          color={saveStatus === 'failed' ? 'danger' : 'textMuted'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {t(`journal.editor.statuses.${saveStatus}`)}
        </AppText>
      )}
      <IconButton
        icon={Ellipsis}
        label={t('journal.actions.open')}
        isDisabled={isBlank}
        onPress={onOpenActions}
      />
    </View>
  );
}
