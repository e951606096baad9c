import type { RouteLeg } from '@sidelight/contracts';
import type { Dispatch, ReactElement } from 'react';
import { useIsOffline } from '../../../stores/connectivityStore.ts';
import { getTimeWindowMinutes, useWalkEditorStore } from '../../../stores/walkEditorStore.ts';
import { formatDuration } from '../../../utils/numberFormat.ts';
import { MapHint, MapHintStack } from '../MapHint.tsx';
import type { EditorAction, EditorState } from './editorState.ts';

interface EditorStatusProps {
  state: EditorState;
  durationMinutes: number;
  /** The legs for which the server has answered. */
  resolvedLegs: RouteLeg[];
  hasSnappingError: boolean;
  onRetry: () => void;
  dispatch: Dispatch<EditorAction>;
}

export function EditorStatus({
  state,
  durationMinutes,
  resolvedLegs,
  hasSnappingError,
  onRetry,
  dispatch,
}: EditorStatusProps): ReactElement {
  const isOffline = useIsOffline();
  const excessMinutes = durationMinutes - (useWalkEditorStore(getTimeWindowMinutes) ?? Infinity);
  const isMoving = state.mode === 'moving';
  // At most one piece of advice is shown, and none beside an action, so that hints never cover much of the map.
  const isAdviceShown = !isMoving && !hasSnappingError && state.refusalMessage === null;
  const hasStraightLegs = resolvedLegs.some((leg) => !leg.isSnapped);
  const straightLegMessage = resolvedLegs.some((leg) => leg.isSnapped)
    ? 'Amber lines follow no mapped path'
    : 'No mapped paths here, so tap each turn';

  function resetMode(): void {
    dispatch({ type: 'resetMode' });
  }

  return (
    <MapHintStack>
      {isMoving && (
        <MapHint
          icon="move"
          color="primaryTint"
          message="Tap where this point should go."
          action={{ label: 'Cancel', onPress: resetMode }}
        />
      )}
      {state.refusalMessage !== null && (
        <MapHint
          icon="alert-circle"
          color="danger"
          message={state.refusalMessage}
          action={{ label: 'OK', onPress: resetMode }}
        />
      )}
      {hasSnappingError && (
        <MapHint
          icon={isOffline ? 'cloud-offline' : 'alert-circle'}
          color="warning"
          message={`${isOffline ? 'You’re offline' : 'Paths didn’t load'}. Your points are kept.`}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {isAdviceShown && excessMinutes > 0 && (
        <MapHint icon="time" color="warning" message={`Runs ${formatDuration(excessMinutes)} past the walk’s end`} />
      )}
      {isAdviceShown && excessMinutes <= 0 && hasStraightLegs && (
        <MapHint icon="trail-sign" color="warning" message={straightLegMessage} />
      )}
    </MapHintStack>
  );
}
