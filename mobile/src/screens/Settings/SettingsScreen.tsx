import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlockedUsers } from '../../api/blocks.ts';
import { AppText } from '../../components/AppText.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { spacing } from '../../config/theme.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { PermissionsGroup } from './PermissionsGroup.tsx';
import { ROW_PICTURE_SIZE, SettingsGroup, SettingsRow, SettingsScrollView } from './SettingsLayout.tsx';
import { SignOutSheet } from './SignOutSheet.tsx';
import { VersionLine } from './VersionLine.tsx';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <OfflineBanner message="Account changes need a connection." />
      <SettingsScrollView>
        <SettingsGroup>
          <AccountRow />
        </SettingsGroup>
        <PermissionsGroup />
        <SettingsGroup title="Community">
          <SettingsRow
            icon="ban-outline"
            title="Blocked people"
            trailing={<BlockedUserCount />}
            hasChevron
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <SettingsRow
            icon="heart-outline"
            title="Community rules"
            hasChevron
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <SettingsRow
            icon="map-outline"
            title="Data credits"
            hasChevron
            onPress={() => navigation.navigate('DataCredits')}
          />
        </SettingsGroup>
        <SettingsGroup>
          <SettingsRow icon="log-out-outline" title="Sign out" onPress={() => setIsSignOutOpen(true)} />
          <SettingsRow
            icon="trash-outline"
            iconColor="danger"
            title="Delete account"
            titleColor="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsGroup>
        <VersionLine />
      </SettingsScrollView>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

function AccountRow(): ReactElement {
  const user = useCurrentUser();
  return (
    <View accessible style={styles.account}>
      <Avatar user={user} size={ROW_PICTURE_SIZE} />
      <View style={styles.accountText}>
        <AppText variant="caption" color="secondaryText">
          Signed in as
        </AppText>
        <AppText variant="strong">{user.email}</AppText>
      </View>
    </View>
  );
}

function BlockedUserCount(): ReactElement | null {
  const totalCount = useBlockedUsers().data?.pages[0].totalCount;
  if (totalCount === undefined) return null;
  return (
    <AppText variant="label" color="secondaryText">
      {totalCount === 0 ? 'None' : totalCount}
    </AppText>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  accountText: { flex: 1 },
});
