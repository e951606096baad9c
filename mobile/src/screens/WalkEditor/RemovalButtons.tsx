import { isWalkActive, type Walk } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { useDeleteDraft } from '../../api/hosting.ts';
import { Button } from '../../components/Button.tsx';
import { ConfirmSheet } from '../../components/ConfirmSheet.tsx';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { showSuccessToast } from '../../stores/toastStore.ts';
import { CancelWalkSheet } from '../Hosting/CancelWalkSheet.tsx';

export function DeleteDraftButton({ walkId, onDeleted }: { walkId: string; onDeleted: () => void }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletion = useDeleteDraft(walkId);

  function handleSuccess(): void {
    showSuccessToast('Draft deleted.');
    setIsSheetOpen(false);
    onDeleted();
  }

  return (
    <>
      <Button label="Delete draft" icon="trash-outline" variant="danger" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmSheet
          icon="trash-outline"
          title="Delete this draft?"
          message="Its cover, meeting point and route go with it. This can’t be undone."
          confirmLabel="Yes, delete it"
          cancelLabel="Keep the draft"
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: handleSuccess })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function CancelWalkButton({ walk }: { walk: Walk }): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const now = useCurrentTime();
  if (!isWalkActive(walk, now)) return null;

  return (
    <>
      <Button label="Cancel walk" icon="close-circle-outline" variant="danger" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <CancelWalkSheet walk={walk} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
