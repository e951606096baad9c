import { getWalkPhase, type PublishedWalk } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { AppMap } from '../../components/map/AppMap.tsx';
import { MapPanel } from '../../components/map/MapPanel.tsx';
import { MapTitleBar } from '../../components/map/MapTitleBar.tsx';
import { useMapTopBarHeight } from '../../components/map/MapTopBar.tsx';
import { RouteOverlay } from '../../components/map/RouteOverlay.tsx';
import { spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatOpeningTime } from './openingTime.ts';

const ESTIMATED_PANEL_HEIGHT = 215;

function getExplanation(walk: PublishedWalk, now: Date): { title: string; message: string } {
  const phase = getWalkPhase(walk, now);
  if (phase === 'upcoming') {
    const message = 'From 30 minutes before the start, you can share your location and see the group here.';
    return { title: formatOpeningTime(walk, now), message };
  }
  const title = phase === 'cancelled' ? 'This walk was cancelled' : 'This walk has ended';
  return { title, message: 'Location sharing is off for everyone, and no positions were kept.' };
}

/** The Live Map before and after the sharing window: the route alone. */
export function ClosedLiveMap({ walk, now }: { walk: PublishedWalk; now: Date }): ReactElement {
  const navigation = useAppNavigation();
  const topBarHeight = useMapTopBarHeight();
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const { title, message } = getExplanation(walk, now);
  const openScreen = (name: 'Album' | 'Chat'): void => navigation.navigate(name, { walkId: walk.id }, { pop: true });

  return (
    <View style={styles.screen}>
      <AppMap
        accessibilityLabel="Route map"
        initialCoordinates={walk.route.geometry}
        insets={{ top: topBarHeight, bottom: panelHeight }}
      >
        <RouteOverlay route={walk.route} meetingPoint={walk.meetingPoint} hasStopLabels />
      </AppMap>
      <MapTitleBar title={walk.title} />
      <MapPanel onHeightChange={setPanelHeight}>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </View>
        {getWalkPhase(walk, now) === 'ended' ? (
          <Button label="Open the album" icon="images" onPress={() => openScreen('Album')} />
        ) : (
          <Button label="Open Chat" icon="chatbubbles" variant="secondary" onPress={() => openScreen('Chat')} />
        )}
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  text: { gap: spacing.sm },
});
