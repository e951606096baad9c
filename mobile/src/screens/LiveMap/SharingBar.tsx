export function SharingBar(): null {
  return null;
}
