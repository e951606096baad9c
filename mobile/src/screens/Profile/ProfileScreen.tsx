import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { Screen } from '../../components/Screen.tsx';
import { TabHeader } from '../../components/ScreenHeader.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { OwnProfile } from './OwnProfile.tsx';

export function ProfileScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TabHeader title="Profile">
        <IconButton icon="create-outline" label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
        <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </TabHeader>
      <OfflineBanner />
      <OwnProfile />
    </Screen>
  );
}
