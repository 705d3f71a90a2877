export function createFakeReflectionServices() {
  return {};
}
