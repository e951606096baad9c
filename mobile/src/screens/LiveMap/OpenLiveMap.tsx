import { getWalkPhase, type PublishedWalk } from '@sidelight/contracts';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Divider } from '../../components/Divider.tsx';
import { AppMap } from '../../components/map/AppMap.tsx';
import { LocationBlockedSheet } from '../../components/map/LocationBlockedSheet.tsx';
import { MapTitleBar } from '../../components/map/MapTitleBar.tsx';
import { useMapTopBarHeight } from '../../components/map/MapTopBar.tsx';
import { colors, sizes, spacing } from '../../config/theme.ts';
import { canReadPosition } from '../../device/location/locationAdapter.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { requestForegroundAccess } from '../../stores/locationAccessStore.ts';
import { LiveDrawer } from './LiveDrawer.tsx';
import { LiveMapControls } from './LiveMapControls.tsx';
import { LiveMapLayers } from './LiveMapLayers.tsx';
import { LiveMapNotice } from './LiveMapNotice.tsx';
import { SharingControl } from './SharingControl.tsx';
import { useMapCamera, type CameraTarget } from './useMapCamera.ts';
import { useLiveWalk } from './useLiveWalk.ts';

const ESTIMATED_COLLAPSED_HEIGHT = 155;
const EXPANDED_MAP_FRACTION = 0.55;
const MIN_LIST_HEIGHT = 2 * sizes.field;

/** The Live Map while the sharing window is open. */
export function OpenLiveMap({ walk }: { walk: PublishedWalk }): ReactElement {
  const navigation = useAppNavigation();
  const liveWalk = useLiveWalk(walk);
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>('group');
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const [isBlockedSheetOpen, setIsBlockedSheetOpen] = useState(false);

  const [noticeHeight, setNoticeHeight] = useState(0);
  const [mapHeight, setMapHeight] = useState(useWindowDimensions().height);
  const [collapsedHeight, setCollapsedHeight] = useState(ESTIMATED_COLLAPSED_HEIGHT);
  const [isExpanded, setIsExpanded] = useState(false);
  const drawerTop = useSharedValue(0);
  const topBarHeight = useMapTopBarHeight();
  const paddingBottom = useBottomPadding() - spacing.sm;
  const expandedHeight = Math.max(Math.round(mapHeight * EXPANDED_MAP_FRACTION), collapsedHeight + MIN_LIST_HEIGHT);
  const insets = { top: topBarHeight + noticeHeight, bottom: isExpanded ? expandedHeight : collapsedHeight };
  const cameraProps = useMapCamera(liveWalk, cameraTarget, mapHeight - insets.top - insets.bottom);

  const selectWalker = useCallback((userId: string) => {
    setSelectedUserId(userId);
    setCameraTarget({ userId });
    setIsExpanded(false);
  }, []);

  function followTarget(target: CameraTarget): void {
    setSelectedUserId(null);
    setCameraTarget(target);
  }

  async function locateViewer(target: CameraTarget): Promise<void> {
    if (canReadPosition(await requestForegroundAccess())) followTarget(target);
    else setIsBlockedSheetOpen(true);
  }

  const openChat = (): void => navigation.navigate('Chat', { walkId: walk.id }, { pop: true });

  return (
    <View style={styles.screen}>
      <View
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMapHeight(layout.height)}
        style={styles.mapArea}
      >
        <AppMap
          {...cameraProps}
          accessibilityLabel="Live map"
          insets={insets}
          onPress={() => selectedUserId !== null && followTarget(null)}
          onPanStart={() => setCameraTarget(null)}
        >
          <LiveMapLayers liveWalk={liveWalk} selectedUserId={selectedUserId} onSelect={selectWalker} />
        </AppMap>
        <LiveMapControls
          liveWalk={liveWalk}
          drawerTop={drawerTop}
          minTop={insets.top + spacing.xs}
          isFollowingGroup={cameraTarget === 'group'}
          onFollowGroup={() => followTarget('group')}
          onFollowViewer={() => void locateViewer('viewer')}
          onRequestAccess={() => void locateViewer('group')}
          onOpenChat={openChat}
        />
        <MapTitleBar title={walk.title} isLive={getWalkPhase(walk, liveWalk.now) === 'live'} />
        <View
          aria-live="polite"
          onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
          style={[styles.notice, { top: topBarHeight }]}
        >
          <LiveMapNotice liveWalk={liveWalk} onOpenChat={openChat} />
        </View>
        <LiveDrawer
          liveWalk={liveWalk}
          collapsedHeight={collapsedHeight}
          expandedHeight={expandedHeight}
          isExpanded={isExpanded}
          animatedTop={drawerTop}
          onCollapsedHeightChange={setCollapsedHeight}
          onExpandedChange={setIsExpanded}
          onSelect={selectWalker}
        />
      </View>
      <View style={[styles.footer, { paddingBottom }]}>
        <Divider />
        <SharingControl walk={walk} />
      </View>
      {isBlockedSheetOpen && (
        <LocationBlockedSheet
          alternativeText="You can follow the group without it."
          onClose={() => setIsBlockedSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  mapArea: { flex: 1, overflow: 'hidden' },
  notice: { position: 'absolute', left: spacing.lg, right: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
});
