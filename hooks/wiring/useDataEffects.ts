export function useDataEffects(): void {}
