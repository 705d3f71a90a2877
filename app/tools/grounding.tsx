import { GroundingScreen } from '~/components/tools/GroundingScreen';
import { navigateBack } from '~/utils/navigation';

export default function GroundingRoute() {
  return <GroundingScreen onClose={navigateBack} />;
}
