import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';

export function RouteEditorScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="RouteEditor" />
    </Screen>
  );
}
