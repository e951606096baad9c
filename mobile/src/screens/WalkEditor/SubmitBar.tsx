import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar.tsx';
import { Button } from '../../components/Button.tsx';
import type { SubmitAction } from './useWalkSubmission.ts';

interface SubmitBarProps {
  isPublished: boolean;
  hasUnsavedChanges: boolean;
  pendingAction: SubmitAction | null;
  onSubmit: (action: SubmitAction) => void;
}

export function SubmitBar({ isPublished, hasUnsavedChanges, pendingAction, onSubmit }: SubmitBarProps): ReactElement {
  if (isPublished) {
    return (
      <BottomBar>
        <Button
          label="Save changes"
          isBusy={pendingAction !== null}
          isDisabled={!hasUnsavedChanges}
          onPress={() => onSubmit('saveChanges')}
          style={styles.primaryButton}
        />
      </BottomBar>
    );
  }

  return (
    <BottomBar>
      <Button
        label="Save draft"
        variant="secondary"
        isBusy={pendingAction === 'saveDraft'}
        isDisabled={pendingAction === 'publish'}
        onPress={() => onSubmit('saveDraft')}
        style={styles.secondaryButton}
      />
      <Button
        label="Publish"
        isBusy={pendingAction === 'publish'}
        isDisabled={pendingAction === 'saveDraft'}
        onPress={() => onSubmit('publish')}
        style={styles.primaryButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flexGrow: 6 },
  secondaryButton: { flexGrow: 1, flexShrink: 1 },
});
