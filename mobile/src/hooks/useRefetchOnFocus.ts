import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** For a screen that stays mounted, such as a tab, and whose data changes without a socket event. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
