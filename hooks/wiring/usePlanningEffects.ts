export function usePlanningEffects(): void {}
