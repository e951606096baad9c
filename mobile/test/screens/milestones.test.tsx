import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, PixelRatio, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { captureRef } from 'react-native-view-shot';
import { createTestUser } from '../../../backend/test/support/factories.ts';
import {
  checkInOnNewWalk,
  createAttendedWalks,
  createUserWithAwards,
  fetchMilestone,
} from '../../../backend/test/support/milestoneFactories.ts';
import * as milestoneApi from '../../src/api/milestones.ts';
import * as haptics from '../../src/utils/haptics.ts';
import { launchApp, navigateTo, pressButton, restartApp } from '../support/appDriver.tsx';
import { setAppActive } from '../support/settingsDriver.ts';
import { setUpBackend } from '../support/testBackend.ts';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'file:///cache/card.png') }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const backend = setUpBackend();

beforeEach(() => useReducedMotion.mockReturnValue(false));

async function openOwnShelf(walkCount) {
  const user = await createUserWithAwards(backend, walkCount);
  const device = await launchApp(backend, { user });
  await navigateTo('Tabs', { screen: 'Profile' });
  await screen.findByText(/^\d of 8$/);
  return { user, device };
}

async function openFirstCelebration() {
  const { user, device } = await openOwnShelf(0);
  await checkInOnNewWalk(backend, user);
  await screen.findByText('Your first roll!');
  return { user, device };
}

function waitUntilSeen(user, key) {
  return waitFor(async () => expect((await fetchMilestone(user, key)).seen).toBe(true));
}

describe('the shelf', () => {
  it.each([
    [0, 'Your first check-in earns Gold 200'],
    [4, '1 more walk to Superia'],
    [7, '3 more walks to Tri-X 400'],
    [100, 'Every walk milestone reached'],
  ])('after %i walks reads "%s"', async (walkCount, expectedText) => {
    await openOwnShelf(walkCount);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the story of a locked canister without a Share button', async () => {
    await openOwnShelf(0);

    await pressButton('Kodak Tri-X 400, 10th walk, not earned yet');

    await screen.findByText('The grain of the news');
    expect(screen.queryByText('Share')).not.toBeOnTheScreen();
  });

  it('opens the story of another user’s canister without a Share button', async () => {
    const owner = await createUserWithAwards(backend, 1);
    await launchApp(backend, { user: await createTestUser(backend) });
    await navigateTo('UserProfile', { userId: owner.id });

    await pressButton('Kodak Gold 200, 1st walk, earned');

    await screen.findByText('The family-album film');
    expect(screen.queryByText('Share')).not.toBeOnTheScreen();
  });
});

describe('sharing from a story', () => {
  async function openEarnedStory() {
    const { device } = await openOwnShelf(1);
    await pressButton('Kodak Gold 200, 1st walk, earned');
    return device;
  }

  it('captures 1080 x 1350 pixels', async () => {
    const device = await openEarnedStory();

    await pressButton('Share');

    await waitFor(() => expect(device.system.shareImage).toHaveBeenCalled());
    const [, { width, height }] = captureRef.mock.lastCall;
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    expect([width * pixelsPerUnit, height * pixelsPerUnit]).toEqual([1080, 1350]);
  });

  it('disables Share while the share sheet is open', async () => {
    const device = await openEarnedStory();
    device.system.shareImage.mockReturnValue(new Promise(() => undefined));

    await pressButton('Share');

    expect(await screen.findByRole('button', { name: 'Share', disabled: true })).toBeOnTheScreen();
  });

  it('reports a failed capture', async () => {
    await openEarnedStory();
    captureRef.mockRejectedValueOnce(new Error('Snapshot failed'));

    await pressButton('Share');

    expect(await screen.findByText('We couldn’t share your card. Try again.')).toBeOnTheScreen();
  });
});

describe('the celebration', () => {
  async function launchAfterFiveWalks() {
    const { user, device } = await openOwnShelf(0);
    await createAttendedWalks(backend, user, 5);
    await restartApp(device);
    return user;
  }

  it('shows only the highest unseen award at the next launch', async () => {
    const user = await launchAfterFiveWalks();
    await screen.findByText('Five walks in. Superia is on your shelf.');

    await pressButton('Close celebration');

    await waitUntilSeen(user, 'walk_1');
    expect(screen.queryByLabelText('New canister')).not.toBeOnTheScreen();
  });

  it('is not repeated after a restart when marking it as seen failed', async () => {
    const markSeen = jest.spyOn(milestoneApi, 'markMilestonesSeen').mockRejectedValue(new Error('Network Error'));
    const { user, device } = await openFirstCelebration();
    markSeen.mockRestore();

    await restartApp(device);

    await waitUntilSeen(user, 'walk_1');
    expect(screen.queryByLabelText('New canister')).not.toBeOnTheScreen();
  });

  it('waits until the app is in the foreground', async () => {
    const { user } = await openOwnShelf(0);
    await setAppActive(false);
    await checkInOnNewWalk(backend, user);
    await screen.findByText('1 of 8');
    expect(screen.queryByLabelText('New canister')).not.toBeOnTheScreen();

    await setAppActive(true);

    expect(await screen.findByLabelText('New canister')).toBeOnTheScreen();
  });

  it('plays the success haptic', async () => {
    const playSuccessHaptic = jest.spyOn(haptics, 'playSuccessHaptic');

    await openFirstCelebration();

    await waitFor(() => expect(playSuccessHaptic).toHaveBeenCalledTimes(1));
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with reduced motion %s has %i confetti layers', async (isMotionReduced, expectedCount) => {
    useReducedMotion.mockReturnValue(isMotionReduced);

    await openFirstCelebration();

    expect(screen.queryAllByTestId('confetti', { includeHiddenElements: true })).toHaveLength(expectedCount);
  });

  if (Platform.OS === 'android') {
    it('closes with the back button', async () => {
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
      const { user } = await openFirstCelebration();
      await waitUntilSeen(user, 'walk_1');
      const [, backListener] = addBackListener.mock.lastCall;

      await act(async () => backListener());

      expect(screen.queryByLabelText('New canister')).not.toBeOnTheScreen();
    });
  }
});
