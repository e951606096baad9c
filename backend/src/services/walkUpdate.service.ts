import { isDeepStrictEqual } from 'node:util';
import {
  getCapacityRestriction,
  getEditRestriction,
  isWalkActive,
  validateWalk,
  type EditRestriction,
  type Route,
  type RouteInput,
  type WalkUpdate,
} from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { ServiceContext } from '../context.ts';
import { ApiError, createValidationError } from '../errors.ts';
import { selectParticipantIds } from '../models/membership.model.ts';
import { countConfirmedParticipations } from '../models/participation.model.ts';
import { selectWalkRoute, updateWalkFields, type WalkFields, type WalkRecord } from '../models/walk.model.ts';
import { findCanonicalTimeZone, getLocalTime, getTimeZone, toInstant } from '../walks/timeZone.ts';
import { enqueueNotifications } from './notification.service.ts';

const UPDATABLE_FIELDS = ['title', 'description', 'startAt', 'endAt', 'capacity', 'meetingPoint', 'route'] as const;
type UpdatableField = (typeof UPDATABLE_FIELDS)[number];

/** A `WalkUpdate` whose route has its geometry. */
type ComputedWalkUpdate = Omit<WalkUpdate, 'route'> & { route?: Route | null };

/**
 * Call this before opening a transaction, because `GeoProvider` takes its own connection from the pool.
 * Unchanged waypoints keep the geometry of `storedRoute`, so that sending a route back does not count as a change.
 */
export async function computeWalkRoute(
  context: ServiceContext,
  { waypoints, stops }: RouteInput,
  storedRoute: Route | null,
): Promise<Route | null> {
  if (waypoints.length === 0) return null;
  if (storedRoute && isDeepStrictEqual(waypoints, storedRoute.waypoints)) return { ...storedRoute, stops };
  return { ...(await context.geoProvider.computeRoute(waypoints)), stops };
}

/** Checks, writes and notifies an update of a locked walk. Returns false when the update changes nothing. */
export async function applyWalkUpdate(
  client: PoolClient,
  walk: WalkRecord,
  update: ComputedWalkUpdate,
  now: Date,
): Promise<boolean> {
  const storedFields: WalkFields = { ...walk, route: await selectWalkRoute(client, walk.id) };
  const fields = mergeWalkUpdate(storedFields, update);
  const changedFields = UPDATABLE_FIELDS.filter((field) => !isDeepStrictEqual(fields[field], storedFields[field]));
  if (changedFields.length === 0 && fields.timeZone === storedFields.timeZone) return false;

  const confirmedCount = await countConfirmedParticipations(client, walk.id);
  for (const field of changedFields) {
    assertUnrestricted(field, getEditRestriction({ ...walk, confirmedCount }, field, now));
  }
  assertUnrestricted('capacity', getCapacityRestriction(fields.capacity, confirmedCount));
  if (walk.status !== 'draft') assertWalkIsValid(fields, changedFields.includes('startAt') ? now : null);

  await updateWalkFields(client, walk.id, fields, now);
  if (isWalkActive(walk, now)) await notifyParticipants(client, walk, changedFields, now);
  return true;
}

export function assertWalkIsValid(fields: WalkFields, minStartAt: Date | null): void {
  const fieldErrors = validateWalk(fields, minStartAt);
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
}

function assertUnrestricted(field: UpdatableField, restriction: EditRestriction | null): void {
  if (!restriction) return;
  throw new ApiError(409, restriction.code, restriction.message, { fieldErrors: { [field]: restriction.message } });
}

function mergeWalkUpdate(storedFields: WalkFields, update: ComputedWalkUpdate): WalkFields {
  const {
    title = storedFields.title,
    description = storedFields.description,
    capacity = storedFields.capacity,
    meetingPoint = storedFields.meetingPoint,
    route = storedFields.route,
  } = update;
  const timeZone = meetingPoint
    ? getTimeZone(meetingPoint)
    : findCanonicalTimeZone(update.timeZone ?? storedFields.timeZone);
  if (!timeZone)
    throw createValidationError({ timeZone: 'We don’t know this time zone. Choose a meeting point first.' });

  const startAt = resolveTime(update.startAt, storedFields.startAt, timeZone);
  const endAt = resolveTime(update.endAt, storedFields.endAt, timeZone);
  return { title, description, startAt, endAt, timeZone, capacity, meetingPoint, route };
}

function resolveTime(input: string | null | undefined, storedTime: Date | null, timeZone: string): Date | null {
  if (input === undefined) return storedTime;
  if (input === null) return null;
  // `storedTime` can have seconds, or be the second occurrence of a repeated local time; `input` expresses neither.
  if (storedTime && input === getLocalTime(storedTime, timeZone)) return storedTime;
  return toInstant(input, timeZone);
}

/** The two groups of recipients are disjoint, so nobody gets more than one notification for an update. */
async function notifyParticipants(
  client: PoolClient,
  walk: WalkRecord,
  changedFields: UpdatableField[],
  now: Date,
): Promise<void> {
  const notification = { kind: 'walk_changed', walkId: walk.id, actorId: walk.hostId, createdAt: now } as const;

  const changedMapFields = changedFields.filter((field) => field === 'meetingPoint' || field === 'route');
  if (changedMapFields.length > 0) {
    const userIds = await selectParticipantIds(client, walk.id, ['confirmed']);
    await enqueueNotifications(client, userIds, { ...notification, changedFields: changedMapFields });
  }
  if (changedFields.includes('startAt') || changedFields.includes('endAt')) {
    const userIds = await selectParticipantIds(client, walk.id, ['requested', 'waitlisted']);
    await enqueueNotifications(client, userIds, { ...notification, changedFields: ['time'] });
  }
}
