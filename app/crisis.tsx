import { router, useLocalSearchParams } from 'expo-router';

import { CrisisScreen } from '~/components/crisis/CrisisScreen';
import { useIsOnboarded } from '~/hooks/useIsOnboarded';
import { navigateBack } from '~/utils/navigation';

export default function CrisisRoute() {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const isOnboarded = useIsOnboarded();

  return (
    <CrisisScreen
      isOpenedByAssessment={reason === 'assessment'}
      onClose={navigateBack}
      onOpenGrounding={() => router.navigate('/tools/grounding')}
      onOpenSafetyPlan={isOnboarded ? () => router.navigate('/tools/safety-plan') : undefined}
    />
  );
}
