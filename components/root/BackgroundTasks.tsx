import { useAccountEffects } from '~/hooks/wiring/useAccountEffects';
import { useDataEffects } from '~/hooks/wiring/useDataEffects';
import { usePlanningEffects } from '~/hooks/wiring/usePlanningEffects';
import { useReflectionEffects } from '~/hooks/wiring/useReflectionEffects';
import { useTogetherEffects } from '~/hooks/wiring/useTogetherEffects';

/** Runs the workflows that belong to no screen. As a leaf, it never re-renders the navigator. */
export function BackgroundTasks() {
  usePlanningEffects();
  useReflectionEffects();
  useAccountEffects();
  useTogetherEffects();
  useDataEffects();
  return null;
}
