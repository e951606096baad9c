import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';

export function CommunityRulesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="CommunityRules" />
    </Screen>
  );
}
