import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PartnerDetail } from '~/components/partnerships/PartnerDetail';
import { PartnershipScreen } from '~/components/partnerships/PartnershipScreen';
import { SessionGate } from '~/components/partnerships/SessionGate';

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
