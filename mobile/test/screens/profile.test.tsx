import { fireEvent, screen } from '@testing-library/react-native';
import {
  createConnectedUsers,
  createNamedUser,
  markAccountDeleted,
} from '../../../backend/test/support/connectionFactories.ts';
import { createBlock, createTestUser } from '../../../backend/test/support/factories.ts';
import {
  enterText,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  setNetworkConnected,
} from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

describe('the editor', () => {
  async function launchEditor(flair) {
    const user = await createNamedUser(backend, 'Maya Okafor', flair);
    await launchApp(backend, { user });
    await navigateTo('EditProfile');
    return user;
  }

  it('saves the bio and the flair', async () => {
    const user = await launchEditor();

    await enterText('Bio', 'Long shadows.');
    await pressControl('tab', 'Film');
    await pressControl('checkbox', 'Leica');
    await pressButton('More favourite subjects');
    await enterText('Subject', ' Tram  depots ');
    await pressButton('Add');
    await pressButton('Save');

    await screen.findByText('Profile saved.');
    expect((await user.get('/me')).body).toMatchObject({
      bio: 'Long shadows.',
      flair: { medium: 'film', cameraBrands: ['Leica'], subjects: ['Tram depots'] },
    });
  });

  it('selects the suggestion that a typed tag repeats in another case', async () => {
    await launchEditor();

    await pressButton('More camera brands');
    await enterText('Camera brand', 'LEICA');
    await pressButton('Add');

    expect(await screen.findByRole('checkbox', { name: 'Leica' })).toBeChecked();
  });

  it('disables the other suggestions at the limit', async () => {
    await launchEditor({ cameraBrands: ['Nikon', 'Canon', 'Sony', 'Ricoh', 'Pentax'] });

    expect(await screen.findByRole('checkbox', { name: 'Leica' })).toBeDisabled();
  });

  it.each([
    ['Display name', 'M', 'Your name needs at least 2 characters.'],
    ['Bio', 'a'.repeat(161), 'Your bio can have at most 160 characters.'],
  ])('shows the error of an invalid %s', async (label, text, expectedMessage) => {
    await launchEditor();

    await enterText(label, text);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    await launchEditor();
    await enterText('Bio', 'Long shadows.');

    await setNetworkConnected(false);
    await pressButton('Save');

    await screen.findByText('You’re offline. Try again when you’re connected.');
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Long shadows.');
  });

  it('asks before discarding changes', async () => {
    await launchEditor();
    await pressControl('checkbox', 'Leica');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('uploads a picked photo as the avatar', async () => {
    const user = await launchEditor();

    await pressButton('Add a profile photo');

    await screen.findByText('Your new photo is saved.');
    expect((await user.get('/me')).body.avatarUrl).toMatch(/^\/media\//);
  });
});

describe('a profile opened by id', () => {
  async function launchProfile(viewer, user) {
    await launchApp(backend, { user: viewer });
    await navigateTo('UserProfile', { userId: user.id });
  }

  it('shows the person’s flair', async () => {
    const theo = await createNamedUser(backend, 'Theo', { favoriteStocks: ['Ektar 100'] });

    await launchProfile(await createTestUser(backend), theo);

    expect(await screen.findByText('Ektar 100')).toBeOnTheScreen();
  });

  it('shows the shared history', async () => {
    const { maya, noor } = await createConnectedUsers(backend);

    await launchProfile(maya, noor);

    expect(await screen.findByText('Walked with you once')).toBeOnTheScreen();
  });

  it('offers editing for the viewer’s own id', async () => {
    const user = await createTestUser(backend);

    await launchProfile(user, user);

    expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  });

  it('says when the account was deleted', async () => {
    const { maya, noor } = await createConnectedUsers(backend);
    await markAccountDeleted(backend, noor);

    await launchProfile(maya, noor);

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });

  it('blocks the person after a confirmation', async () => {
    const { maya, noor } = await createConnectedUsers(backend);
    await launchProfile(maya, noor);

    await pressButton('Report or block');
    await pressButton(/^Block Noor/);
    await pressButton('Block');

    expect(await screen.findByText('You blocked Noor')).toBeOnTheScreen();
  });

  it('reports the person with a reason', async () => {
    const { maya, noor } = await createConnectedUsers(backend);
    await launchProfile(maya, noor);

    await pressButton('Report or block');
    await pressButton(/^Report Noor/);
    await pressButton('Spam or a scam');
    await pressButton('Send report');

    expect(await screen.findByText('Report sent. Thanks for telling us.')).toBeOnTheScreen();
  });
});

it('opens a profile from the list of blocked people', async () => {
  const { maya, noor } = await createConnectedUsers(backend);
  await createBlock(backend, maya, noor);
  await launchApp(backend, { user: maya });
  await navigateTo('BlockedUsers');

  await pressButton(/^Noor Haddad/);

  expect(await screen.findByText('You blocked Noor')).toBeOnTheScreen();
});

it('unblocks someone from the list of blocked people', async () => {
  const { maya, noor } = await createConnectedUsers(backend);
  await createBlock(backend, maya, noor);
  await launchApp(backend, { user: maya });
  await navigateTo('BlockedUsers');

  await pressButton('Unblock Noor Haddad');
  await screen.findByText('Unblock Noor?');
  fireEvent.press(screen.getByLabelText('Unblock'));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
