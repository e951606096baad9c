import {
  getFieldErrors,
  MINUTE_MS,
  parseLocalTime,
  toLocalTime,
  validateWalk,
  walkUpdateSchema,
  type EditableWalkField,
  type FieldErrors,
  type LightPreview,
  type LocalTime,
  type Walk,
  type WalkUpdate,
} from '@sidelight/contracts';
import { parseISO } from 'date-fns/parseISO';
import { getTimeWindowMinutes, type WalkForm } from '../../stores/walkEditorStore.ts';

const DEFAULT_DURATION_MINUTES = 120;

/** In the order of the screen. */
export const EDITOR_FIELDS: EditableWalkField[] = [
  'cover',
  'title',
  'description',
  'startAt',
  'endAt',
  'capacity',
  'meetingPoint',
  'route',
];

export type FieldMessages = Partial<Record<EditableWalkField, string>>;

type TimeWindow = Pick<WalkForm, 'startAt' | 'endAt'>;

export function toWalkForm(walk: Walk): WalkForm {
  const { title, description, capacity, meetingPoint, route } = walk;
  const startAt = walk.startAt && toLocalTime(walk.startAt, walk.startUtcOffsetMinutes ?? 0);
  const endAt = walk.endAt && toLocalTime(walk.endAt, walk.endUtcOffsetMinutes ?? 0);
  return { title, description, startAt, endAt, capacity, meetingPoint, route };
}

/** Moves the end with the start, which keeps the duration. */
export function moveTimeWindow(timeWindow: TimeWindow, startAt: LocalTime): TimeWindow {
  const durationMinutes = getTimeWindowMinutes(timeWindow) ?? DEFAULT_DURATION_MINUTES;
  const end = new Date(parseLocalTime(startAt).getTime() + durationMinutes * MINUTE_MS);
  return { startAt, endAt: toLocalTime(end, 0) };
}

/** Nested objects are rebuilt with their keys in a fixed order, so that equal values have equal JSON. */
export function toWalkUpdate({ meetingPoint, route, ...fields }: WalkForm): WalkUpdate {
  return {
    ...fields,
    meetingPoint: meetingPoint && {
      lat: meetingPoint.lat,
      lng: meetingPoint.lng,
      address: meetingPoint.address,
      name: meetingPoint.name,
      note: meetingPoint.note,
    },
    route: route && {
      waypoints: route.waypoints,
      stops: route.stops.map(({ waypointIndex, name }) => ({ waypointIndex, name })),
    },
  };
}

export function getChangedValues(form: WalkForm, savedForm: WalkForm): WalkUpdate {
  const savedValues: Record<string, unknown> = toWalkUpdate(savedForm);
  return Object.fromEntries(
    Object.entries(toWalkUpdate(form)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[field]),
    ),
  );
}

/** Assigns an error of a nested path, such as `route.waypoints`, to its field, and drops errors that have no field. */
export function toFieldMessages(fieldErrors: FieldErrors): FieldMessages {
  const messages: FieldMessages = {};
  for (const [path, message] of Object.entries(fieldErrors)) {
    const field = EDITOR_FIELDS.find((name) => name === path.split('.')[0]);
    if (field) messages[field] ??= message;
  }
  return messages;
}

export function validateDraft(form: WalkForm): FieldMessages {
  const { error } = walkUpdateSchema.safeParse(toWalkUpdate(form));
  return error ? toFieldMessages(getFieldErrors(error)) : {};
}

/** `preview` has the form's times as instants; without it they are read in the phone's zone. */
export function validatePublication(
  form: WalkForm,
  preview: LightPreview | undefined,
  minStartAt: Date | null,
): FieldMessages {
  const { startAt, endAt } = preview ?? form;
  const times = { startAt: startAt ? parseISO(startAt) : null, endAt: endAt ? parseISO(endAt) : null };
  return { ...validateWalk({ ...form, ...times }, minStartAt), ...validateDraft(form) };
}
