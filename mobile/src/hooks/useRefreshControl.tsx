import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../config/theme.ts';
import { showErrorToast } from '../stores/toastStore.ts';

type Refetch = (options: { throwOnError: boolean }) => Promise<unknown>;

/**
 * Pull-to-refresh for a query. The spinner shows for the user's own pull only, not for background refetches.
 * `progressViewOffset` moves it down in a list that starts behind the status bar.
 */
export function useRefreshControl(refetch: Refetch, progressViewOffset?: number): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    refetch({ throwOnError: true })
      .catch(showErrorToast)
      .finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      progressViewOffset={progressViewOffset}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
