import type { Walk } from '@sidelight/contracts';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useHostAgain } from '../Hosting/useHostAgain.ts';

type SheetName = 'menu' | 'withdraw' | 'cancel' | 'report';

/** The actions that the menu, the action bar and the sections of Walk Detail share. */
export interface WalkActions {
  visibleSheet: SheetName | null;
  showSheet: (sheetName: SheetName | null) => void;
  openScreen: (screenName: 'Album' | 'Attendees' | 'Invite' | 'WalkEditor') => void;
  hostAgain: () => void;
  isCreatingDraft: boolean;
}

export function useWalkActions(walk: Walk): WalkActions {
  const navigation = useAppNavigation();
  const [visibleSheet, showSheet] = useState<SheetName | null>(null);
  const draftCreation = useHostAgain();
  return {
    visibleSheet,
    showSheet,
    openScreen: (screenName) => navigation.navigate(screenName, { walkId: walk.id }),
    hostAgain: () => draftCreation.mutate(walk.id),
    isCreatingDraft: draftCreation.isPending,
  };
}
