import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';

export function DataCreditsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="DataCredits" />
    </Screen>
  );
}
