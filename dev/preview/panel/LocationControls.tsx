export function LocationControls(): null {
  return null;
}
