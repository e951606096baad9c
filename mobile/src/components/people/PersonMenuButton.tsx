import { getFirstName, type UserSummary } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../IconButton.tsx';
import { MenuSheet, type MenuItem } from '../MenuSheet.tsx';
import { BlockSheet } from './BlockSheets.tsx';
import { ReportSheet } from './ReportSheet.tsx';

interface PersonMenuButtonProps {
  user: UserSummary;
  isBlocked?: boolean;
  onBlocked?: () => void;
}

/** The header button from which a person is reported or blocked. */
export function PersonMenuButton({ user, isBlocked, onBlocked }: PersonMenuButtonProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const firstName = getFirstName(user.displayName);

  const reportItem: MenuItem = {
    icon: 'flag-outline',
    label: `Report ${firstName}`,
    description: 'Tell our moderators what’s wrong',
    onPress: () => setOpenSheet('report'),
  };
  const blockItem: MenuItem = {
    icon: 'ban-outline',
    label: `Block ${firstName}`,
    description: 'They won’t be told',
    isDestructive: true,
    onPress: () => setOpenSheet('block'),
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Report or block" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={user.displayName}
          items={isBlocked ? [reportItem] : [reportItem, blockItem]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && <ReportSheet targetType="user" targetId={user.id} onClose={closeSheet} />}
      {openSheet === 'block' && <BlockSheet user={user} onBlocked={onBlocked} onClose={closeSheet} />}
    </>
  );
}
