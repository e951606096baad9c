import { DarkTheme, type Theme } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../config/theme.ts';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background, card: colors.surface },
};

export function useStackScreenOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return { headerShown: false, cardStyle: { flex: 1 }, ...(isMotionReduced && { animation: 'none' }) };
}
