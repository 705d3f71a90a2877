export function useReflectionEffects(): void {}
