import { z } from 'zod';
import { idSchema } from './api.ts';
import { MINUTE_MS } from './duration.ts';
import { latitudeSchema, longitudeSchema, pointQuerySchema } from './geometry.ts';
import { routeInputSchema } from './route.ts';
import { createTextSchema } from './text.ts';

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_CANCELLATION_NOTE_LENGTH = 500;
export const MAX_MEETING_NAME_LENGTH = 80;
export const MAX_MEETING_ADDRESS_LENGTH = 200;
export const MAX_MEETING_NOTE_LENGTH = 200;
export const MIN_CAPACITY = 2;
export const MAX_CAPACITY = 100;
export const DEFAULT_CAPACITY = 12;

/** A wall-clock time without an offset, such as `2027-06-11T19:30`. */
export type LocalTime = string;

export function toLocalTime(instant: string | Date, utcOffsetMinutes: number): LocalTime {
  const wallClock = new Date(new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS);
  return wallClock.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/** A date whose UTC fields are `localTime`, for arithmetic and formatting that no time zone may affect. */
export function parseLocalTime(localTime: LocalTime): Date {
  return new Date(`${localTime}Z`);
}

/** An ISO 8601 instant with `Z` or an offset, or a `LocalTime`. Seconds are optional in both. */
const walkTimeSchema = z
  .union(
    [
      z.iso.datetime({ offset: true, local: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    ],
    'Enter a date and time, like 2027-06-11T19:30.',
  )
  .refine((time) => time.startsWith('20'), 'Choose a date between the years 2000 and 2099.');

export const meetingPointSchema = z.object(
  {
    lat: latitudeSchema,
    lng: longitudeSchema,
    address: createTextSchema({ label: 'The address', minLength: 1, maxLength: MAX_MEETING_ADDRESS_LENGTH }),
    name: createTextSchema({ label: 'The name', maxLength: MAX_MEETING_NAME_LENGTH }).default(''),
    note: createTextSchema({ label: 'The note', maxLength: MAX_MEETING_NOTE_LENGTH }).default(''),
  },
  'A meeting point needs lat, lng and address.',
);

const walkFieldsSchema = z.object(
  {
    title: createTextSchema({ label: 'The title', minLength: 1, maxLength: MAX_TITLE_LENGTH }),
    description: createTextSchema({ label: 'The description', maxLength: MAX_DESCRIPTION_LENGTH, isMultiline: true }),
    startAt: walkTimeSchema.nullable(),
    endAt: walkTimeSchema.nullable(),
    /** IANA zone of a draft that has no meeting point yet. */
    timeZone: z.string().max(100),
    capacity: z.int(`Choose from ${MIN_CAPACITY} to ${MAX_CAPACITY} spots.`).min(MIN_CAPACITY).max(MAX_CAPACITY),
    meetingPoint: meetingPointSchema.nullable(),
    route: routeInputSchema.nullable(),
  },
  'Send the walk as a JSON object.',
);

/** An absent field keeps its value; null clears it. */
export const walkUpdateSchema = walkFieldsSchema.partial();
export type WalkUpdate = z.infer<typeof walkUpdateSchema>;

export const walkCreationSchema = walkUpdateSchema.extend({
  title: walkFieldsSchema.shape.title,
  /** A repeated request with the same `clientId` updates the walk that the first one created. */
  clientId: idSchema.optional(),
});
export type WalkCreation = z.infer<typeof walkCreationSchema>;

export const walkCancellationSchema = z
  .object({
    note: createTextSchema({ label: 'The note', maxLength: MAX_CANCELLATION_NOTE_LENGTH, isMultiline: true }).default(
      '',
    ),
  })
  .default({ note: '' });

export const lightQuerySchema = pointQuerySchema.extend({ startAt: walkTimeSchema, endAt: walkTimeSchema });
export type LightQuery = z.infer<typeof lightQuerySchema>;
