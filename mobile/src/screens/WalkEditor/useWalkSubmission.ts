import type { Walk } from '@sidelight/contracts';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useSaveWalk } from '../../api/hosting.ts';
import { RequestError } from '../../api/requestError.ts';
import { showErrorToast } from '../../stores/toastStore.ts';
import { getServerTime } from '../../utils/serverClock.ts';
import type { WalkFormState } from './useWalkForm.ts';
import { toFieldMessages, validateDraft, validatePublication, type FieldMessages } from './walkForm.ts';

export type SubmitAction = 'saveDraft' | 'publish' | 'saveChanges';

interface SubmissionCallbacks {
  onSaved: (walk: Walk, action: SubmitAction) => void;
  onFieldErrors: (errors: FieldMessages) => void;
}

interface WalkSubmission {
  pendingAction: SubmitAction | null;
  submitForm: (action: SubmitAction) => void;
  /** Submits the current form with the action of the previous attempt. */
  retrySubmission: () => void;
}

export function useWalkSubmission(
  walkId: string | undefined,
  formState: WalkFormState,
  { onSaved, onFieldErrors }: SubmissionCallbacks,
): WalkSubmission {
  const [clientId] = useState(() => createUuid());
  const [lastAction, setLastAction] = useState<SubmitAction>('saveDraft');
  const saveMutation = useSaveWalk();
  const { form, preview, coverChange, hasChangedStart } = formState;

  function validateForm(action: SubmitAction): FieldMessages {
    if (action === 'saveDraft') return validateDraft(form);
    return validatePublication(form, preview, action === 'publish' || hasChangedStart ? getServerTime() : null);
  }

  function handleError(error: Error): void {
    const errors = error instanceof RequestError ? toFieldMessages(error.fieldErrors) : {};
    if (Object.keys(errors).length > 0) onFieldErrors(errors);
    else showErrorToast(error);
  }

  function submitForm(action: SubmitAction): void {
    Keyboard.dismiss();
    const errors = validateForm(action);
    if (Object.keys(errors).length > 0) return onFieldErrors(errors);

    formState.setErrors({});
    setLastAction(action);
    saveMutation.mutate(
      { walkId, clientId, update: formState.createUpdate(), coverChange, isPublishing: action === 'publish' },
      { onSuccess: (walk) => onSaved(walk, action), onError: handleError },
    );
  }

  return {
    pendingAction: saveMutation.isPending ? lastAction : null,
    submitForm,
    retrySubmission: () => submitForm(lastAction),
  };
}
