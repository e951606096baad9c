import type { Point } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet.tsx';
import { getDevice } from '../../../device/device.ts';
import { useDevicePosition } from '../../../hooks/useDevicePosition.ts';
import { showErrorToast } from '../../../stores/toastStore.ts';

interface OwnLocation {
  /** Known without a prompt. */
  position: Point | null;
  isLocating: boolean;
  /** Calls `onLocated`, or opens `failureSheet`. */
  locateDevice: () => Promise<void>;
  /** Render this in the screen. */
  failureSheet: ReactElement | null;
}

export function useOwnLocation(onLocated: (point: Point) => void): OwnLocation {
  const { permission, position, isLocating, requestPosition } = useDevicePosition();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function locateDevice(): Promise<void> {
    setStatus('pending');
    const newPosition = await requestPosition();
    setStatus(newPosition ? 'idle' : 'failed');
    if (newPosition) onLocated(newPosition);
  }

  function openSettings(): void {
    setStatus('idle');
    getDevice().system.openSettings().catch(showErrorToast);
  }

  const isGranted = permission === 'granted';
  const failureSheet =
    status === 'failed' ? (
      <ConfirmSheet
        icon="location-outline"
        title={isGranted ? 'We couldn’t find you' : 'Location is off for Sidelight'}
        message={`${isGranted ? 'Check that location is on' : 'Allow it'} in Settings, or search for the place instead.`}
        confirmLabel="Open Settings"
        isDestructive={false}
        onConfirm={openSettings}
        onClose={() => setStatus('idle')}
      />
    ) : null;

  return { position, isLocating: isLocating || status === 'pending', locateDevice, failureSheet };
}
