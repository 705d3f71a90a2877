export function createFakeTogetherServices() {
  return {};
}
