import { useTimerCompletion } from '../useTimerCompletion';
import { useTimerNotification } from '../useTimerNotification';

export function useReflectionEffects(): void {
  useTimerCompletion('focus');
  useTimerCompletion('meditation');
  useTimerNotification('focus');
  useTimerNotification('meditation');
}
