import { useAiConsentSync } from '~/hooks/useAiConsentSync';
import { useCacheCleanup } from '~/hooks/useCacheCleanup';
import { useHealthSync } from '~/hooks/useHealthSync';
import { useNotificationRouting } from '~/hooks/useNotificationRouting';
import { useOrphanPhotoCleanup } from '~/hooks/useOrphanPhotoCleanup';
import { usePartnerCountSync } from '~/hooks/usePartnerCountSync';
import { useReminderSync } from '~/hooks/useReminderSync';
import { useSessionSync } from '~/hooks/useSessionSync';
import { useTimerCompletion } from '~/hooks/useTimerCompletion';
import { useTimerNotification } from '~/hooks/useTimerNotification';

/** Runs the workflows that belong to no screen. As a leaf, it never re-renders the navigator. */
export function BackgroundTasks() {
  useSessionSync();
  useAiConsentSync();
  usePartnerCountSync();
  useReminderSync();
  useHealthSync();
  useNotificationRouting();
  useTimerCompletion('focus');
  useTimerCompletion('meditation');
  useTimerNotification('focus');
  useTimerNotification('meditation');
  useOrphanPhotoCleanup();
  useCacheCleanup();
  return null;
}
