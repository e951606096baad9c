import type { PublishedWalk, Walk } from '@sidelight/contracts';
import { useRef, useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { requestNotificationPermission } from '../../services/notification.service.ts';
import { showSuccessToast } from '../../stores/toastStore.ts';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics.ts';
import { PublishedSheet } from './PublishedSheet.tsx';
import { CancelWalkButton, DeleteDraftButton } from './RemovalButtons.tsx';
import { SubmitBar } from './SubmitBar.tsx';
import { useWalkForm } from './useWalkForm.ts';
import { useWalkSubmission, type SubmitAction } from './useWalkSubmission.ts';
import type { FieldMessages } from './walkForm.ts';
import { WalkFormFields, type WalkFormFieldsHandle } from './WalkFormFields.tsx';

/** Without `walk`, edits a new walk. */
export function WalkEditor({ walk }: { walk?: Walk }): ReactElement {
  const navigation = useAppNavigation();
  const fieldsRef = useRef<WalkFormFieldsHandle>(null);
  const [publishedWalk, setPublishedWalk] = useState<PublishedWalk | null>(null);
  const formState = useWalkForm(walk);
  const { discardSheet, allowRemoval } = useDiscardConfirmation(formState.hasUnsavedChanges);

  function openHostingTab(): void {
    allowRemoval();
    setPublishedWalk(null);
    navigation.popTo('Tabs', { screen: 'Hosting' });
  }

  function openInvitations(walkId: string): void {
    openHostingTab();
    navigation.navigate('Invite', { walkId });
  }

  function handleSaved(savedWalk: Walk, action: SubmitAction): void {
    allowRemoval();
    if (savedWalk.status === 'draft') {
      showSuccessToast('Draft saved.');
      openHostingTab();
    } else if (action === 'saveChanges') {
      showSuccessToast('Changes saved.');
      navigation.goBack();
    } else {
      playSuccessHaptic();
      setPublishedWalk(savedWalk);
      void requestNotificationPermission();
    }
  }

  function showFieldErrors(errors: FieldMessages): void {
    playErrorHaptic();
    formState.setErrors(errors);
    fieldsRef.current?.scrollToFirstError(errors);
  }

  const { pendingAction, submitForm, retrySubmission } = useWalkSubmission(walk?.id, formState, {
    onSaved: handleSaved,
    onFieldErrors: showFieldErrors,
  });

  return (
    <Screen>
      <ScreenHeader title={getEditorTitle(walk)} />
      <OfflineBanner message="Saving needs a connection." />
      <WalkFormFields
        ref={fieldsRef}
        walk={walk}
        formState={formState}
        isSaving={pendingAction !== null}
        onRetry={retrySubmission}
      >
        {walk?.status === 'draft' && <DeleteDraftButton walkId={walk.id} onDeleted={openHostingTab} />}
        {walk?.status === 'published' && <CancelWalkButton walk={walk} />}
      </WalkFormFields>
      <SubmitBar
        isPublished={walk?.status === 'published'}
        hasUnsavedChanges={formState.hasUnsavedChanges}
        pendingAction={pendingAction}
        onSubmit={submitForm}
      />
      {discardSheet}
      {publishedWalk && (
        <PublishedSheet
          walk={publishedWalk}
          onInvite={() => openInvitations(publishedWalk.id)}
          onClose={openHostingTab}
        />
      )}
    </Screen>
  );
}

function getEditorTitle(walk: Walk | undefined): string {
  if (!walk) return 'New walk';
  return walk.status === 'draft' ? 'Edit draft' : 'Edit walk';
}
