import { useHealthSync } from '../useHealthSync';
import { useNotificationRouting } from '../useNotificationRouting';
import { useOrphanPhotoCleanup } from '../useOrphanPhotoCleanup';
import { useReminderSync } from '../useReminderSync';

export function usePlanningEffects(): void {
  useReminderSync();
  useNotificationRouting();
  useHealthSync();
  useOrphanPhotoCleanup();
}
