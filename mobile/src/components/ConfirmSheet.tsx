import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { Button } from './Button.tsx';
import type { IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Sheet } from './Sheet.tsx';

interface ConfirmSheetProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = true,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet label={title} onClose={onClose}>
      <View style={styles.summary}>
        <IconTile icon={icon} color={isDestructive ? 'danger' : 'primaryTint'} size={56} />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
