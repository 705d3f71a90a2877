export function createFakeDataServices() {
  return {};
}
