import { PartnerListScreen } from '~/components/together/PartnerListScreen';
import { SessionGate } from '~/components/together/SessionGate';

export default function PartnerListRoute() {
  return (
    <SessionGate>
      <PartnerListScreen />
    </SessionGate>
  );
}
