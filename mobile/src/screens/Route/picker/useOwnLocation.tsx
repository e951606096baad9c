import type { Point } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { LocationBlockedSheet } from '../../../components/map/LocationBlockedSheet.tsx';
import { canReadPosition } from '../../../device/location/locationAdapter.ts';
import { useDevicePosition } from '../../../hooks/useDevicePosition.ts';
import { useLocationAccess } from '../../../hooks/useLocationAccess.ts';
import { ConfirmSheet } from '../../../components/ConfirmSheet.tsx';

const ALTERNATIVE_TEXT = 'Or search for the place instead.';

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
  const { position, isLocating, requestPosition } = useDevicePosition();
  const hasAccess = canReadPosition(useLocationAccess());
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const closeSheet = (): void => setStatus('idle');

  async function locateDevice(): Promise<void> {
    setStatus('pending');
    const newPosition = await requestPosition();
    setStatus(newPosition ? 'idle' : 'failed');
    if (newPosition) onLocated(newPosition);
  }

  function renderFailureSheet(): ReactElement {
    if (!hasAccess) return <LocationBlockedSheet alternativeText={ALTERNATIVE_TEXT} onClose={closeSheet} />;
    return (
      <ConfirmSheet
        icon="locate"
        title="We couldn’t find you"
        message={`Try again outdoors or near a window. ${ALTERNATIVE_TEXT}`}
        confirmLabel="Try again"
        isDestructive={false}
        onConfirm={() => void locateDevice()}
        onClose={closeSheet}
      />
    );
  }

  return {
    position,
    isLocating: isLocating || status === 'pending',
    locateDevice,
    failureSheet: status === 'failed' ? renderFailureSheet() : null,
  };
}
