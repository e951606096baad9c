import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet.tsx';
import { getDevice } from '../../device/device.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';

const SERVICE_DISABLED_TEXT = {
  title: 'Location is switched off',
  message: 'Location is off for your whole phone. Switch it on in your phone’s location settings, then try again.',
};
const PERMISSION_DENIED_TEXT = {
  title: 'Location isn’t allowed',
  message: 'Allow location for Sidelight in Settings to appear on the map. You can follow the group without it.',
};

/** Explains why the phone gives no position, when only the system settings can change that. */
export function LocationBlockedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const isServiceDisabled = useLocationAccess()?.isServiceEnabled === false;

  function openSettings(): void {
    onClose();
    void getDevice().system.openSettings();
  }

  return (
    <ConfirmSheet
      {...(isServiceDisabled ? SERVICE_DISABLED_TEXT : PERMISSION_DENIED_TEXT)}
      icon="location"
      confirmLabel="Open Settings"
      isDestructive={false}
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
