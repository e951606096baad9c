import { getFirstName, type UserSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlockUser, useUnblockUser } from '../../api/blocks.ts';
import { colors, radii, spacing } from '../../config/theme.ts';
import { showSuccessToast } from '../../stores/toastStore.ts';
import { AppText } from '../AppText.tsx';
import { ConfirmSheet } from '../ConfirmSheet.tsx';
import { Icon, type IconName } from '../Icon.tsx';

const BLOCK_EFFECTS: { icon: IconName; text: string }[] = [
  { icon: 'people-outline', text: 'You disappear from each other’s Connections and live maps.' },
  { icon: 'flag-outline', text: 'You can’t find or join each other’s walks. A spot on one is given up.' },
  { icon: 'eye-off-outline', text: 'You stop seeing their messages, photos and comments.' },
];

interface UnblockSheetProps {
  user: UserSummary;
  onClose: () => void;
}

interface BlockSheetProps extends UnblockSheetProps {
  onBlocked?: () => void;
}

export function BlockSheet({ user, onBlocked, onClose }: BlockSheetProps): ReactElement {
  const block = useBlockUser(user.id);
  const firstName = getFirstName(user.displayName);

  function handleSuccess(): void {
    showSuccessToast(`${firstName} is blocked.`);
    onClose();
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      icon="ban-outline"
      title={`Block ${firstName}?`}
      message="They won’t be told. You can undo this in Settings."
      confirmLabel="Block"
      isBusy={block.isPending}
      onConfirm={() => block.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      <View style={styles.effects}>
        {BLOCK_EFFECTS.map(({ icon, text }) => (
          <View key={icon} style={styles.effect}>
            <Icon name={icon} color="secondaryText" />
            <AppText variant="caption" color="bodyText" style={styles.effectText}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </ConfirmSheet>
  );
}

export function UnblockSheet({ user, onClose }: UnblockSheetProps): ReactElement {
  const unblock = useUnblockUser(user.id);
  const firstName = getFirstName(user.displayName);

  function handleSuccess(): void {
    showSuccessToast(`${firstName} is unblocked.`);
    onClose();
  }

  return (
    <ConfirmSheet
      icon="lock-open-outline"
      title={`Unblock ${firstName}?`}
      message="They’ll be able to find your walks and see you on a shared live map. They won’t be told."
      confirmLabel="Unblock"
      isDestructive={false}
      isBusy={unblock.isPending}
      onConfirm={() => unblock.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  effects: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.field, backgroundColor: colors.surfaceRaised },
  effect: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  effectText: { flex: 1 },
});
