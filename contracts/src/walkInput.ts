import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './geometry.ts';
import { createTextSchema } from './text.ts';

export const MAX_MEETING_NAME_LENGTH = 80;
export const MAX_MEETING_ADDRESS_LENGTH = 200;
export const MAX_MEETING_NOTE_LENGTH = 200;

export const meetingPointSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: createTextSchema({ label: 'The address', minLength: 1, maxLength: MAX_MEETING_ADDRESS_LENGTH }),
  name: createTextSchema({ label: 'The name', maxLength: MAX_MEETING_NAME_LENGTH }).default(''),
  note: createTextSchema({ label: 'The note', maxLength: MAX_MEETING_NOTE_LENGTH }).default(''),
});
