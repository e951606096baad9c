import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon.tsx';
import { getDevice } from '../../device/device.ts';
import { showToast } from '../../stores/toastStore.ts';
import { SettingsRow } from './SettingsLayout.tsx';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  url: string;
}

/** Opens `url` in another app. */
export function LinkRow({ url, ...rowProps }: LinkRowProps): ReactElement {
  function openUrl(): void {
    getDevice()
      .system.openUrl(url)
      .catch(() =>
        showToast({ icon: 'alert-circle', iconColor: 'danger', message: 'No app on this phone opens that.' }),
      );
  }

  const trailing = <Icon name="open-outline" size={18} color="secondaryText" />;
  return <SettingsRow {...rowProps} trailing={trailing} onPress={openUrl} />;
}
