import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineNotice } from '~/components/common/InlineNotice';
import { MAX_JOURNAL_TEXT_LENGTH } from '~/domain/journal';
import { useAnnouncement } from '~/hooks/useAnnouncement';

interface EditorNoticeProps {
  hasSaveFailed: boolean;
  isLengthExceeded: boolean;
  onRetry(): void;
}

export function EditorNotice({ hasSaveFailed, isLengthExceeded, onRetry }: EditorNoticeProps) {
  const { t } = useTranslation();
  const limitMessage = t('journal.editor.limitMessage', { limit: MAX_JOURNAL_TEXT_LENGTH });
  useAnnouncement(isLengthExceeded ? limitMessage : undefined);

  if (!hasSaveFailed && !isLengthExceeded) return null;
  return (
    <View className="gap-2 px-5 py-2">
      {isLengthExceeded && <InlineNotice tone="warning" message={limitMessage} />}
      {hasSaveFailed && (
        <InlineNotice
          tone="warning"
          message={t('journal.editor.saveFailed')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </View>
  );
}
