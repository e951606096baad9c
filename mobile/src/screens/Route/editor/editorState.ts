import { isLoop, waypointsSchema, type Coordinate, type RouteInput } from '@sidelight/contracts';

export interface EditorWaypoint {
  id: number;
  /** Where the host tapped, before snapping. */
  coordinate: Coordinate;
  /** As typed. A waypoint with a non-blank name is a stop. */
  stopName: string;
}

export interface EditorState {
  /** The first one is the meeting point, and cannot be selected. */
  waypoints: EditorWaypoint[];
  undoStack: EditorWaypoint[][];
  redoStack: EditorWaypoint[][];
  nextId: number;
  selectedId: number | null;
  /** `moving`: the next tap moves the selected waypoint. `naming`: further typing belongs to the last undo step. */
  mode: 'drawing' | 'moving' | 'naming';
  /** The limit that the last edit would have exceeded. */
  refusalMessage: string | null;
}

export type EditorAction =
  | { type: 'tapMap'; coordinate: Coordinate }
  | { type: 'insertWaypoint'; legIndex: number; coordinate: Coordinate }
  | { type: 'moveWaypoint'; id: number; coordinate: Coordinate }
  | { type: 'deleteWaypoint'; id: number }
  | { type: 'nameStop'; id: number; stopName: string }
  | { type: 'selectWaypoint'; id: number }
  | { type: 'startMove' | 'resetMode' | 'closeLoop' | 'openLoop' | 'undo' | 'redo' };

export function createEditorState({ waypoints, stops }: RouteInput): EditorState {
  return {
    waypoints: waypoints.map((coordinate, index) => ({
      id: index,
      coordinate,
      stopName: stops.find((stop) => stop.waypointIndex === index)?.name ?? '',
    })),
    undoStack: [],
    redoStack: [],
    nextId: waypoints.length,
    selectedId: null,
    mode: 'drawing',
    refusalMessage: null,
  };
}

function isStop(waypoint: EditorWaypoint): boolean {
  return waypoint.stopName.trim() !== '';
}

function getCoordinates(waypoints: EditorWaypoint[]): Coordinate[] {
  return waypoints.map((waypoint) => waypoint.coordinate);
}

export function toRouteInput(waypoints: EditorWaypoint[]): RouteInput {
  return {
    waypoints: getCoordinates(waypoints),
    stops: waypoints.flatMap((waypoint, waypointIndex) =>
      isStop(waypoint) ? { waypointIndex, name: waypoint.stopName.trim() } : [],
    ),
  };
}

/** Null for a waypoint that is not a stop. */
export function getStopNumber(waypoints: EditorWaypoint[], index: number): number | null {
  return isStop(waypoints[index]) ? waypoints.slice(0, index + 1).filter(isStop).length : null;
}

/** Records `waypoints` as one undo step, or keeps the current ones when they exceed a limit. */
function commitEdit(state: EditorState, waypoints: EditorWaypoint[], selectedId: number | null): EditorState {
  const { error } = waypointsSchema.safeParse(getCoordinates(waypoints));
  if (error) return { ...state, refusalMessage: error.issues[0].message };
  return { ...state, waypoints, selectedId, undoStack: [...state.undoStack, state.waypoints], redoStack: [] };
}

function insertWaypoint(state: EditorState, index: number, coordinate: Coordinate): EditorState {
  const waypoints = [...state.waypoints];
  waypoints.splice(index, 0, { id: state.nextId, coordinate, stopName: '' });
  return commitEdit({ ...state, nextId: state.nextId + 1 }, waypoints, state.nextId);
}

/** A loop stays closed: the new waypoint goes before the one that returns to the start. */
function appendWaypoint(state: EditorState, coordinate: Coordinate): EditorState {
  const closingCount = isLoop(getCoordinates(state.waypoints)) ? 1 : 0;
  return insertWaypoint(state, state.waypoints.length - closingCount, coordinate);
}

function updateWaypoint(state: EditorState, id: number, changes: Partial<EditorWaypoint>): EditorState {
  const waypoints = state.waypoints.map((waypoint) => (waypoint.id === id ? { ...waypoint, ...changes } : waypoint));
  return commitEdit(state, waypoints, id);
}

function deleteWaypoint(state: EditorState, id: number): EditorState {
  const { waypoints } = state;
  const isLoopEmptied = waypoints.length === 3 && waypoints[1].id === id && isLoop(getCoordinates(waypoints));
  return commitEdit(state, isLoopEmptied ? [waypoints[0]] : waypoints.filter((waypoint) => waypoint.id !== id), null);
}

function closeLoop(state: EditorState): EditorState {
  const { waypoints } = state;
  if (waypoints.length < 2 || isLoop(getCoordinates(waypoints))) return state;
  return { ...insertWaypoint(state, waypoints.length, waypoints[0].coordinate), selectedId: null };
}

function openLoop(state: EditorState): EditorState {
  return isLoop(getCoordinates(state.waypoints)) ? commitEdit(state, state.waypoints.slice(0, -1), null) : state;
}

function restoreWaypoints(state: EditorState, waypoints: EditorWaypoint[]): EditorState {
  const isSelectionKept = waypoints.some((waypoint) => waypoint.id === state.selectedId);
  return { ...state, waypoints, selectedId: isSelectionKept ? state.selectedId : null };
}

function undoEdit(state: EditorState): EditorState {
  const { waypoints, undoStack, redoStack } = state;
  if (undoStack.length === 0) return state;
  const restoredState = restoreWaypoints(state, undoStack[undoStack.length - 1]);
  return { ...restoredState, undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, waypoints] };
}

function redoEdit(state: EditorState): EditorState {
  const { waypoints, undoStack, redoStack } = state;
  if (redoStack.length === 0) return state;
  const restoredState = restoreWaypoints(state, redoStack[redoStack.length - 1]);
  return { ...restoredState, undoStack: [...undoStack, waypoints], redoStack: redoStack.slice(0, -1) };
}

export function reduceEditorState(previousState: EditorState, action: EditorAction): EditorState {
  const { mode, selectedId } = previousState;
  const state: EditorState = { ...previousState, mode: 'drawing', refusalMessage: null };

  switch (action.type) {
    case 'tapMap':
      return mode === 'moving' && selectedId !== null
        ? updateWaypoint(state, selectedId, { coordinate: action.coordinate })
        : appendWaypoint(state, action.coordinate);
    case 'insertWaypoint':
      return insertWaypoint(state, action.legIndex + 1, action.coordinate);
    case 'moveWaypoint':
      return updateWaypoint(state, action.id, { coordinate: action.coordinate });
    case 'deleteWaypoint':
      return deleteWaypoint(state, action.id);
    case 'nameStop': {
      const namedState = updateWaypoint(state, action.id, { stopName: action.stopName });
      const isSameUndoStep = mode === 'naming' && selectedId === action.id;
      return { ...namedState, mode: 'naming', undoStack: isSameUndoStep ? state.undoStack : namedState.undoStack };
    }
    case 'selectWaypoint':
      return { ...state, selectedId: action.id };
    case 'startMove':
      return { ...state, mode: 'moving' };
    case 'resetMode':
      return state;
    case 'closeLoop':
      return closeLoop(state);
    case 'openLoop':
      return openLoop(state);
    case 'undo':
      return undoEdit(state);
    case 'redo':
      return redoEdit(state);
  }
}
