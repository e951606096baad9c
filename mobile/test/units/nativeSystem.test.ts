import { nativeSystem } from '../../src/device/system/nativeSystem.ts';

const mockLinking = { latestUrl: null, listener: null };

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinking.latestUrl,
  clearInitialURL: () => void (mockLinking.latestUrl = null),
  addEventListener(_eventName, listener) {
    mockLinking.listener = listener;
    return { remove: () => void (mockLinking.listener = null) };
  },
}));

function receiveLink(url) {
  mockLinking.latestUrl = url;
  mockLinking.listener?.({ url });
}

beforeEach(() => Object.assign(mockLinking, { latestUrl: null, listener: null }));

it('reports the launch link once when the UI is mounted twice in one process', () => {
  const listener = jest.fn();
  receiveLink('sidelight://w/1');

  const unsubscribe = nativeSystem.subscribeToLinks(listener);
  unsubscribe();
  nativeSystem.subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([['sidelight://w/1']]);
});

it('reports a later link once when the UI is mounted twice in one process', () => {
  const listener = jest.fn();
  const unsubscribe = nativeSystem.subscribeToLinks(listener);

  receiveLink('sidelight://w/2');
  unsubscribe();
  nativeSystem.subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([['sidelight://w/2']]);
});
