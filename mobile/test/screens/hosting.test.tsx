import { screen } from '@testing-library/react-native';
import {
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
} from '../../../backend/test/support/factories.ts';
import { createDraft } from '../../../backend/test/support/walkInput.ts';
import { enterText, launchApp, pressButton, pressControl, setNetworkConnected } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';
import { openWalkEditor } from '../support/walkEditorDriver.ts';

const backend = setUpBackend();

async function openHosting(host) {
  await launchApp(backend, { user: host });
  await pressControl('tab', 'Hosting');
}

it.each([
  ['Review 1 request', 'requested'],
  ['Review 1 waiting, 2 spots free', 'waitlisted'],
])('opens the people to decide on from "%s"', async (buttonName, state) => {
  const { host, walk } = await createPublishedWalk(backend, { capacity: 3 });
  await createParticipation(backend, walk, state, await createTestUser(backend, { displayName: 'Maya Okafor' }));
  await openHosting(host);

  await pressButton(buttonName);

  expect(await screen.findByLabelText('Approve Maya Okafor')).toBeOnTheScreen();
});

it('shows a walk in its own time zone when the phone is in another', async () => {
  const { host } = await createPublishedWalk(backend, {
    startAt: new Date('2036-06-11T23:30Z'),
    timeZone: 'America/Toronto',
  });

  await openHosting(host);

  expect(await screen.findByText('11 Jun 2036 · 19:30 – 21:30 Toronto time')).toBeOnTheScreen();
});

it('lists a cancelled walk under Ended', async () => {
  const { host } = await createPublishedWalk(backend, { status: 'cancelled' });

  await openHosting(host);

  expect(await screen.findByRole('heading', { name: 'Ended' })).toBeOnTheScreen();
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it.each([
  ['Pick a new time to publish', { startAt: '2020-05-01T10:00', endAt: '2020-05-01T12:00' }],
  ['Add a route to publish', { route: null }],
])('marks an incomplete draft with "%s"', async (expectedText, values) => {
  const { host } = await createDraft(backend, values);

  await openHosting(host);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the attendees from the Check in button of a live walk', async () => {
  const member = await createTestUser(backend, { displayName: 'Maya Okafor' });
  const { host } = await createLiveWalk(backend, { members: [member] });
  await openHosting(host);

  await pressButton('Check in');

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

it('keeps the list under a banner while offline', async () => {
  const { host } = await createDraft(backend);
  await openHosting(host);
  await screen.findByText('Ready to publish');

  await setNetworkConnected(false);

  expect(await screen.findByText('You’re offline.')).toBeOnTheScreen();
  expect(screen.getByText('Harbour light')).toBeOnTheScreen();
});

it('cancels a walk with a note', async () => {
  const { host, walk } = await createPublishedWalk(backend);
  await openWalkEditor(backend, { host, walk });

  await pressButton('Cancel walk');
  await enterText('Note to the group', 'Storm warning.');
  await pressButton('Yes, cancel it');

  await screen.findByText('This walk is cancelled');
  expect((await host.get(`/walks/${walk.id}`)).body.cancellationNote).toBe('Storm warning.');
});

it('offers to invite the original group after a walk is hosted again', async () => {
  const member = await createTestUser(backend, { displayName: 'Maya Okafor' });
  const { host } = await createEndedWalk(backend, { status: 'cancelled', members: [member] });
  await openHosting(host);
  await pressButton(/Harbour light/);

  await pressButton('Host again');
  await pressButton('Publish');
  await pressButton('Invite the original group');

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});
