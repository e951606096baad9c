import type { ReactElement } from 'react';
import { getDevice } from '../../device/device.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import { showErrorToast } from '../../stores/toastStore.ts';
import { ConfirmSheet } from '../ConfirmSheet.tsx';

interface LocationBlockedSheetProps {
  /** A sentence on what the user can do without a position. */
  alternativeText: string;
  onClose: () => void;
}

/** Explains why the phone gives no position, when only the system settings can change that. */
export function LocationBlockedSheet({ alternativeText, onClose }: LocationBlockedSheetProps): ReactElement {
  const isServiceDisabled = useLocationAccess()?.isServiceEnabled === false;
  const instruction = isServiceDisabled
    ? 'It’s off for your whole phone, so switch it on in Settings.'
    : 'Allow location for Sidelight in Settings.';

  function openSettings(): void {
    const { location, system } = getDevice();
    onClose();
    (isServiceDisabled ? location.openServiceSettings() : system.openSettings()).catch(showErrorToast);
  }

  return (
    <ConfirmSheet
      icon="location"
      title={isServiceDisabled ? 'Location is switched off' : 'Location isn’t allowed'}
      message={`${instruction} ${alternativeText}`}
      confirmLabel="Open Settings"
      isDestructive={false}
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
