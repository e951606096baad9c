// One valid request for every route and socket event, with the rule of who may make it.
// `phase` is the phase of the scenario's walk, `live` by default.
import { randomUUID } from 'node:crypto';
import { TEST_WAYPOINTS } from '../support/factories.ts';
import { createWalkInput } from '../support/walkInput.ts';

const POINT = { lat: 57.7045, lng: 11.9652 };
const FIRST_PAGE = { cursor: undefined };
const ROUTE = { waypoints: TEST_WAYPOINTS, stops: [{ waypointIndex: 1, name: 'Kungsgatan' }] };
const FLAIR = { medium: 'film', cameraBrands: ['Nikon'], subjects: ['Street'], favoriteStocks: ['Portra 400'] };

const createFix = () => ({ ...POINT, accuracyM: 5, at: new Date().toISOString() });
const createWalkBody = ({ server }) =>
  createWalkInput(server, { description: 'Boats', timeZone: 'Europe/Oslo', route: ROUTE, clientId: randomUUID() });

export const API_CALLS = [
  { name: 'GET /health', access: 'anyone' },
  { name: 'POST /auth/code', access: 'anyone', getBody: () => ({ email: `${randomUUID()}@example.com` }) },
  { name: 'POST /auth/verify', access: 'anyone', getBody: ({ signInCode }) => signInCode },
  { name: 'DELETE /auth/session', access: 'signedIn' },
  { name: 'GET /media/:fileId-full.jpg', access: 'anyone' },
  { name: 'GET /media/:fileId-thumbnail.jpg', access: 'anyone' },
  { name: 'GET /w{/:walkId}', access: 'anyone' },
  { name: 'GET /delete-account', access: 'anyone' },

  { name: 'GET /me', access: 'signedIn' },
  {
    name: 'PATCH /me',
    access: 'signedIn',
    getBody: () => ({ displayName: 'Maya', bio: 'Film', flair: FLAIR, isEmailNotificationEnabled: true }),
  },
  { name: 'POST /me/avatar', access: 'signedIn', isUpload: true },
  { name: 'DELETE /me/avatar', access: 'signedIn' },
  { name: 'DELETE /me', access: 'signedIn' },
  { name: 'GET /users/:userId', access: 'signedIn' },
  { name: 'GET /contact', access: 'signedIn' },

  { name: 'GET /me/milestones', access: 'signedIn' },
  { name: 'POST /me/milestones/secret', access: 'signedIn' },
  { name: 'POST /me/milestones/seen', access: 'signedIn', getBody: () => ({ keys: ['walk_1'] }) },
  { name: 'GET /users/:userId/milestones', access: 'signedIn' },

  { name: 'GET /geo/cities', access: 'signedIn', query: { query: 'gote' } },
  { name: 'GET /geo/places', access: 'signedIn', query: { query: 'kungsgatan', ...POINT } },
  { name: 'GET /geo/address', access: 'signedIn', query: POINT },
  { name: 'POST /geo/routes', access: 'signedIn', getBody: () => ({ waypoints: TEST_WAYPOINTS }) },
  {
    name: 'GET /light',
    access: 'signedIn',
    query: { ...POINT, startAt: '2027-06-11T19:30', endAt: '2027-06-11T21:30' },
  },

  { name: 'GET /walks', access: 'signedIn', query: { ...POINT, radiusKm: 25, ...FIRST_PAGE } },
  { name: 'GET /me/walks', access: 'signedIn', query: { section: 'past', ...FIRST_PAGE } },
  { name: 'GET /me/hosted-walks', access: 'signedIn', query: FIRST_PAGE },
  { name: 'POST /walks', access: 'signedIn', getBody: createWalkBody },
  { name: 'GET /walks/:walkId', access: 'notBlocked' },
  { name: 'GET /walks/:walkId', access: 'draftHost', phase: 'draft' },
  { name: 'PATCH /walks/:walkId', access: 'host', getBody: () => ({ title: 'Cranes', capacity: 20, route: ROUTE }) },
  { name: 'PATCH /walks/:walkId', access: 'draftHost', phase: 'draft', getBody: createWalkBody },
  { name: 'DELETE /walks/:walkId', access: 'draftHost', phase: 'draft' },
  { name: 'POST /walks/:walkId/publish', access: 'draftHost', phase: 'draft' },
  { name: 'POST /walks/:walkId/cancel', access: 'host', getBody: () => ({ note: 'Rain' }) },
  { name: 'POST /walks/:walkId/host-again', access: 'host' },
  { name: 'DELETE /walks/:walkId/cover', access: 'host' },

  { name: 'GET /walks/:walkId/participations', access: 'member', query: FIRST_PAGE },
  { name: 'POST /walks/:walkId/participations', access: 'newRequester', phase: 'upcoming' },
  { name: 'DELETE /walks/:walkId/participations/me', access: 'participant' },
  { name: 'PATCH /participations/:participationId', access: 'host', getBody: () => ({ state: 'declined' }) },
  { name: 'PATCH /participations/:participationId', access: 'host', getBody: () => ({ checkedIn: true }) },

  { name: 'GET /walks/:walkId/fixes', access: 'member' },
  { name: 'POST /walks/:walkId/fixes', access: 'member', getBody: createFix },
  { name: 'DELETE /walks/:walkId/fixes', access: 'member' },
  { name: 'EMIT loc:fix', access: 'member', getBody: ({ ids }) => ({ walkId: ids.walkId, ...createFix() }) },

  { name: 'GET /walks/:walkId/messages', access: 'member', query: { afterSequenceNumber: 0, ...FIRST_PAGE } },
  { name: 'PUT /walks/:walkId/read-position', access: 'member', getBody: () => ({ sequenceNumber: 1 }) },
  { name: 'DELETE /messages/:messageId', access: 'host' },
  {
    name: 'EMIT chat:send',
    access: 'member',
    getBody: ({ ids }) => ({ walkId: ids.walkId, clientId: randomUUID(), body: 'Hello' }),
  },

  { name: 'GET /walks/:walkId/album', access: 'member' },
  { name: 'GET /walks/:walkId/photos', access: 'member', query: { photographerId: undefined, ...FIRST_PAGE } },
  {
    name: 'POST /walks/:walkId/photos',
    access: 'member',
    isUpload: true,
    getBody: () => ({ clientId: randomUUID(), exposure: { camera: 'X100V', iso: 400 } }),
  },
  { name: 'POST /walks/:walkId/photos', access: 'host', isUpload: true, getBody: () => ({ photoType: 'cover' }) },
  { name: 'GET /photos/:photoId', access: 'member' },
  { name: 'GET /photos/:photoId/full.jpg', access: 'member' },
  { name: 'GET /photos/:photoId/thumbnail.jpg', access: 'member' },
  { name: 'DELETE /photos/:photoId', access: 'host' },
  { name: 'GET /photos/:photoId/comments', access: 'member', query: FIRST_PAGE },
  { name: 'POST /photos/:photoId/comments', access: 'member', getBody: () => ({ body: 'Lovely' }) },
  { name: 'DELETE /comments/:commentId', access: 'host' },

  { name: 'GET /me/connections', access: 'signedIn', query: { sort: 'name', query: 'test', ...FIRST_PAGE } },
  { name: 'GET /me/connections/:userId', access: 'signedIn' },
  { name: 'GET /me/connections/:userId/walks', access: 'signedIn', query: FIRST_PAGE },
  { name: 'GET /me/connections/:userId/invitable-walks', access: 'signedIn' },
  { name: 'GET /walks/:walkId/new-connections', access: 'member' },
  { name: 'GET /walks/:walkId/invitations', access: 'member' },
  {
    name: 'POST /walks/:walkId/invitations',
    access: 'member',
    phase: 'upcoming',
    getBody: ({ ids }) => ({ userIds: [ids.userId] }),
  },
  { name: 'GET /me/blocks', access: 'signedIn', query: FIRST_PAGE },
  { name: 'PUT /me/blocks/:userId', access: 'signedIn' },
  { name: 'DELETE /me/blocks/:userId', access: 'signedIn' },
  {
    name: 'POST /reports',
    access: 'notBlockedOrHost',
    getBody: ({ ids }) => ({ targetType: 'walk', targetId: ids.walkId, reason: 'spam' }),
  },
  {
    name: 'POST /reports',
    access: 'member',
    getBody: ({ ids }) => ({ targetType: 'message', targetId: ids.messageId, reason: 'spam', details: 'Ads' }),
  },

  { name: 'GET /me/notifications', access: 'signedIn', query: FIRST_PAGE },
  { name: 'POST /me/notifications/read', access: 'signedIn' },
  { name: 'POST /me/notifications/:notificationId/read', access: 'signedIn' },
  { name: 'PUT /me/push-devices', access: 'signedIn', getBody: () => ({ token: 'device-token', platform: 'ios' }) },
  { name: 'DELETE /me/push-devices', access: 'signedIn' },
];
