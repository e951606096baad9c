import { expect, it } from 'vitest';
import { formatNotificationText } from '../src/index.ts';

const NOTIFICATION = {
  walk: {
    title: 'Harbour light',
    startAt: '2027-06-11T17:30:00Z',
    meetingPointLabel: 'Domkyrkan',
    cancellationNote: '',
  },
  actor: { displayName: 'Jon Reyes', isDeleted: false },
  changedFields: [],
  messageExcerpt: 'Left at the bridge',
  createdAt: '2027-06-11T16:30:00Z',
};

function formatText(overrides) {
  return formatNotificationText({ ...NOTIFICATION, ...overrides }, 'Fri 11 June at 19:30');
}

it.each([
  ['confirmed', 'You’re in!', 'Your spot on Harbour light is confirmed. See you on Fri 11 June at 19:30.'],
  ['waitlisted', 'You’re on the waitlist', 'We’ll tell you if you get a spot on Harbour light.'],
  ['declined', 'No spot this time', 'Jon couldn’t fit you in on Harbour light.'],
  ['walk_cancelled', 'Walk cancelled', 'Jon called off Harbour light on Fri 11 June at 19:30.'],
  ['walk_reminder', 'Starts in 1 hour', 'Meet at Domkyrkan on Fri 11 June at 19:30 for Harbour light.'],
  ['spot_requested', 'Jon would like a spot', 'There’s a new request for Harbour light.'],
  ['participant_withdrew', 'Jon can’t make it', 'A spot has opened up on Harbour light.'],
  ['invited', 'Jon invited you', 'Come along to Harbour light on Fri 11 June at 19:30.'],
  ['host_message', 'Jon wrote to the group', '“Left at the bridge” · Harbour light'],
  ['photo_commented', 'Jon left a comment', 'See what they said about your photo from Harbour light.'],
  ['photos_added', 'Jon added photos', 'There’s more to see in the album of Harbour light.'],
])('formats %s', (kind, title, body) => {
  expect(formatText({ kind })).toEqual({ title, body });
});

it.each([
  [['route'], 'The route changed', 'Harbour light now follows a new route.'],
  [['meetingPoint'], 'The meeting point changed', 'Harbour light now meets at Domkyrkan.'],
  [['time'], 'The time changed', 'Harbour light now starts on Fri 11 June at 19:30.'],
  [['route', 'meetingPoint'], 'The plan changed', 'Harbour light now meets at Domkyrkan and follows a new route.'],
])('formats a change of %j', (changedFields, title, body) => {
  expect(formatText({ kind: 'walk_changed', changedFields })).toEqual({ title, body });
});

it('quotes the cancellation note', () => {
  const walk = { ...NOTIFICATION.walk, cancellationNote: 'Rain all day' };

  expect(formatText({ kind: 'walk_cancelled', walk }).body).toBe(
    'Jon called off Harbour light on Fri 11 June at 19:30. “Rain all day”',
  );
});

it('does not promise an hour in a late reminder', () => {
  expect(formatText({ kind: 'walk_reminder', createdAt: '2027-06-11T17:10:00Z' }).title).toBe('Starting soon');
});

it('does not name a deleted actor', () => {
  const actor = { displayName: 'Deleted user', isDeleted: true };

  expect(formatText({ kind: 'participant_withdrew', actor }).title).toBe('Someone can’t make it');
});
