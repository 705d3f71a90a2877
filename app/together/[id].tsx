import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PartnerDetail } from '~/components/together/PartnerDetail';
import { PartnershipScreen } from '~/components/together/PartnershipScreen';
import { SessionGate } from '~/components/together/SessionGate';

export default function PartnerRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();

  return (
    <SessionGate>
      <PartnershipScreen title={t('together.partner.title')} partnershipId={id}>
        {(partnership) => <PartnerDetail partnership={partnership} />}
      </PartnershipScreen>
    </SessionGate>
  );
}
