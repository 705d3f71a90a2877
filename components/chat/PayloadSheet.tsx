import { router } from 'expo-router';
import { Fragment, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { GroupLabel } from '~/components/common/GroupLabel';
import { LoadingState } from '~/components/common/LoadingState';
import { Sheet } from '~/components/common/Sheet';
import { useSession } from '~/hooks/useSession';
import { loadChatPayload, type ChatPayload } from '~/stores/chatPayload';

interface PayloadSheetProps {
  /** Without a thread, the sheet shows only the context. */
  threadId?: string;
  draftText?: string;
  onClose(): void;
}

export function PayloadSheet({ threadId, draftText = '', onClose }: PayloadSheetProps) {
  const { t } = useTranslation();
  const { uid } = useSession();
  const [payload, setPayload] = useState<ChatPayload>();

  useEffect(() => {
    void loadChatPayload(uid, threadId).then(setPayload);
  }, [uid, threadId]);

  function listSections({ context, history }: ChatPayload) {
    const turns = history.map(({ role, text }) => t(`chat.thread.speakers.${role}`, { text }));
    return [
      { title: t('chat.payload.draft'), text: draftText.trim() },
      { title: t('chat.payload.context'), text: context || t('chat.payload.noContext') },
      { title: t('chat.payload.history'), text: turns.join('\n\n') },
    ].filter(({ text }) => text !== '');
  }

  function openSettings() {
    onClose();
    router.navigate('/settings/ai');
  }

  const footer = (
    <>
      <Button label={t('common.done')} onPress={onClose} />
      {threadId !== undefined && (
        <Button
          label={t('chat.payload.change')}
          variant="text"
          size="compact"
          onPress={openSettings}
        />
      )}
    </>
  );

  return (
    <Sheet isOpen title={t('chat.payload.title')} footer={footer} onClose={onClose}>
      <AppText variant="compact" color="textMuted" className="-mt-2 text-center">
        {t('chat.payload.message')}
      </AppText>
      {payload ? (
        listSections(payload).map(({ title, text }) => (
          <Fragment key={title}>
            <GroupLabel title={title} />
            <View className="rounded-2xl bg-background p-4">
              <AppText selectable variant="compact">
                {text}
              </AppText>
            </View>
          </Fragment>
        ))
      ) : (
        <LoadingState />
      )}
    </Sheet>
  );
}
