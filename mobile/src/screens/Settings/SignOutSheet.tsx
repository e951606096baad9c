import { formatCount } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet.tsx';
import { Notice } from '../../components/Notice.tsx';
import { signOut } from '../../services/session.service.ts';
import { usePendingMessageStore } from '../../stores/pendingMessageStore.ts';
import { useUploadStore } from '../../stores/uploadStore.ts';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const messageCount = usePendingMessageStore((state) => state.queue.length);
  const photoCount = useUploadStore((state) => state.uploads.length);
  const unsentItems = [
    ...(messageCount > 0 ? [formatCount(messageCount, 'message')] : []),
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
  ];

  return (
    <ConfirmSheet
      icon="log-out-outline"
      title="Sign out?"
      message="Location sharing and notifications stop on this phone. Your walks, photos and canisters stay in your account."
      confirmLabel="Yes, sign out"
      cancelLabel="Stay signed in"
      onConfirm={() => void signOut()}
      onClose={onClose}
    >
      {unsentItems.length > 0 && (
        <Notice
          icon="cloud-upload-outline"
          color="warning"
          title={`${unsentItems.join(' and ')} not sent`}
          message="Signing out discards anything unsent."
        />
      )}
    </ConfirmSheet>
  );
}
