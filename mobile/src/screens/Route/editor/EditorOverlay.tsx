import {
  getLegGeometry,
  getPathLengthM,
  slicePath,
  toCoordinate,
  toPoint,
  type Coordinate,
  type Point,
} from '@sidelight/contracts';
import type { Dispatch, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon.tsx';
import { AppMapLine, AppMapMarker } from '../../../components/map/AppMap.tsx';
import { MeetingPinMarker } from '../../../components/map/MeetingPin.tsx';
import { ROUTE_LINE_WIDTH, RouteLine } from '../../../components/map/RouteLine.tsx';
import { StopLabels } from '../../../components/map/StopLabels.tsx';
import { applyOpacity, colors, mapColors, radii, sizes } from '../../../config/theme.ts';
import { getStopNumber, toRouteInput, type EditorAction, type EditorState } from './editorState.ts';
import type { RoutePreview } from './routePreview.ts';
import { WaypointSymbol } from './WaypointSymbol.tsx';

const TARGET_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };

interface EditorProps {
  state: EditorState;
  preview: RoutePreview;
  dispatch: Dispatch<EditorAction>;
}

function WaypointMarker({ index, state, preview, dispatch }: EditorProps & { index: number }): ReactElement {
  const { id, stopName } = state.waypoints[index];
  const point = toPoint(preview.waypoints[index]);
  const stopNumber = getStopNumber(state.waypoints, index);
  const isSelected = id === state.selectedId;
  return (
    <AppMapMarker
      point={point}
      accessibilityLabel={stopNumber === null ? `Point ${index}` : `Stop ${stopNumber}, ${stopName}`}
      size={TARGET_SIZE}
      zIndex={isSelected ? 5 : 2}
      redrawKey={`${stopNumber},${isSelected}`}
      onPress={() => dispatch({ type: 'selectWaypoint', id })}
      onDragEnd={(target) => dispatch({ type: 'moveWaypoint', id, coordinate: toCoordinate(target) })}
    >
      <View style={[styles.target, isSelected && styles.halo]}>
        <WaypointSymbol stopNumber={stopNumber} isSelected={isSelected} />
      </View>
    </AppMapMarker>
  );
}

/** Sits in the middle of a leg. A tap inserts a waypoint there, and a drag inserts one where it ends. */
function InsertionMarker({
  legIndex,
  label,
  preview,
  dispatch,
}: EditorProps & { legIndex: number; label: string }): ReactElement {
  const geometry = getLegGeometry(preview, legIndex);
  const [midpoint] = slicePath(geometry, getPathLengthM(geometry) / 2).slice(-1);

  function insertWaypoint(coordinate: Coordinate): void {
    dispatch({ type: 'insertWaypoint', legIndex, coordinate });
  }

  return (
    <AppMapMarker
      point={toPoint(midpoint)}
      accessibilityLabel={label}
      size={TARGET_SIZE}
      zIndex={1}
      onPress={() => insertWaypoint(midpoint)}
      onDragEnd={(target) => insertWaypoint(toCoordinate(target))}
    >
      <View style={styles.target}>
        <View style={styles.insertionDisc}>
          <Icon name="add" size={15} color="primaryTint" />
        </View>
      </View>
    </AppMapMarker>
  );
}

export function EditorOverlay({ meetingPoint, ...editorProps }: EditorProps & { meetingPoint: Point }): ReactElement {
  const { state, preview, dispatch } = editorProps;
  const { waypoints, selectedId } = state;
  const selectedIndex = waypoints.findIndex((waypoint) => waypoint.id === selectedId);
  // The selected stop's name is in the panel.
  const labelledStops = toRouteInput(waypoints).stops.filter((stop) => stop.waypointIndex !== selectedIndex);
  const canInsert = selectedIndex > 0 && state.mode !== 'moving';

  return (
    <>
      <RouteLine route={preview} />
      {preview.pendingLegIndexes.map((legIndex) => (
        <AppMapLine
          key={legIndex}
          coordinates={getLegGeometry(preview, legIndex)}
          color={mapColors.routeWalked}
          width={ROUTE_LINE_WIDTH}
          zIndex={4}
        />
      ))}
      <StopLabels
        waypoints={preview.waypoints}
        stops={labelledStops}
        onPress={(index) => dispatch({ type: 'selectWaypoint', id: waypoints[index].id })}
      />
      <MeetingPinMarker point={meetingPoint} onPress={() => dispatch({ type: 'closeLoop' })} />
      {waypoints.map(({ id }, index) => index > 0 && <WaypointMarker key={id} index={index} {...editorProps} />)}
      {canInsert && (
        <InsertionMarker
          key={`before ${selectedId}`}
          legIndex={selectedIndex - 1}
          label="Add a point before"
          {...editorProps}
        />
      )}
      {canInsert && selectedIndex < preview.legs.length && (
        <InsertionMarker
          key={`after ${selectedId}`}
          legIndex={selectedIndex}
          label="Add a point after"
          {...editorProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { ...TARGET_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  halo: { backgroundColor: applyOpacity(colors.primaryTint, 0.25) },
  insertionDisc: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.primaryTint,
    backgroundColor: mapColors.routeCasing,
  },
});
