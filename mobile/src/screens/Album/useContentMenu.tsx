import { canDeleteContent, getFirstName, type Photo, type PhotoComment } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet.tsx';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet.tsx';
import { ReportSheet } from '../../components/people/ReportSheet.tsx';
import { useCurrentUser } from '../../stores/sessionStore.ts';

const DELETION_MESSAGES = {
  photo: 'It disappears from the album for everyone, along with its comments. This can’t be undone.',
  comment: 'It disappears for everyone. This can’t be undone.',
};

interface ContentMenuOptions<Content> {
  type: 'photo' | 'comment';
  walk: { hostId: string };
  isDeleting: boolean;
  /** Calls `closeSheet` once the content is deleted. */
  onDelete: (content: Content, closeSheet: () => void) => void;
}

interface ContentMenu<Content> {
  openMenu: (content: Content) => void;
  /** Render this in the screen. */
  sheet: ReactElement | null;
}

/** The menu of a photo or a comment, and the sheets to which it leads: delete or remove, and report. */
export function useContentMenu<Content extends Photo | PhotoComment>(
  options: ContentMenuOptions<Content>,
): ContentMenu<Content> {
  const { type, walk, isDeleting, onDelete } = options;
  const viewer = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<{ step: 'menu' | 'delete' | 'report'; content: Content } | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function renderSheet(): ReactElement | null {
    if (!openSheet) return null;
    const { step, content } = openSheet;
    const isOwn = content.userId === viewer.id;
    const deleteVerb = isOwn ? 'Delete' : 'Remove';
    const ownerName = isOwn ? 'your' : `${getFirstName(content.author.displayName)}’s`;

    if (step === 'report') return <ReportSheet targetType={type} targetId={content.id} onClose={closeSheet} />;
    if (step === 'delete') {
      return (
        <ConfirmSheet
          icon="trash-outline"
          title={`${deleteVerb} ${ownerName} ${type}?`}
          message={DELETION_MESSAGES[type]}
          confirmLabel={deleteVerb}
          cancelLabel="Keep it"
          isBusy={isDeleting}
          onConfirm={() => onDelete(content, closeSheet)}
          onClose={closeSheet}
        />
      );
    }

    const items: MenuItem[] = [];
    if (!isOwn) {
      items.push({
        icon: 'flag-outline',
        label: `Report ${type}`,
        onPress: () => setOpenSheet({ step: 'report', content }),
      });
    }
    if (canDeleteContent(content, walk, viewer.id)) {
      items.push({
        icon: 'trash-outline',
        label: `${deleteVerb} ${type}`,
        isDestructive: true,
        onPress: () => setOpenSheet({ step: 'delete', content }),
      });
    }
    return <MenuSheet title={`${isOwn ? 'Your' : ownerName} ${type}`} items={items} onClose={closeSheet} />;
  }

  return { openMenu: (content) => setOpenSheet({ step: 'menu', content }), sheet: renderSheet() };
}
