export function createFakeMap() {
  return {};
}
