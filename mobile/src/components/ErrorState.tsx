import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getErrorMessage, isAccessRefusal } from '../api/requestError.ts';
import { useIsOffline } from '../stores/connectivityStore.ts';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** The state of a query without usable data: not found or not allowed, offline, or failed. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  if (isAccessRefusal(error)) {
    const isForbidden = error.status === 403;
    return (
      <EmptyState
        picture={isForbidden ? 'lock-closed' : 'eye-off'}
        title={isForbidden ? 'This is private' : 'Out of frame'}
        message={error.message}
      >
        {navigation.canGoBack() && <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      picture={isOffline ? 'cloud-offline' : 'alert-circle'}
      color="warning"
      title={isOffline ? 'You’re offline' : 'That didn’t load'}
      message={
        isOffline ? 'This isn’t saved on your phone yet. It will load when you’re back online.' : getErrorMessage(error)
      }
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
