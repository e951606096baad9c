import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { AlbumScreen } from '../screens/Album/AlbumScreen.tsx';
import { PhotoViewScreen } from '../screens/Album/PhotoViewScreen.tsx';
import { AttendeesScreen } from '../screens/Attendees/AttendeesScreen.tsx';
import { ChatScreen } from '../screens/Chat/ChatScreen.tsx';
import { ConnectionDetailScreen } from '../screens/Connections/ConnectionDetailScreen.tsx';
import { ConnectionsScreen } from '../screens/Connections/ConnectionsScreen.tsx';
import { InviteScreen } from '../screens/Connections/InviteScreen.tsx';
import { CitySearchScreen } from '../screens/Discover/CitySearchScreen.tsx';
import { LiveMapScreen } from '../screens/LiveMap/LiveMapScreen.tsx';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen.tsx';
import { BlockedUsersScreen } from '../screens/Profile/BlockedUsersScreen.tsx';
import { EditProfileScreen } from '../screens/Profile/EditProfileScreen.tsx';
import { UserProfileScreen } from '../screens/Profile/UserProfileScreen.tsx';
import { MeetingPointPickerScreen } from '../screens/Route/MeetingPointPickerScreen.tsx';
import { RouteEditorScreen } from '../screens/Route/RouteEditorScreen.tsx';
import { RouteMapScreen } from '../screens/Route/RouteMapScreen.tsx';
import { CommunityRulesScreen } from '../screens/Settings/CommunityRulesScreen.tsx';
import { DataCreditsScreen } from '../screens/Settings/DataCreditsScreen.tsx';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen.tsx';
import { SettingsScreen } from '../screens/Settings/SettingsScreen.tsx';
import { WalkDetailScreen } from '../screens/WalkDetail/WalkDetailScreen.tsx';
import { WalkEditorScreen } from '../screens/WalkEditor/WalkEditorScreen.tsx';
import { useStackScreenOptions } from './navigationOptions.ts';
import type { MainStackParams } from './routes.ts';
import { TabNavigator } from './TabNavigator.tsx';

const Stack = createStackNavigator<MainStackParams>();

/** `getId` gives each walk, photo and person its own screen instance, so that none inherits another's state. */
export function MainNavigator(): ReactElement {
  const screenOptions = useStackScreenOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CitySearch" component={CitySearchScreen} />
      <Stack.Screen name="WalkDetail" component={WalkDetailScreen} getId={({ params }) => params.walkId} />
      <Stack.Screen name="RouteMap" component={RouteMapScreen} getId={({ params }) => params.walkId} />
      <Stack.Screen name="WalkEditor" component={WalkEditorScreen} getId={({ params }) => params.walkId} />
      <Stack.Screen name="MeetingPointPicker" component={MeetingPointPickerScreen} />
      <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
      <Stack.Screen name="Attendees" component={AttendeesScreen} getId={({ params }) => params.walkId} />
      <Stack.Screen name="LiveMap" component={LiveMapScreen} getId={({ params }) => params.walkId} />
      <Stack.Screen name="Chat" component={ChatScreen} getId={({ params }) => params.walkId} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Album" component={AlbumScreen} getId={({ params }) => params.walkId} />
      <Stack.Screen name="PhotoView" component={PhotoViewScreen} getId={({ params }) => params.photoId} />
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Screen name="ConnectionDetail" component={ConnectionDetailScreen} getId={({ params }) => params.userId} />
      <Stack.Screen name="Invite" component={InviteScreen} getId={({ params }) => params.walkId} />
      <Stack.Screen name="UserProfile" component={UserProfileScreen} getId={({ params }) => params.userId} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
      <Stack.Screen name="DataCredits" component={DataCreditsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
