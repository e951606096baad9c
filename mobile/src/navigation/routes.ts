import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { CodeDelivery } from '../api/auth.ts';

export type AuthStackParams = {
  Email: undefined;
  Code: { email: string; delivery: CodeDelivery };
  DisplayName: undefined;
  CommunityRules: undefined;
};

export type TabParams = {
  Discover: undefined;
  MyWalks: undefined;
  Hosting: undefined;
  Profile: undefined;
};

export type AttendeeTab = 'requested' | 'confirmed' | 'waitlisted';

export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CitySearch: undefined;
  WalkDetail: { walkId: string };
  RouteMap: { walkId: string };
  /** Without `walkId`, a new walk. */
  WalkEditor: { walkId?: string };
  MeetingPointPicker: undefined;
  RouteEditor: undefined;
  /** Without `tab`, the host sees Requests before the walk and Confirmed from its start. */
  Attendees: { walkId: string; tab?: AttendeeTab };
  LiveMap: { walkId: string };
  Chat: { walkId: string };
  Notifications: undefined;
  Album: { walkId: string };
  /** `photographerId` is the album's filter, within which the user swipes. */
  PhotoView: { walkId: string; photoId: string; photographerId?: string };
  Connections: undefined;
  ConnectionDetail: { userId: string };
  Invite: { walkId: string };
  UserProfile: { userId: string };
  EditProfile: undefined;
  BlockedUsers: undefined;
  Settings: undefined;
  CommunityRules: undefined;
  DataCredits: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof MainStackParams> = StackScreenProps<MainStackParams, Name>;

export function useAppNavigation(): StackNavigationProp<MainStackParams> {
  return useNavigation<StackNavigationProp<MainStackParams>>();
}
