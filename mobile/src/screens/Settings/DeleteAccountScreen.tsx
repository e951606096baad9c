import { useState, type ReactElement } from 'react';
import { useDeleteAccount } from '../../api/account.ts';
import { Button } from '../../components/Button.tsx';
import { ConfirmSheet } from '../../components/ConfirmSheet.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { SettingsGroup, SettingsIntroduction, SettingsRow, SettingsScrollView } from './SettingsLayout.tsx';

const DELETED_DATA = [
  { icon: 'person-outline', title: 'Your profile', subtitle: 'Name, email, bio, flair, canisters and connections.' },
  { icon: 'images-outline', title: 'Your photos and comments', subtitle: 'In every album, and your walk covers.' },
  {
    icon: 'calendar-outline',
    title: 'Your plans',
    subtitle: 'Walks you’re hosting are cancelled, drafts deleted and your spots freed.',
  },
] as const;

const RETAINED_DATA = [
  {
    icon: 'chatbubbles-outline',
    title: 'Messages and past walks',
    subtitle: 'Your chat messages and the walks you hosted stay, as “Deleted user”.',
  },
  { icon: 'flag-outline', title: 'Reports', subtitle: 'Moderators keep any by or about you.' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { email } = useCurrentUser();
  const deletion = useDeleteAccount();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <OfflineBanner message="Connect to delete your account." />
      <SettingsScrollView>
        <SettingsIntroduction
          title="This can’t be undone"
          message="You can sign up again with the same email, but you’ll start from nothing."
        />
        <SettingsGroup title="What goes">
          {DELETED_DATA.map((row) => (
            <SettingsRow key={row.title} iconColor="danger" {...row} />
          ))}
        </SettingsGroup>
        <SettingsGroup title="What stays">
          {RETAINED_DATA.map((row) => (
            <SettingsRow key={row.title} {...row} />
          ))}
        </SettingsGroup>
        <Button
          label="Delete my account"
          icon="trash-outline"
          variant="danger"
          onPress={() => setIsConfirmationOpen(true)}
        />
      </SettingsScrollView>
      {isConfirmationOpen && (
        <ConfirmSheet
          icon="trash-outline"
          title="Delete your account?"
          message={`The account for ${email} is deleted straight away, and we can’t bring it back.`}
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
    </Screen>
  );
}
