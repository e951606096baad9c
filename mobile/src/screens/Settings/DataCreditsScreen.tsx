import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { LinkRow } from './LinkRow.tsx';
import { SettingsGroup, SettingsIntroduction, SettingsScrollView } from './SettingsLayout.tsx';

export function DataCreditsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Data credits" />
      <SettingsScrollView>
        <SettingsIntroduction
          title="Mapped by volunteers"
          message="Routes and search are built on open data. The map behind them carries its own credit."
        />
        <SettingsGroup title="Map data">
          <LinkRow
            icon="map-outline"
            title="OpenStreetMap"
            subtitle="© OpenStreetMap contributors. Paths, places and addresses. Open Database License 1.0."
            url="https://www.openstreetmap.org/copyright"
          />
          <LinkRow
            icon="earth-outline"
            title="GeoNames"
            subtitle="A selection of its towns and cities. Creative Commons Attribution 4.0."
            url="https://www.geonames.org/"
          />
        </SettingsGroup>
        <SettingsGroup title="Type and icons">
          <LinkRow
            icon="text-outline"
            title="Inter"
            subtitle="SIL Open Font License 1.1"
            url="https://rsms.me/inter/"
          />
          <LinkRow icon="shapes-outline" title="Ionicons" subtitle="MIT License" url="https://ionic.io/ionicons" />
        </SettingsGroup>
        <AppText variant="caption" weight="regular" color="secondaryText">
          Film names are trademarks of their makers, who have no connection with Sidelight. The canisters are our own
          drawings.
        </AppText>
      </SettingsScrollView>
    </Screen>
  );
}
