import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../components/ConfirmSheet.tsx';

interface DiscardConfirmation {
  /** Render this in the screen. */
  discardSheet: ReactElement | null;
  /** Call this before navigating away after a save. */
  allowRemoval: () => void;
}

/** Asks before the screen is closed while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isRemovalAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowRemoval(): void {
    isRemovalAllowed.current = true;
  }

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      icon="trash-outline"
      title="Discard your changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => discardChanges(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, allowRemoval };
}
