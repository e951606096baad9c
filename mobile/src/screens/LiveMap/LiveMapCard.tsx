import { isSharingWindowOpen, isWalkActive, isWalkMember, type PublishedWalk, type Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Divider } from '../../components/Divider.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { AppMap } from '../../components/map/AppMap.tsx';
import { sizes, spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatDistance } from '../../utils/numberFormat.ts';
import { LiveMapLayers } from './LiveMapLayers.tsx';
import { formatOpeningTime } from './openingTime.ts';
import { SharingControl } from './SharingControl.tsx';
import { useLiveWalk } from './useLiveWalk.ts';
import { useMapCamera } from './useMapCamera.ts';

const MAP_HEIGHT = 180;

/** Renders nothing unless the viewer is a member of a walk that is upcoming or live. */
export function LiveMapCard({ walk }: { walk: Walk }): ReactElement | null {
  const now = useCurrentTime();
  if (walk.status === 'draft' || !isWalkMember(walk) || !isWalkActive(walk, now)) return null;
  if (isSharingWindowOpen(walk, now)) return <OpenCard walk={walk} />;

  return (
    <Card isPadded={false} style={styles.rows}>
      <ListRow
        leading={<IconTile icon="map-outline" size={sizes.touchTarget} />}
        title="Live Map"
        subtitle={formatOpeningTime(walk, now)}
        trailing={<Icon name="lock-closed-outline" size={18} color="secondaryText" />}
      />
    </Card>
  );
}

function OpenCard({ walk }: { walk: PublishedWalk }): ReactElement {
  const navigation = useAppNavigation();
  const liveWalk = useLiveWalk(walk);
  const cameraProps = useMapCamera(liveWalk, 'group', MAP_HEIGHT);
  const { title, destinationName, distanceM } = liveWalk.guidance;
  const openMap = (): void => navigation.navigate('LiveMap', { walkId: walk.id });

  return (
    <Card isPadded={false}>
      <View aria-hidden style={styles.map}>
        <AppMap {...cameraProps} accessibilityLabel="Live map preview" isInteractive={false}>
          <LiveMapLayers liveWalk={liveWalk} isThumbnail />
        </AppMap>
        <Pressable tabIndex={-1} onPress={openMap} style={StyleSheet.absoluteFill} />
      </View>
      <View style={styles.rows}>
        <View style={styles.header}>
          <View accessible style={styles.headerText}>
            <AppText variant="strong">Live Map</AppText>
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {distanceM === null ? title : `${formatDistance(distanceM)} to ${destinationName}`}
            </AppText>
          </View>
          <Button label="Open map" icon="map" size="small" onPress={openMap} />
        </View>
        <Divider />
        <SharingControl walk={walk} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  headerText: { flex: 1 },
  rows: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
