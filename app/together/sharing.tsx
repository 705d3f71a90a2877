import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PartnershipScreen } from '~/components/together/PartnershipScreen';
import { SessionGate } from '~/components/together/SessionGate';
import { SharingSettings } from '~/components/together/SharingSettings';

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
