import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { JoinScreen } from '~/components/partnerships/JoinScreen';
import { SessionGate } from '~/components/partnerships/SessionGate';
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
