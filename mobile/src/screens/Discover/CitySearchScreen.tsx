import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { CityPicker } from './CityPicker.tsx';

export function CitySearchScreen({ navigation }: ScreenProps<'CitySearch'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Choose a city" />
      <CityPicker autoFocus onSelect={() => navigation.goBack()} />
    </Screen>
  );
}
