import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';
import type { Partnership } from '~/domain/partnerships';
import { usePartnerships } from '~/hooks/usePartnerships';
import { usePartnershipSync } from '~/hooks/usePartnershipSync';

import { SyncNotice } from './SyncNotice';
import { UnsyncedState } from './UnsyncedState';

interface PartnershipScreenProps {
  title: string;
  partnershipId: string | undefined;
  children(partnership: Partnership): ReactNode;
}

/** A live screen about one partnership. Its content is removed as soon as the partnership ends. */
export function PartnershipScreen({ title, partnershipId, children }: PartnershipScreenProps) {
  const { t } = useTranslation();
  const sync = usePartnershipSync();
  const partnership = usePartnerships().find(({ id }) => id === partnershipId);

  return (
    <Screen title={title}>
      {partnership && (
        <Fragment key={partnership.id}>
          <SyncNotice sync={sync} />
          {children(partnership)}
        </Fragment>
      )}
      {!partnership && !sync.isSynced && <UnsyncedState sync={sync} />}
      {!partnership && sync.isSynced && (
        <PageState
          expression="resting"
          title={t('together.end.endedTitle')}
          message={t('together.end.endedMessage')}
          action={{ label: t('together.open'), onPress: () => router.dismissTo('/together') }}
        />
      )}
    </Screen>
  );
}
