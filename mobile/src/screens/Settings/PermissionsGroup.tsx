import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useUpdateCurrentUser } from '../../api/currentUser.ts';
import { Badge } from '../../components/Badge.tsx';
import type { IconName } from '../../components/Icon.tsx';
import { Toggle } from '../../components/Toggle.tsx';
import { getDevice } from '../../device/device.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.ts';
import { requestForegroundAccess } from '../../stores/locationAccessStore.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { showErrorToast } from '../../stores/toastStore.ts';
import { getLocationStatus, getNotificationStatus, type PermissionStatus } from './permissionStatus.ts';
import { SettingsGroup, SettingsRow } from './SettingsLayout.tsx';

const MIN_WINDOW_WIDTH_FOR_CHEVRON = 360;

export function PermissionsGroup(): ReactElement {
  const { permission, enableNotifications } = useNotificationPermission();
  const locationAccess = useLocationAccess();

  // Only the Live Map prompts for the background permission, because its disclosure must precede that prompt.
  function changeLocationAccess(): void {
    if (locationAccess?.foreground === 'promptable') requestForegroundAccess().catch(showErrorToast);
    else getDevice().system.openSettings().catch(showErrorToast);
  }

  return (
    <SettingsGroup title="Permissions">
      <PermissionRow
        icon="notifications-outline"
        title="Notifications"
        status={permission && getNotificationStatus(permission)}
        onPress={enableNotifications}
      />
      <PermissionRow
        icon="navigate-outline"
        title="Location"
        status={locationAccess && getLocationStatus(locationAccess)}
        onPress={changeLocationAccess}
      />
      <EmailUpdatesRow />
    </SettingsGroup>
  );
}

interface PermissionRowProps {
  icon: IconName;
  title: string;
  /** Undefined until the permission has been read. */
  status: PermissionStatus | undefined;
  onPress: () => void;
}

function PermissionRow({ status, ...rowProps }: PermissionRowProps): ReactElement {
  const hasChevron = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_CHEVRON;
  const badge = status && <Badge label={status.label} color={status.color} />;
  return (
    <SettingsRow {...rowProps} subtitle={status?.description ?? 'Checking…'} trailing={badge} hasChevron={hasChevron} />
  );
}

function EmailUpdatesRow(): ReactElement {
  const user = useCurrentUser();
  const update = useUpdateCurrentUser();
  const pendingValue = update.isPending ? update.variables.isEmailNotificationEnabled : undefined;
  return (
    <SettingsRow
      icon="mail-outline"
      title="Email updates"
      subtitle="If we can’t notify your phone"
      trailing={
        <Toggle
          label="Email updates"
          isOn={pendingValue ?? user.isEmailNotificationEnabled}
          isDisabled={update.isPending}
          onChange={(isOn) => update.mutate({ isEmailNotificationEnabled: isOn }, { onError: showErrorToast })}
        />
      }
    />
  );
}
