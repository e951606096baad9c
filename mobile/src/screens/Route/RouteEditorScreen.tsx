import {
  estimateDurationMinutes,
  getWaypointDistanceM,
  isLoop,
  stopNameSchema,
  toCoordinate,
  type MeetingPoint,
  type Point,
  type Route,
} from '@sidelight/contracts';
import { useMemo, useReducer, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBuildRoute } from '../../api/routeSnapping.ts';
import { AppMap } from '../../components/map/AppMap.tsx';
import { MapControlRow } from '../../components/map/MapControlRow.tsx';
import { MapPanel } from '../../components/map/MapPanel.tsx';
import { useMapTopBarHeight } from '../../components/map/MapTopBar.tsx';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useWalkEditorStore } from '../../stores/walkEditorStore.ts';
import { playErrorHaptic, playPressHaptic } from '../../utils/haptics.ts';
import { EditorControls } from './editor/EditorControls.tsx';
import { EditorOverlay } from './editor/EditorOverlay.tsx';
import {
  createEditorState,
  getStopNumber,
  reduceEditorState,
  toRouteInput,
  type EditorAction,
} from './editor/editorState.ts';
import { EditorStatus } from './editor/EditorStatus.tsx';
import { EditorTopBar } from './editor/EditorTopBar.tsx';
import { StartPanel } from './editor/StartPanel.tsx';
import { useRoutePreview } from './editor/useRoutePreview.ts';
import { WaypointPanel } from './editor/WaypointPanel.tsx';

interface RouteEditorProps {
  meetingPoint: MeetingPoint;
  initialRoute: Route | null;
}

function RouteEditor({ meetingPoint, initialRoute }: RouteEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const topBarHeight = useMapTopBarHeight();
  const [panelHeight, setPanelHeight] = useState(0);

  const start = toCoordinate(meetingPoint);
  const [initialState] = useState(() => createEditorState(initialRoute ?? { waypoints: [start], stops: [] }));
  const [state, dispatch] = useReducer(reduceEditorState, initialState);
  const input = useMemo(() => toRouteInput(state.waypoints), [state.waypoints]);
  const { preview, snappingError, retrySnapping } = useRoutePreview(input.waypoints, initialRoute);
  const buildRoute = useBuildRoute();

  const hasChanges = JSON.stringify(input) !== JSON.stringify(toRouteInput(initialState.waypoints));
  const { discardSheet, allowRemoval } = useDiscardConfirmation(hasChanges);

  const hasRoute = preview.legs.length > 0;
  const durationMinutes = estimateDurationMinutes(preview.distanceM, input.stops.length);
  const selectedIndex = state.waypoints.findIndex((waypoint) => waypoint.id === state.selectedId);

  function applyAction(action: EditorAction): void {
    // An edit cancels a save that is still waiting for the server, which would close the screen without that edit.
    buildRoute.reset();
    dispatch(action);
  }

  function handleMapPress(point: Point): void {
    if (Keyboard.isVisible()) return Keyboard.dismiss();
    playPressHaptic();
    applyAction({ type: 'tapMap', coordinate: toCoordinate(point) });
  }

  function saveRoute(): void {
    const invalidStop = input.stops.find(({ name }) => !stopNameSchema.safeParse(name).success);
    if (invalidStop) {
      playErrorHaptic();
      return dispatch({ type: 'selectWaypoint', id: state.waypoints[invalidStop.waypointIndex].id });
    }
    buildRoute.mutate(input, {
      onSuccess(route) {
        useWalkEditorStore.getState().setRoute(route);
        allowRemoval();
        navigation.goBack();
      },
    });
  }

  return (
    <View style={styles.screen}>
      <AppMap
        accessibilityLabel="Route editor map"
        initialCoordinates={[start, ...(initialRoute?.geometry ?? [])]}
        insets={{ top: topBarHeight, bottom: panelHeight }}
        onPress={handleMapPress}
      >
        <EditorOverlay meetingPoint={meetingPoint} state={state} preview={preview} dispatch={applyAction} />
      </AppMap>
      <EditorTopBar
        hasRoute={hasRoute}
        distanceM={preview.distanceM}
        durationMinutes={durationMinutes}
        isSaving={buildRoute.isPending}
        onSave={saveRoute}
      />
      <EditorStatus
        state={state}
        durationMinutes={durationMinutes}
        resolvedLegs={preview.legs.filter((_leg, index) => !preview.pendingLegIndexes.includes(index))}
        hasSnappingError={snappingError !== null}
        onRetry={retrySnapping}
        dispatch={applyAction}
      />
      <MapControlRow panelHeight={panelHeight}>
        <EditorControls state={state} isLoopClosed={isLoop(input.waypoints)} dispatch={applyAction} />
      </MapControlRow>
      <MapPanel onHeightChange={setPanelHeight}>
        {selectedIndex === -1 ? (
          <StartPanel meetingPoint={meetingPoint} hasRoute={hasRoute} />
        ) : (
          <WaypointPanel
            waypoint={state.waypoints[selectedIndex]}
            stopNumber={getStopNumber(state.waypoints, selectedIndex)}
            distanceM={getWaypointDistanceM(preview, selectedIndex)}
            dispatch={applyAction}
          />
        )}
      </MapPanel>
      {discardSheet}
    </View>
  );
}

/** Edits the route of the open walk editor, which opens this screen only once it has a meeting point. */
export function RouteEditorScreen(): ReactElement | null {
  const [{ meetingPoint, route }] = useState(() => useWalkEditorStore.getState());
  return meetingPoint && <RouteEditor meetingPoint={meetingPoint} initialRoute={route?.legs.length ? route : null} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
