export function useTogetherEffects(): void {}
