export function createFakePlanningServices() {
  return {};
}
