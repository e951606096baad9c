import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import {
  createBlock,
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
} from '../../../backend/test/support/factories.ts';
import { createComment, createPhoto, insertPhotoRows } from '../../../backend/test/support/photoFactories.ts';
import { navigationRef } from '../../src/navigation/externalNavigation.ts';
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

/** An ended walk with one photo, by Noor. */
async function createAlbum(uploadOptions = {}) {
  const maya = await createTestUser(backend, { displayName: 'Maya Okafor' });
  const noor = await createTestUser(backend, { displayName: 'Noor Haddad' });
  const { host, walk } = await createEndedWalk(backend, { members: [maya, noor] });
  return { host, walk, maya, noor, photo: await createPhoto(noor, walk, uploadOptions) };
}

/** The server handles the next POST request, but the app gets a network error. */
function dropNextPostResponse() {
  const interceptorId = axios.interceptors.response.use((response) => {
    if (response.config.method !== 'post') return response;
    axios.interceptors.response.eject(interceptorId);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
}

async function openAlbum(user, walk) {
  const device = await launchApp(backend, { user });
  await navigateTo('Album', { walkId: walk.id });
  return device;
}

async function openPhoto(user, photo) {
  await launchApp(backend, { user });
  await navigateTo('PhotoView', { walkId: photo.walkId, photoId: photo.id });
  await screen.findByText(/^\d+ of \d+$/);
}

function swipePhoto(actionName: 'next' | 'previous') {
  fireEvent(screen.getByLabelText(/^Large photo/), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('Album', () => {
  it('offers no upload before the walk starts', async () => {
    const { host, walk } = await createPublishedWalk(backend);

    await openAlbum(host, walk);

    await screen.findByText('Opens at the start');
    expect(screen.queryByLabelText('Add photos')).not.toBeOnTheScreen();
  });

  it('shows a photo that another member uploads', async () => {
    const { host, walk, maya } = await createAlbum();
    await openAlbum(maya, walk);
    await screen.findByLabelText('Photo by Noor Haddad');

    await createPhoto(host, walk);

    expect(await screen.findByLabelText('Photo by Test Host')).toBeOnTheScreen();
  });

  it('leads to the walk', async () => {
    const { walk, maya } = await createAlbum();
    await openAlbum(maya, walk);

    await pressButton('Walk details');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'WalkDetail', params: { walkId: walk.id } });
  });

  it('filters by photographer', async () => {
    const { walk, maya } = await createAlbum();
    await createPhoto(maya, walk);
    await openAlbum(maya, walk);

    await pressControl('radio', 'Noor, 1');

    await screen.findByLabelText('Photo by Noor Haddad');
    expect(screen.queryByLabelText('Photo by Maya Okafor')).not.toBeOnTheScreen();
  });

  it('limits the picker to the remaining photos', async () => {
    const { walk, maya } = await createAlbum();
    await insertPhotoRows(backend, walk, maya, 47);
    const device = await openAlbum(maya, walk);
    device.photos.selectPhotos([]);

    await pressButton('Add photos · 3 left');

    await waitFor(() => expect(device.photos.pickPhotos).toHaveBeenCalledWith(3));
  });

  it('uploads a failed photo on Retry', async () => {
    const { walk, maya } = await createAlbum();
    await openAlbum(maya, walk);
    await screen.findByLabelText('Photo by Noor Haddad');
    await setNetworkConnected(false);
    await pressButton('Add photos');
    await screen.findByText('Didn’t upload');
    await setNetworkConnected(true);

    await pressButton('Retry');

    expect(await screen.findByLabelText('Photo by Maya Okafor')).toBeOnTheScreen();
  });

  it('discards a failed upload', async () => {
    const { host, walk } = await createEndedWalk(backend);
    const device = await openAlbum(host, walk);
    device.photos.selectPhotos([{ content: 'not an image' }]);
    await pressButton('Add photos');

    await pressButton('Didn’t upload. Show options');
    await pressButton(/^Discard upload/);

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  it('closes when the user loses their spot', async () => {
    const { host, walk } = await createLiveWalk(backend);
    const { id, user } = await createParticipation(backend, walk, 'confirmed');
    await openAlbum(user, walk);
    await screen.findByText('No photos yet');

    await host.patch(`/participations/${id}`, { state: 'declined' });

    expect(await screen.findByText('This album is private')).toBeOnTheScreen();
  });
});

describe('Photo View', () => {
  it('shows the camera line', async () => {
    const exposure = { camera: 'Fujifilm X100V', focalLengthMm: 23, fNumber: 2, exposureTimeS: 0.004, iso: 400 };
    const { maya, photo } = await createAlbum({ fields: { exposure: JSON.stringify(exposure) } });

    await openPhoto(maya, photo);

    expect(screen.getByText('Fujifilm X100V · 23 mm · f/2 · 1/250 · ISO 400')).toBeOnTheScreen();
  });

  it('keeps a comment that could not be sent', async () => {
    const { maya, photo } = await createAlbum();
    await openPhoto(maya, photo);
    await enterText('Comment', 'Print this one!');
    await setNetworkConnected(false);

    await pressButton('Send');

    await screen.findByText('You’re offline. Try again when you’re connected.');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Print this one!');
  });

  it('saves a comment once when it is sent again after a lost response', async () => {
    const { maya, photo } = await createAlbum();
    await openPhoto(maya, photo);
    await enterText('Comment', 'Print this one!');
    dropNextPostResponse();
    await pressButton('Send');
    await screen.findByText(/^We couldn’t reach Sidelight/);

    await pressButton('Send');

    await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
    expect((await maya.get(`/photos/${photo.id}`)).body.commentCount).toBe(1);
  });

  it('keeps a draft with its own photo during swipes', async () => {
    const { walk, maya, photo } = await createAlbum();
    await createPhoto(maya, walk);
    await openPhoto(maya, photo);
    await enterText('Comment', 'Print this');

    swipePhoto('previous');
    const otherDraft = screen.getByLabelText('Comment').props.value;
    swipePhoto('next');

    expect([otherDraft, screen.getByLabelText('Comment').props.value]).toEqual(['', 'Print this']);
  });

  it('keeps a draft after the screen is closed', async () => {
    const { maya, photo } = await createAlbum();
    await openPhoto(maya, photo);
    await enterText('Comment', 'Print this');

    await pressButton('Back');
    await navigateTo('PhotoView', { walkId: photo.walkId, photoId: photo.id });

    expect(await screen.findByDisplayValue('Print this')).toBeOnTheScreen();
  });

  it('empties the field once the comment is sent', async () => {
    const { maya, photo } = await createAlbum();
    await openPhoto(maya, photo);
    await enterText('Comment', 'Print this');

    await pressButton('Send');

    await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
  });

  it('leads to the album when it was opened directly', async () => {
    const { maya, photo } = await createAlbum();
    await openPhoto(maya, photo);

    await pressButton('See the album');

    expect(await screen.findByLabelText('Photo by Noor Haddad')).toBeOnTheScreen();
  });

  it('moves to the next photo after the author deletes theirs', async () => {
    const { walk, maya } = await createAlbum();
    await openPhoto(maya, await createPhoto(maya, walk));

    await pressButton('Photo options');
    await pressButton('Delete photo');
    await pressButton('Delete');

    await screen.findByText('1 of 1');
    expect(screen.getByLabelText('Large photo by Noor Haddad')).toBeOnTheScreen();
  });

  it('offers only a report for another member’s photo', async () => {
    const { maya, photo } = await createAlbum();
    await openPhoto(maya, photo);

    await pressButton('Photo options');

    await screen.findByText('Report photo');
    expect(screen.queryByText(/^(Delete|Remove) photo/)).not.toBeOnTheScreen();
  });

  it('lets the host remove the hidden comment of a blocked member', async () => {
    const { host, maya, photo } = await createAlbum();
    await createComment(maya, photo);
    await createBlock(backend, host, maya);
    await openPhoto(host, photo);
    await screen.findByText('Hidden because you blocked this person.');

    await pressButton('Options for the comment by Maya Okafor');
    await pressButton('Remove comment');
    await pressButton('Remove');

    expect(await screen.findByText('No comments yet.')).toBeOnTheScreen();
  });

  it('says so when the open photo is deleted', async () => {
    const { maya, noor, photo } = await createAlbum();
    await openPhoto(maya, photo);

    await noor.delete(`/photos/${photo.id}`);

    expect(await screen.findByText('This photo is no longer in the album.')).toBeOnTheScreen();
  });
});
