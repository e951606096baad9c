import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { colors, sizes, spacing } from '../../config/theme.ts';
import { getDevice } from '../../device/device.ts';
import { useDevicePosition } from '../../hooks/useDevicePosition.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import { deselectCity } from '../../stores/discoverStore.ts';
import { showErrorToast } from '../../stores/toastStore.ts';

/** Switches the search to the phone's position, or leads to the system settings when only they can allow that. */
export function DeviceLocationRow({ onSelect }: { onSelect?: () => void }): ReactElement {
  const access = useLocationAccess();
  const positionRequest = useMutation({ mutationFn: useDevicePosition().requestPosition });
  const isLocationOff = access?.foreground === 'denied' || access?.isServiceEnabled === false;

  function selectDevicePosition(): void {
    positionRequest.mutate(undefined, {
      onSuccess(position) {
        if (!position) return;
        deselectCity();
        onSelect?.();
      },
    });
  }

  return (
    <Card isPadded={false} style={styles.card}>
      {isLocationOff ? (
        <ListRow
          leading={<IconTile icon="navigate-outline" size={sizes.touchTarget} />}
          title="Location is off"
          subtitle="Turn on location in Settings"
          trailing={<Icon name="open-outline" size={18} color="primaryTint" />}
          onPress={() => void getDevice().system.openSettings().catch(showErrorToast)}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="navigate" color="primaryTint" size={sizes.touchTarget} />}
          title="Use my location"
          subtitle={positionRequest.data === null ? 'We couldn’t find you. Try again.' : 'Show the walks around you'}
          trailing={positionRequest.isPending && <ActivityIndicator aria-label="Finding you" color={colors.primary} />}
          hasChevron={!positionRequest.isPending}
          onPress={selectDevicePosition}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
