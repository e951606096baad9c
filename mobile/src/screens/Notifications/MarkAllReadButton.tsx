import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMarkAllNotificationsRead } from '../../api/notifications.ts';
import { Button } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';

/** At the default text size. In a narrower window, the label would truncate the screen's title. */
const MIN_WIDTH_FOR_LABEL = 320;

export function MarkAllReadButton(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const markAllRead = useMarkAllNotificationsRead();
  const buttonProps = {
    label: 'Mark all read',
    isBusy: markAllRead.isPending,
    onPress: (): void => markAllRead.mutate(),
  };

  if (width / fontScale < MIN_WIDTH_FOR_LABEL)
    return <IconButton icon="checkmark-done" color="primaryTint" {...buttonProps} />;
  return <Button variant="link" size="small" {...buttonProps} />;
}
