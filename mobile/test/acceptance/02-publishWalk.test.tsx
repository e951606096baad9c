import { screen } from '@testing-library/react-native';
import { createTestUser } from '../../../backend/test/support/factories.ts';
import { clearQueryCache } from '../../src/api/queryClient.ts';
import { enterText, launchApp, pressButton, pressControl } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';
import { drawRoute, pickMeetingPoint, pickTime } from '../support/walkEditorDriver.ts';

const backend = setUpBackend();

it('acceptance check 2: a walk moves from Draft to Published and appears on a second user’s Discover', async () => {
  await launchApp(backend, { user: await createTestUser(backend) });
  await pressControl('tab', 'Hosting');
  await screen.findByText('Lead your first walk');

  await pressButton('New walk');
  await enterText('Title', 'Haga at golden hour');
  await pickTime('Start', `${new Date().getFullYear() + 1}-05-01T19:00`);
  await pickMeetingPoint();
  await drawRoute();
  await pressButton('Save draft');
  expect(await screen.findByRole('heading', { name: 'Draft' })).toBeOnTheScreen();

  await pressButton(/Haga at golden hour/);
  await pressButton('Publish');
  await pressButton('Done');
  expect(await screen.findByRole('heading', { name: 'Published' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Draft' })).not.toBeOnTheScreen();

  screen.unmount();
  await clearQueryCache();
  await launchApp(backend, { user: await createTestUser(backend) });
  expect(await screen.findByText('Haga at golden hour')).toBeOnTheScreen();
});
