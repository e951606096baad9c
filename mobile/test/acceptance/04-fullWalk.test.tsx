import { screen } from '@testing-library/react-native';
import { createParticipation, createTestUser } from '../../../backend/test/support/factories.ts';
import { createFullWalk } from '../../../backend/test/support/walkStates.ts';
import { launchApp, navigateTo, pressButton } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

it('acceptance check 4: approving on a full walk is blocked with an offer to waitlist', async () => {
  const { host, walk } = await createFullWalk(backend);
  const requester = await createTestUser(backend, { displayName: 'Camille Roy' });
  await createParticipation(backend, walk, 'requested', requester);
  await launchApp(backend, { user: host });
  await navigateTo('WalkDetail', { walkId: walk.id });
  await pressButton('Attendees');

  await pressButton('Approve Camille Roy');

  expect(await screen.findByText('Your walk is full')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Waitlist Camille' })).toBeOnTheScreen();
  expect((await requester.get(`/walks/${walk.id}`)).body).toMatchObject({
    confirmedCount: 2,
    participation: { state: 'requested' },
  });
});
