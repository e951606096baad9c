import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { spacing } from '../../config/theme.ts';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.ts';

/** Renders only while the system does not let the app show notifications. */
export function PermissionNotice(): ReactElement | null {
  const { permission, enableNotifications } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  const label = permission === 'promptable' ? 'Turn on' : 'Settings';
  return (
    <Notice
      icon="notifications-off"
      color="warning"
      title="Alerts are off"
      message="Don’t miss a spot or a change of plan."
      action={<Button label={label} variant="secondary" size="small" onPress={enableNotifications} />}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
