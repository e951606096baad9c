import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function hasGoogleMapsKey(): boolean {
  const flagsByPlatform = Constants.expoConfig?.extra?.hasGoogleMapsKey as Record<string, boolean> | undefined;
  return flagsByPlatform?.[Platform.OS] === true;
}
