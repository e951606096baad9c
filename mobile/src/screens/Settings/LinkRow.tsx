import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon.tsx';
import { openExternalUrl } from '../../utils/links.ts';
import { SettingsRow } from './SettingsLayout.tsx';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  url: string;
}

/** Opens `url` in another app. */
export function LinkRow({ url, ...rowProps }: LinkRowProps): ReactElement {
  const trailing = <Icon name="open-outline" size={18} color="secondaryText" />;
  return <SettingsRow {...rowProps} trailing={trailing} onPress={() => openExternalUrl(url)} />;
}
