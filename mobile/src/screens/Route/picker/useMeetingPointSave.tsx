import type { MeetingPoint, Route, RouteInput } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { useBuildRoute } from '../../../api/routeSnapping.ts';
import { ConfirmSheet } from '../../../components/ConfirmSheet.tsx';
import { MenuSheet } from '../../../components/MenuSheet.tsx';
import { showErrorToast, showSuccessToast } from '../../../stores/toastStore.ts';
import { useWalkEditorStore } from '../../../stores/walkEditorStore.ts';
import { formatDistance } from '../../../utils/numberFormat.ts';
import { planRouteRelocation, type RouteRelocation } from './routeRelocation.ts';

interface MeetingPointSave {
  saveMeetingPoint: (meetingPoint: MeetingPoint) => void;
  isSaving: boolean;
  /** Render this in the screen. */
  relocationSheet: ReactElement | null;
}

type PendingRelocation = Exclude<RouteRelocation, { kind: 'none' }> & { meetingPoint: MeetingPoint };

/** Writes the meeting point to the walk editor together with the route that starts there, or writes neither. */
export function useMeetingPointSave(onSaved: () => void): MeetingPointSave {
  const editor = useWalkEditorStore();
  const buildRoute = useBuildRoute();
  const [pendingRelocation, setPendingRelocation] = useState<PendingRelocation | null>(null);

  function applyChange(meetingPoint: MeetingPoint, route: Route | null): void {
    setPendingRelocation(null);
    editor.setMeetingPoint(meetingPoint);
    editor.setRoute(route);
    onSaved();
  }

  function relocateRoute(meetingPoint: MeetingPoint, input: RouteInput): void {
    buildRoute.mutate(input, {
      onError: showErrorToast,
      onSuccess(route) {
        showSuccessToast('Your route now starts at the new meeting point.');
        applyChange(meetingPoint, route);
      },
    });
  }

  function saveMeetingPoint(meetingPoint: MeetingPoint): void {
    const relocation = planRouteRelocation(editor.route, editor.meetingPoint, meetingPoint);
    if (relocation.kind === 'none') applyChange(meetingPoint, editor.route);
    else if (relocation.kind === 'automatic') relocateRoute(meetingPoint, relocation.input);
    else setPendingRelocation({ ...relocation, meetingPoint });
  }

  function renderSheet({ kind, input, distanceM, meetingPoint }: PendingRelocation): ReactElement {
    if (kind === 'impossible') {
      return (
        <ConfirmSheet
          icon="map-outline"
          title="Clear the route?"
          message={`The meeting point moved ${formatDistance(distanceM)}, too far for your route to start there.`}
          confirmLabel="Move and clear the route"
          onConfirm={() => applyChange(meetingPoint, null)}
          onClose={() => setPendingRelocation(null)}
        />
      );
    }
    return (
      <MenuSheet
        title={`The meeting point moved ${formatDistance(distanceM)}`}
        items={[
          {
            icon: 'walk',
            label: 'Keep the route',
            description: 'It will start here and pass the same points.',
            onPress: () => relocateRoute(meetingPoint, input),
          },
          {
            icon: 'trash-outline',
            label: 'Clear the route',
            description: 'Draw a new one from here.',
            isDestructive: true,
            onPress: () => applyChange(meetingPoint, null),
          },
        ]}
        onClose={() => setPendingRelocation(null)}
      />
    );
  }

  return {
    saveMeetingPoint,
    isSaving: buildRoute.isPending,
    relocationSheet: pendingRelocation && renderSheet(pendingRelocation),
  };
}
