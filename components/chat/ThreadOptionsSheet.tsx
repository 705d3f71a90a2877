import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { DeleteButton } from '~/components/common/DeleteButton';
import { Sheet } from '~/components/common/Sheet';
import { TextField } from '~/components/common/TextField';
import type { ChatThread } from '~/domain/chat';
import { isValidTitle, MAX_TITLE_LENGTH } from '~/domain/titles';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { chatThreadStore, deleteThread } from '~/stores/chat';

interface ThreadOptionsProps {
  thread: ChatThread;
  onClose(): void;
}

export function ThreadOptionsSheet({ thread, onClose }: ThreadOptionsProps) {
  const { t } = useTranslation();
  const [title, setTitle] = useState(thread.title ?? '');

  const isRenamed = isValidTitle(title) && title !== thread.title;
  const renaming = useAsyncAction(async () => {
    if (!isValidTitle(title)) return;
    await chatThreadStore.update(thread.id, () => ({ title: title.trim() }));
    onClose();
  });

  return (
    <Sheet isOpen title={t('chat.threads.options')} onClose={isRenamed ? renaming.run : onClose}>
      <TextField
        label={t('chat.threads.name')}
        value={title}
        characterLimit={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onChangeText={setTitle}
        onSubmitEditing={() => renaming.run()}
      />
      <Button
        label={t('chat.threads.rename')}
        isDisabled={!isValidTitle(title)}
        isPending={renaming.isPending}
        onPress={renaming.run}
      />
      <DeleteButton
        label={t('chat.threads.delete')}
        dialogTitle={t('chat.threads.deleteTitle')}
        dialogMessage={t('chat.threads.deleteMessage')}
        onDelete={() => deleteThread(thread.id).then(onClose)}
      />
    </Sheet>
  );
}
