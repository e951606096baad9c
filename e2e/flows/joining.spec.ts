import { createPublishedWalk, createTestUser, TEST_MEETING_POINT } from '../../backend/test/support/factories.ts';
import { createFullWalk } from '../../backend/test/support/walkStates.ts';
import { pressButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { createLocationValues } from '../support/simulatedLocation.ts';

test('a waitlisted walker gets the spot that a member gives up', async ({ openApp, backend }) => {
  const { host, walk, member } = await createFullWalk(backend);
  const path = `/#/w/${walk.id}`;
  const walkerPage = await openApp({ user: await createTestUser(backend, { displayName: 'Clara Nyström' }), path });
  await pressButton(walkerPage, 'Full — join waitlist');
  await walkerPage.getByText('You’re 1st on the waitlist').waitFor();

  await member.delete(`/walks/${walk.id}/participations/me`);
  const hostPage = await openApp({ user: host, path });
  await pressButton(hostPage, 'Attendees');
  await pressButton(hostPage, 'Approve Clara Nyström');

  await expect(walkerPage.getByRole('button', { name: /^You and 1 other/ })).toBeVisible();
});

test('scrolling Discover loads the next page', async ({ openApp, backend }) => {
  const lisbon = { lat: 38.72, lng: -9.14 };
  const user = await createTestUser(backend);
  for (let walkNumber = 1; walkNumber <= 21; walkNumber += 1) {
    await createPublishedWalk(backend, {
      title: `Walk ${walkNumber}`,
      meetingPoint: { ...TEST_MEETING_POINT, ...lisbon },
    });
  }
  const page = await openApp({ user, storedValues: createLocationValues(lisbon) });
  await page.getByText('Walk 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Walk 21')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
