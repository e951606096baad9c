import { routeInputSchema } from '@sidelight/contracts';
import fc from 'fast-check';
import {
  createEditorState,
  getStopNumber,
  reduceEditorState,
  toRouteInput,
} from '../../src/screens/Route/editor/editorState.ts';

fc.configureGlobal({ seed: 20_270_108, numRuns: 200 });

const [START, FIRST, SECOND, THIRD] = [
  [57.7, 11.96],
  [57.701, 11.961],
  [57.702, 11.962],
  [57.703, 11.963],
];
const OSLO = [59.91, 10.75];
const UNDO = { type: 'undo' };
const REDO = { type: 'redo' };

function applyActions(state, actions) {
  return actions.reduce(reduceEditorState, state);
}

/** A waypoint of `waypoints` has its index as its id. */
function editRoute(waypoints, ...actions) {
  return applyActions(createEditorState({ waypoints, stops: [] }), actions);
}

function getCoordinates(state) {
  return toRouteInput(state.waypoints).waypoints;
}

function createTap(coordinate) {
  return { type: 'tapMap', coordinate };
}

function createNaming(id, stopName) {
  return { type: 'nameStop', id, stopName };
}

describe('waypoints', () => {
  it.each([
    ['appends a tap', [createTap(THIRD)], [START, FIRST, SECOND, THIRD]],
    ['inserts into a leg', [{ type: 'insertWaypoint', legIndex: 0, coordinate: THIRD }], [START, THIRD, FIRST, SECOND]],
    ['moves a dragged waypoint', [{ type: 'moveWaypoint', id: 1, coordinate: THIRD }], [START, THIRD, SECOND]],
    [
      'moves the selected waypoint to the tap after startMove',
      [{ type: 'selectWaypoint', id: 1 }, { type: 'startMove' }, createTap(THIRD)],
      [START, THIRD, SECOND],
    ],
    ['deletes a waypoint', [{ type: 'deleteWaypoint', id: 1 }], [START, SECOND]],
    ['closes the loop', [{ type: 'closeLoop' }], [START, FIRST, SECOND, START]],
    ['closes the loop only once', [{ type: 'closeLoop' }, { type: 'closeLoop' }], [START, FIRST, SECOND, START]],
    [
      'keeps a loop closed after a tap',
      [{ type: 'closeLoop' }, createTap(THIRD)],
      [START, FIRST, SECOND, THIRD, START],
    ],
    ['opens the loop', [{ type: 'closeLoop' }, { type: 'openLoop' }], [START, FIRST, SECOND]],
  ])('%s', (_title, actions, expected) => {
    expect(getCoordinates(editRoute([START, FIRST, SECOND], ...actions))).toEqual(expected);
  });

  it('removes a loop together with its only waypoint', () => {
    expect(getCoordinates(editRoute([START, FIRST, START], { type: 'deleteWaypoint', id: 1 }))).toEqual([START]);
  });
});

describe('stops', () => {
  it('keeps a stop on its waypoint when one is inserted before it', () => {
    const state = editRoute([START, FIRST], createNaming(1, ' Pier '), {
      type: 'insertWaypoint',
      legIndex: 0,
      coordinate: THIRD,
    });

    expect(toRouteInput(state.waypoints).stops).toEqual([{ waypointIndex: 2, name: 'Pier' }]);
  });

  it('numbers only the waypoints that have a non-blank name', () => {
    const { waypoints } = editRoute(
      [START, FIRST, SECOND, THIRD],
      createNaming(3, 'Pier'),
      createNaming(2, '  '),
      createNaming(1, 'Arch'),
    );

    expect(waypoints.map((_, index) => getStopNumber(waypoints, index))).toEqual([null, 1, null, 2]);
  });

  it('undoes the keystrokes of one name as one step', () => {
    const state = editRoute(
      [START, FIRST, SECOND],
      createNaming(1, 'Arch'),
      createNaming(2, 'P'),
      createNaming(2, 'Pi'),
      UNDO,
    );

    expect(toRouteInput(state.waypoints).stops).toEqual([{ waypointIndex: 1, name: 'Arch' }]);
  });
});

