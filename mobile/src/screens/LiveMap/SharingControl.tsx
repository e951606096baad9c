import type { PublishedWalk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Toggle } from '../../components/Toggle.tsx';
import { applyOpacity, colors, radii, sizes, spacing } from '../../config/theme.ts';
import { getDevice } from '../../device/device.ts';
import { canReadPosition } from '../../device/location/locationAdapter.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import { stopSharing } from '../../services/locationSharing.service.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { showErrorToast } from '../../stores/toastStore.ts';
import { formatEndTime } from '../../utils/timeFormat.ts';
import { useSharingStatus } from './sharingStatus.ts';
import { useSharingSetup } from './useSharingSetup.tsx';

/** The sharing toggle, with what limits the sharing and how to lift that. */
export function SharingControl({ walk }: { walk: PublishedWalk }): ReactElement {
  const isHost = useCurrentUser().id === walk.hostId;
  const status = useSharingStatus();
  const { beginSetup, isBusy, sheet } = useSharingSetup(walk);
  const isOn = status?.share.walkId === walk.id;

  function getSubtitle(): string {
    if (isOn) return status.interruptionText ?? `Stops at ${formatEndTime(walk)}`;
    if (isBusy) return 'Waiting for your phone…';
    if (status) return 'Stops sharing on your other walk';
    return isHost ? 'Help late arrivals find you' : 'Help the group find you';
  }

  return (
    <View>
      <ListRow
        leading={
          <IconTile icon={isOn ? 'navigate' : 'navigate-outline'} color="primaryTint" size={sizes.touchTarget} />
        }
        title="Share my location"
        subtitle={getSubtitle()}
        trailing={
          <Toggle
            label="Share my location"
            isOn={isOn}
            isDisabled={isBusy}
            onChange={isOn ? () => void stopSharing().catch(showErrorToast) : beginSetup}
          />
        }
      />
      {isOn && <SharingLimitation isForegroundOnly={status.isForegroundOnly} onSetUp={beginSetup} />}
      {sheet}
    </View>
  );
}

interface SharingLimitationProps {
  isForegroundOnly: boolean;
  onSetUp: () => void;
}

function SharingLimitation({ isForegroundOnly, onSetUp }: SharingLimitationProps): ReactElement | null {
  const access = useLocationAccess();
  const settingsAction = { label: 'Settings', onPress: () => void getDevice().system.openSettings() };

  if (!canReadPosition(access)) {
    return <LimitationNote text="The group can’t see you move." label="Turn on" onPress={onSetUp} />;
  }
  if (!access?.isPrecise) {
    return <LimitationNote text="Your position is approximate. Turn on precise location." {...settingsAction} />;
  }
  if (!isForegroundOnly) return null;
  const action = access.background === 'denied' ? settingsAction : { label: 'Change', onPress: onSetUp };
  return <LimitationNote text="Sharing only while the app is open." {...action} />;
}

function LimitationNote({ text, label, onPress }: { text: string; label: string; onPress: () => void }): ReactElement {
  return (
    <View style={styles.note}>
      <AppText variant="caption" color="warning" style={styles.noteText}>
        {text}
      </AppText>
      <Button label={label} variant="plain" size="small" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.smallButton,
    backgroundColor: applyOpacity(colors.warning, 0.12),
  },
  noteText: { flex: 1, paddingVertical: 6 },
});
