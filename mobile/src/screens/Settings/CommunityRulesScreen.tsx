import type { ReactElement } from 'react';
import { useContact } from '../../api/account.ts';
import { Button } from '../../components/Button.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { LinkRow } from './LinkRow.tsx';
import { SettingsGroup, SettingsIntroduction, SettingsRow, SettingsScrollView } from './SettingsLayout.tsx';

const RULES = [
  {
    icon: 'heart',
    title: 'Be good company',
    subtitle: 'Every camera and every level is welcome. Harassment, threats and hate are not tolerated.',
  },
  {
    icon: 'camera',
    title: 'Photograph with respect',
    subtitle: 'If someone says no, lower the camera. Take extra care around children and homes.',
  },
  {
    icon: 'images',
    title: 'Share only your own work',
    subtitle: 'Nothing sexual, violent or illegal, and no spam or advertising.',
  },
  {
    icon: 'lock-closed',
    title: 'Keep the group’s trust',
    subtitle: 'Don’t pass on anyone’s location, messages or photos without asking.',
  },
  {
    icon: 'footsteps',
    title: 'Turn up, and walk safely',
    subtitle: 'Give up your spot if you can’t come. Mind the traffic and stay off private land.',
  },
] as const;

export function CommunityRulesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Community rules" />
      <SettingsScrollView>
        <SettingsIntroduction
          title="How we walk together"
          message="Content that breaks these rules is removed, and the account behind it can be suspended."
        />
        <SettingsGroup>
          {RULES.map((rule) => (
            <SettingsRow key={rule.title} iconColor="primaryTint" {...rule} />
          ))}
        </SettingsGroup>
        <SettingsGroup title="If something is wrong">
          <SettingsRow
            icon="flag-outline"
            title="Report or block"
            subtitle="You can report a person, walk, message, photo or comment, and block anyone. They aren’t told."
          />
          <ContactRow />
        </SettingsGroup>
      </SettingsScrollView>
    </Screen>
  );
}

function ContactRow(): ReactElement {
  const { data: contact, isError, refetch } = useContact();
  if (contact) {
    return <LinkRow icon="mail-outline" title="Write to us" subtitle={contact.email} url={`mailto:${contact.email}`} />;
  }
  if (!isError) return <RowListSkeleton rowCount={1} pictureRadius={12} />;
  return (
    <SettingsRow
      icon="alert-circle"
      iconColor="warning"
      title="Write to us"
      subtitle="Our address didn’t load."
      trailing={<Button label="Retry" variant="secondary" size="small" onPress={() => void refetch()} />}
    />
  );
}
