import { screen } from '@testing-library/react-native';
import { createDraft } from '../../../backend/test/support/walkInput.ts';
import { pressButton } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';
import { openWalkEditor, pickTime } from '../support/walkEditorDriver.ts';

const backend = setUpBackend();

it('acceptance check 3: publishing a walk that ends before it starts is blocked with a time error', async () => {
  const { host, walk } = await createDraft(backend);
  await openWalkEditor(backend, { host, walk });
  await pickTime('Start', '2090-05-01T19:00');
  await pickTime('End', '2090-05-01T17:00');

  await pressButton('Publish');

  expect(await screen.findByText('The end time must be after the start time.')).toBeOnTheScreen();
  expect((await host.get(`/walks/${walk.id}`)).body.status).toBe('draft');
});
