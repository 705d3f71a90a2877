import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PartnershipScreen } from '~/components/partnerships/PartnershipScreen';
import { SessionGate } from '~/components/partnerships/SessionGate';
import { SharingSettings } from '~/components/partnerships/SharingSettings';

export default function SharingRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();

  return (
    <SessionGate>
      <PartnershipScreen title={t('together.sharing.title')} partnershipId={id}>
        {(partnership) => <SharingSettings partnership={partnership} />}
      </PartnershipScreen>
    </SessionGate>
  );
}
