import { screen, waitFor } from '@testing-library/react-native';
import { createPublishedWalk, createTestUser } from '../../../backend/test/support/factories.ts';
import { launchApp, pressButton } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

it('acceptance check 5: an approved requester gets a push and sees Confirmed', async () => {
  const { host, walk } = await createPublishedWalk(backend);
  const requester = await createTestUser(backend);
  await launchApp(backend, { user: requester });
  await pressButton(/Harbour light/);
  await pressButton('Request spot');
  await screen.findByText('Your request is in');
  const { participation } = (await requester.get(`/walks/${walk.id}`)).body;

  await host.patch(`/participations/${participation.id}`, { state: 'confirmed' });

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  await waitFor(async () => expect(await backend.fetchPushes(requester.id)).toMatchObject([{ kind: 'confirmed' }]));
});
