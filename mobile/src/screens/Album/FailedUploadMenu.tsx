import type { ReactElement } from 'react';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet.tsx';
import { hasUploadFailed, removeUpload, retryUpload, type PhotoUpload } from '../../stores/uploadStore.ts';

interface FailedUploadMenuProps {
  /** The uploads of one walk. */
  uploads: PhotoUpload[];
  /** The menu is open while this names a failed upload. */
  clientId: string | null;
  onClose: () => void;
}

export function FailedUploadMenu({ uploads, clientId, onClose }: FailedUploadMenuProps): ReactElement | null {
  const upload = uploads.find((item) => item.clientId === clientId);
  if (!upload?.errorMessage) return null;

  const failedUploads = uploads.filter(hasUploadFailed);
  const items: MenuItem[] = [{ icon: 'refresh', label: 'Retry this photo', onPress: () => retryUpload(upload) }];
  if (failedUploads.length > 1) {
    items.push({
      icon: 'images-outline',
      label: `Retry all ${failedUploads.length}`,
      onPress: () => failedUploads.forEach(retryUpload),
    });
  }
  items.push({
    icon: 'close',
    label: 'Discard upload',
    description: 'The photo stays in your library',
    isDestructive: true,
    onPress: () => removeUpload(upload),
  });
  return <MenuSheet title={upload.errorMessage} items={items} onClose={onClose} />;
}
