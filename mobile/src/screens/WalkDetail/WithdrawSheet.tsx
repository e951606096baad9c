import type { ParticipationState, Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { useWithdraw } from '../../api/participations.ts';
import { ConfirmSheet } from '../../components/ConfirmSheet.tsx';
import { showSuccessToast } from '../../stores/toastStore.ts';

interface WithdrawalText {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  successMessage: string;
}

const WITHDRAWAL_TEXTS: Partial<Record<ParticipationState, WithdrawalText>> = {
  requested: {
    title: 'Withdraw your request?',
    message: 'You can ask again until the walk starts.',
    confirmLabel: 'Withdraw request',
    cancelLabel: 'Keep my request',
    successMessage: 'Your request is withdrawn.',
  },
  waitlisted: {
    title: 'Leave the waitlist?',
    message: 'If you join again, you start at the end of it.',
    confirmLabel: 'Leave the waitlist',
    cancelLabel: 'Keep my place',
    successMessage: 'You’ve left the waitlist.',
  },
  confirmed: {
    title: 'Give up your spot?',
    message: 'We’ll tell the host, so someone else can come. You’ll lose the chat, the map and the album.',
    confirmLabel: 'Leave walk',
    cancelLabel: 'Keep my spot',
    successMessage: 'You’ve left this walk.',
  },
};

/** Undefined when the user has nothing to withdraw. */
export function getWithdrawalText({ participation }: Walk): WithdrawalText | undefined {
  return participation ? WITHDRAWAL_TEXTS[participation.state] : undefined;
}

export function WithdrawSheet({ walk, onClose }: { walk: Walk; onClose: () => void }): ReactElement | null {
  const withdrawal = useWithdraw(walk.id);
  const text = getWithdrawalText(walk);
  if (!text) return null;
  const { successMessage, ...sheetText } = text;

  function submitWithdrawal(): void {
    withdrawal.mutate(undefined, {
      onSuccess() {
        showSuccessToast(successMessage);
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      icon="exit-outline"
      {...sheetText}
      isBusy={withdrawal.isPending}
      onConfirm={submitWithdrawal}
      onClose={onClose}
    />
  );
}
