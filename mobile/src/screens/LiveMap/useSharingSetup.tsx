import type { PublishedWalk } from '@sidelight/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { LocationBlockedSheet } from '../../components/map/LocationBlockedSheet.tsx';
import { canReadPosition } from '../../device/location/locationAdapter.ts';
import { startSharing } from '../../services/locationSharing.service.ts';
import {
  refreshLocationAccess,
  requestBackgroundAccess,
  requestForegroundAccess,
} from '../../stores/locationAccessStore.ts';
import { saveSharingState, useSharingStore } from '../../stores/sharingStore.ts';
import { SharingExplanationSheet } from './SharingExplanationSheet.tsx';

interface SharingSetup {
  /** Shows the explanation where it is needed, then the system's prompts, then starts sharing. */
  beginSetup: () => void;
  isBusy: boolean;
  /** Must be rendered by the caller. */
  sheet: ReactElement;
}

export function useSharingSetup(walk: PublishedWalk): SharingSetup {
  const [sheetName, setSheetName] = useState<'explanation' | 'blocked' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  const { mutate: requestAndStart, isPending } = useMutation({
    async mutationFn(isBackgroundRequested: boolean) {
      closeSheet();
      await saveSharingState({ hasAcceptedBackgroundSharing: isBackgroundRequested });
      const access = await (isBackgroundRequested ? requestBackgroundAccess() : requestForegroundAccess());
      if (canReadPosition(access)) await startSharing(walk, isBackgroundRequested);
      else setSheetName('blocked');
    },
  });

  async function beginSetup(): Promise<void> {
    const { isServiceEnabled, foreground, background } = await refreshLocationAccess();
    if (!isServiceEnabled || foreground === 'denied') setSheetName('blocked');
    else if (background === 'granted' && useSharingStore.getState().hasAcceptedBackgroundSharing) requestAndStart(true);
    else setSheetName('explanation');
  }

  return {
    beginSetup: () => void beginSetup(),
    isBusy: isPending,
    sheet: (
      <>
        {sheetName === 'explanation' && (
          <SharingExplanationSheet walk={walk} onContinue={requestAndStart} onClose={closeSheet} />
        )}
        {sheetName === 'blocked' && (
          <LocationBlockedSheet
            alternativeText="Until then you see the group, but they don’t see you."
            onClose={closeSheet}
          />
        )}
      </>
    ),
  };
}
