import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';
import { useAnnouncement } from '~/hooks/useAnnouncement';

interface ResultStepProps extends PropsWithChildren {
  header: string;
  title: string;
  message: string;
}

export function ResultStep({ header, title, message, children }: ResultStepProps) {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <Screen
      title={header}
      exit="close"
      footer={<Button label={t('common.done')} onPress={() => router.dismissTo('/')} />}
    >
      <PageState expression={5} title={title} message={message}>
        {children}
      </PageState>
    </Screen>
  );
}
