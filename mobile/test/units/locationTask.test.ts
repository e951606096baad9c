import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@sidelight/contracts';
import { createLiveWalk, createTestUser } from '../../../backend/test/support/factories.ts';
import { fetchFixes } from '../../../backend/test/support/fixes.ts';
import { createLocation, deliverLocations, phoneState, startSharingAndLock } from '../support/nativeLocationModules.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.useRealTimers());

async function createLockedSharer() {
  const walker = await createTestUser(backend);
  const { host, walk } = await createLiveWalk(backend, { members: [walker] });
  const { axios } = await startSharingAndLock(backend, walker, walk);
  return { host, walk, walker, requestSpy: jest.spyOn(axios, 'request') };
}

it('posts only the newest position of a batch', async () => {
  const { requestSpy } = await createLockedSharer();

  await deliverLocations(createLocation({ lng: 11.96 }), createLocation({ lng: 11.95, ageMs: 20 * SECOND_MS }));

  expect(requestSpy.mock.calls).toMatchObject([[{ method: 'POST', timeout: 5000, data: { lng: 11.96 } }]]);
});

it('discards a stale position', async () => {
  const { requestSpy } = await createLockedSharer();

  await deliverLocations(createLocation({ ageMs: 3 * MINUTE_MS }));

  expect(requestSpy).not.toHaveBeenCalled();
});

it('throttles the positions of a stationary phone', async () => {
  const { requestSpy } = await createLockedSharer();
  const locations = [12, 10, 8, 6, 4, 2].map((ageS) => createLocation({ ageMs: ageS * SECOND_MS }));

  for (const location of locations) await deliverLocations(location);

  expect(requestSpy).toHaveBeenCalledTimes(2);
});

it('does not resend a fix after a network error', async () => {
  const { requestSpy } = await createLockedSharer();
  requestSpy.mockRejectedValueOnce(new Error('Network Error'));
  await deliverLocations(createLocation({ lng: 11.95, ageMs: 10 * SECOND_MS }));

  await deliverLocations(createLocation({ lng: 11.96 }));

  expect(requestSpy.mock.calls.map(([{ data }]) => data.lng)).toEqual([11.95, 11.96]);
});

it('dates the first fix of a headless launch by the server’s clock', async () => {
  await backend.setClockOffset(-3 * HOUR_MS);
  const { host, walk } = await createLockedSharer();

  await deliverLocations(createLocation());

  expect(await fetchFixes(walk, host)).toHaveLength(1);
});

it('corrects its clock after a fix is refused for its date', async () => {
  const { host, walk } = await createLockedSharer();
  await backend.setClockOffset(10 * MINUTE_MS);
  await deliverLocations(createLocation({ lng: 11.95, ageMs: 10 * SECOND_MS }));

  await deliverLocations(createLocation({ lng: 11.96 }));

  expect(await fetchFixes(walk, host)).toMatchObject([{ lng: 11.96 }]);
});

it.each([
  ['a withdrawal', ({ walker, walk }) => walker.delete(`/walks/${walk.id}/participations/me`)],
  ['a cancellation', ({ host, walk }) => host.post(`/walks/${walk.id}/cancel`, {})],
  ['a revoked session', ({ walker }) => walker.delete('/auth/session')],
  ['the end of the walk', ({ walk }) => void jest.useFakeTimers({ now: walk.endAt.getTime() + MINUTE_MS })],
  ['the loss of the stored share', () => AsyncStorage.clear()],
])('stops the background updates after %s', async (_description, applyChange) => {
  await applyChange(await createLockedSharer());

  await deliverLocations(createLocation());

  expect(phoneState.taskOptions).toBeNull();
});

it('keeps the background updates while the keychain is unreadable', async () => {
  await createLockedSharer();
  phoneState.lockState = 'beforeFirstUnlock';

  await deliverLocations(createLocation());

  expect(phoneState.taskOptions).not.toBeNull();
});

it('resumes sending after storage was unreadable', async () => {
  const { host, walk } = await createLockedSharer();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('The storage file is protected'));
  await deliverLocations(createLocation({ lng: 11.95 }));

  await deliverLocations(createLocation({ lng: 11.96 }));

  expect(await fetchFixes(walk, host)).toMatchObject([{ lng: 11.96 }]);
});

it('keeps the background updates while storage is unreadable', async () => {
  await createLockedSharer();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('The storage file is protected'));

  await deliverLocations(createLocation());

  expect(phoneState.taskOptions).not.toBeNull();
});

it('keeps the background updates when the system reports a location error', async () => {
  await createLockedSharer();

  await phoneState.taskHandler({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(phoneState.taskOptions).not.toBeNull();
});
