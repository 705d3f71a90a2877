import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { JoinScreen } from '~/components/together/JoinScreen';
import { SessionGate } from '~/components/together/SessionGate';
import { inviteCodeSchema } from '~/functions/src/contracts/invites';

export default function JoinRoute() {
  const { t } = useTranslation();
  const linkedCode = inviteCodeSchema.safeParse(useLocalSearchParams().code).data;

  return (
    <SessionGate promptTitle={t('together.intro.invitedTitle')}>
      <JoinScreen key={linkedCode} linkedCode={linkedCode} />
    </SessionGate>
  );
}
