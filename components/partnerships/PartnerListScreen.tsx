import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { FactList } from '~/components/common/FactList';
import { LinkRow } from '~/components/common/LinkRow';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { Screen } from '~/components/common/Screen';
import { getOwnDisplayName } from '~/domain/partnerships';
import { useInvites } from '~/hooks/useInvites';
import { useIsOnline } from '~/hooks/useIsOnline';
import { usePartnerships } from '~/hooks/usePartnerships';
import { usePartnershipSync } from '~/hooks/usePartnershipSync';

import { DisplayNameSheet } from './DisplayNameSheet';
import { InviteSheet } from './InviteSheet';
import { listPartnerFacts } from './partnerFacts';
import { PartnerOverview } from './PartnerOverview';
import { PendingInviteSection } from './PendingInviteSection';
import { SyncNotice } from './SyncNotice';
import { UnsyncedState } from './UnsyncedState';

export function PartnerListScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sync = usePartnershipSync();
  const partnerships = usePartnerships();
  const invites = useInvites(partnerships.length);
  const [nameSheet, setNameSheet] = useState<'invite' | 'rename'>();
  const displayName = getOwnDisplayName(partnerships);
  const hasPartners = partnerships.length > 0;
  const isEmpty = !hasPartners && sync.isSynced;
  const isListKnown = hasPartners || isEmpty;
  const nameSheetProps = { currentName: displayName, onClose: () => setNameSheet(undefined) };

  const footer = (
    <>
      <Button
        variant={isEmpty ? 'primary' : 'outlined'}
        icon={QrCode}
        label={t('together.invite.action')}
        onPress={() => setNameSheet('invite')}
      />
      {isEmpty && (
        <Button
          variant="outlined"
          label={t('together.join.action')}
          onPress={() => router.navigate('/together/join')}
        />
      )}
    </>
  );

  return (
    <Screen title={t('together.title')} footer={isListKnown && footer}>
      {isListKnown ? <SyncNotice sync={sync} /> : <UnsyncedState sync={sync} />}
      {hasPartners && <PartnerOverview partnerships={partnerships} />}
      <PendingInviteSection invites={invites.pendingInvites} onSelect={invites.selectInvite} />
      {isOnline && sync.isSynced && !sync.errorCode && (
        <RequestErrorNotice errorCode={invites.errorCode} onRetry={invites.reload} />
      )}
      {isEmpty && (
        <EmptyState title={t('together.intro.title')} message={t('together.intro.message')}>
          <FactList facts={listPartnerFacts()} />
        </EmptyState>
      )}
      {hasPartners && (
        <ListGroup>
          <LinkRow icon={Keyboard} title={t('together.join.action')} href="/together/join" />
          <ListRow
            icon={UserRound}
            title={t('together.name.title')}
            value={displayName}
            onPress={() => setNameSheet('rename')}
          />
        </ListGroup>
      )}
      {nameSheet === 'invite' && (
        <DisplayNameSheet
          {...nameSheetProps}
          title={t('together.invite.action')}
          submitLabel={t('together.invite.create')}
          onSaved={invites.createInvite}
        />
      )}
      {nameSheet === 'rename' && (
        <DisplayNameSheet
          {...nameSheetProps}
          title={t('together.name.title')}
          submitLabel={t('common.save')}
        />
      )}
      {invites.selectedInvite && (
        <InviteSheet
          invite={invites.selectedInvite}
          onCancelInvite={invites.cancelInvite}
          onClose={() => invites.selectInvite(undefined)}
        />
      )}
    </Screen>
  );
}
