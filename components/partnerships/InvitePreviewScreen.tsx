import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { FactList } from '~/components/common/FactList';
import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';
import { useServices } from '~/context/ServicesContext';
import { getOwnDisplayName } from '~/domain/partnerships';
import type { InvitePreview } from '~/hooks/useInvitePreview';
import { usePartnerships } from '~/hooks/usePartnerships';
import { navigateBack } from '~/utils/navigation';

import { DisplayNameSheet } from './DisplayNameSheet';
import { MemberAvatar } from './MemberAvatar';
import { listPartnerFacts } from './partnerFacts';

/** Shows who is inviting and what a partnership shares, then asks for a name and accepts. */
export function InvitePreviewScreen({ code, inviterName: name }: InvitePreview) {
  const { t } = useTranslation();
  const { functionClient } = useServices();
  const currentName = getOwnDisplayName(usePartnerships());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isAccepted, setIsAccepted] = useState(false);

  async function acceptInvite(signal: AbortSignal) {
    await functionClient.callFunction('acceptInvite', { code }, signal);
    setIsAccepted(true);
  }

  if (isAccepted) {
    return (
      <Screen title={t('together.join.title')}>
        <PageState
          expression={5}
          title={t('together.join.doneTitle', { name })}
          message={t('together.join.doneMessage')}
          action={{ label: t('together.open'), onPress: () => router.dismissTo('/together') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('together.join.title')}
      footer={
        <>
          <Button label={t('together.join.continue')} onPress={() => setIsSheetOpen(true)} />
          <Button variant="outlined" label={t('together.join.decline')} onPress={navigateBack} />
        </>
      }
    >
      <View className="items-center gap-1.5 py-3">
        <MemberAvatar isLarge name={name} />
        <AppText role="heading" variant="question" className="max-w-full text-center">
          {t('together.join.previewTitle', { name })}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {t('together.join.previewMessage')}
        </AppText>
      </View>
      <Card>
        <FactList facts={listPartnerFacts()} />
      </Card>
      {isSheetOpen && (
        <DisplayNameSheet
          title={t('together.name.title')}
          submitLabel={t('together.join.accept')}
          currentName={currentName}
          onSaved={acceptInvite}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
