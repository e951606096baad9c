import { MAX_CANCELLATION_NOTE_LENGTH, walkCancellationSchema, type WalkSummary } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { useCancelWalk } from '../../api/hosting.ts';
import { ConfirmSheet } from '../../components/ConfirmSheet.tsx';
import { TextField } from '../../components/TextField.tsx';
import { showSuccessToast } from '../../stores/toastStore.ts';

const CONSEQUENCES =
  'The chat and album become read-only, location sharing stops, and the walk counts for no connection or milestone. This can’t be undone.';

interface CancelWalkSheetProps {
  walk: WalkSummary;
  /** Called when the sheet is dismissed, and after the cancellation. */
  onClose: () => void;
}

export function CancelWalkSheet({ walk, onClose }: CancelWalkSheetProps): ReactElement {
  const [note, setNote] = useState('');
  const cancellation = useCancelWalk(walk.id);
  const { data: input, error: validationError } = walkCancellationSchema.safeParse({ note });
  const recipientCount = walk.confirmedCount - 1 + walk.requestCount + walk.waitlistCount;
  const recipients = recipientCount === 1 ? 'the person' : `the ${recipientCount} people`;

  function handleSuccess(): void {
    showSuccessToast('Walk cancelled.');
    onClose();
  }

  function submitCancellation(): void {
    if (input) cancellation.mutate(input, { onSuccess: handleSuccess });
  }

  return (
    <ConfirmSheet
      icon="close-circle-outline"
      title="Cancel this walk?"
      message={recipientCount > 0 ? `We’ll tell ${recipients} who joined or asked to. ${CONSEQUENCES}` : CONSEQUENCES}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep the walk"
      isBusy={cancellation.isPending}
      onConfirm={submitCancellation}
      onClose={onClose}
    >
      <TextField
        label="Note to the group"
        isOptional
        placeholder="Heavy rain all day. Let’s try next week."
        value={note}
        lengthLimit={MAX_CANCELLATION_NOTE_LENGTH}
        error={validationError?.issues[0].message}
        onChangeText={setNote}
        multiline
      />
    </ConfirmSheet>
  );
}
