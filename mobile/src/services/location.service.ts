import { focusManager } from '@tanstack/react-query';
import { refreshLocationAccess, useLocationAccessStore } from '../stores/locationAccessStore.ts';
import type { FeatureService } from './featureService.ts';

export const locationService: FeatureService = {
  start() {
    void refreshLocationAccess();
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && void refreshLocationAccess());
    return () => {
      unsubscribeFromFocus();
      useLocationAccessStore.setState({ access: undefined });
    };
  },
};
