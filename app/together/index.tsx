import { PartnerListScreen } from '~/components/partnerships/PartnerListScreen';
import { SessionGate } from '~/components/partnerships/SessionGate';

export default function PartnerListRoute() {
  return (
    <SessionGate>
      <PartnerListScreen />
    </SessionGate>
  );
}