describe('limits', () => {
  const FIFTY_WAYPOINTS = Array.from({ length: 50 }, (_, index) => [57.7 + index / 10_000, 11.96]);

  it('refuses the 51st waypoint', () => {
    expect(editRoute(FIFTY_WAYPOINTS, createTap(THIRD)).refusalMessage).toBe('A route can have at most 50 points.');
  });

  it('refuses a move that makes the route longer than 50 km', () => {
    const state = editRoute([START, FIRST], { type: 'moveWaypoint', id: 1, coordinate: OSLO });

    expect(state.refusalMessage).toBe('A route can be at most 50 km long.');
  });

  it('clears the refusal on the next edit', () => {
    expect(editRoute([START], createTap(OSLO), createTap(FIRST)).refusalMessage).toBeNull();
  });
});

it('discards the redo history on a new edit', () => {
  expect(getCoordinates(editRoute([START], createTap(FIRST), UNDO, createTap(SECOND), REDO))).toEqual([START, SECOND]);
});

describe('any sequence of actions', () => {
  const WAYPOINT_ACTION_TYPES = ['insertWaypoint', 'moveWaypoint', 'deleteWaypoint', 'nameStop', 'selectWaypoint'];

  const stepArbitrary = fc.record({
    type: fc.oneof(
      fc.constant('tapMap'),
      fc.constantFrom(...WAYPOINT_ACTION_TYPES),
      fc.constantFrom('startMove', 'resetMode', 'closeLoop', 'openLoop', 'undo', 'redo'),
    ),
    // A square of about 10 km, in which a dozen taps reach the length limit.
    coordinate: fc
      .tuple(fc.nat(1000), fc.nat(1000))
      .map(([north, east]) => [57.7 + north / 10_000, 11.96 + east / 5000]),
    stopName: fc.constantFrom('', ' ', 'Pier'),
    targetSeed: fc.nat(),
  });

  /** Aims the step at a waypoint or leg that exists, as the screen does. */
  function applyStep(state, { targetSeed, ...action }) {
    const legCount = state.waypoints.length - 1;
    if (!WAYPOINT_ACTION_TYPES.includes(action.type)) return reduceEditorState(state, action);
    if (legCount === 0) return state;
    const legIndex = targetSeed % legCount;
    return reduceEditorState(state, { ...action, legIndex, id: state.waypoints[legIndex + 1].id });
  }

  const stateArbitrary = fc
    .array(stepArbitrary, { maxLength: 80, size: 'max' })
    .map((steps) => steps.reduce(applyStep, editRoute([START])));

  function assertForAnyState(assertion) {
    fc.assert(fc.property(stateArbitrary, assertion));
  }

  it('leaves the meeting point first', () => {
    assertForAnyState((state) => expect(getCoordinates(state)[0]).toEqual(START));
  });

  it('gives a route that the API accepts', () => {
    assertForAnyState((state) =>
      expect(routeInputSchema.safeParse(toRouteInput(state.waypoints)).error).toBeUndefined(),
    );
  });

  it('keeps waypoint ids unique', () => {
    assertForAnyState(({ waypoints }) => expect(new Set(waypoints.map(({ id }) => id)).size).toBe(waypoints.length));
  });

  it('selects only an existing waypoint after the start', () => {
    assertForAnyState(({ waypoints, selectedId }) =>
      expect([null, ...waypoints.slice(1).map(({ id }) => id)]).toContain(selectedId),
    );
  });

  it('can be undone back to the initial route', () => {
    assertForAnyState((state) =>
      expect(
        getCoordinates(
          applyActions(
            state,
            state.undoStack.map(() => UNDO),
          ),
        ),
      ).toEqual([START]),
    );
  });

  it('is restored by redoing every undo', () => {
    assertForAnyState((state) => {
      const actions = [...state.undoStack.map(() => UNDO), ...state.undoStack.map(() => REDO)];

      expect(applyActions(state, actions).waypoints).toEqual(state.waypoints);
    });
  });

  it('loses nothing to a refused tap', () => {
    assertForAnyState((state) => {
      const { waypoints, undoStack, redoStack } = state;

      expect(reduceEditorState(state, createTap(OSLO))).toMatchObject({ waypoints, undoStack, redoStack });
    });
  });
});
