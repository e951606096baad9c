import { expect, it } from 'vitest';
import { createEndedWalk, createPublishedWalk, createTestUser } from '../support/factories.ts';
import { postPhoto } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createDraft } from '../support/walkInput.ts';

const server = setUpTestServer();

async function createWalkCopy(host, walk) {
  return (await host.post(`/walks/${walk.id}/host-again`).expect(201)).body;
}

async function createWalkWithCover() {
  const { host, walk } = await createPublishedWalk(server);
  const { body: cover } = await postPhoto(host, walk, { fields: { photoType: 'cover' } }).expect(201);
  return { host, walk, coverUrl: cover.coverUrl };
}

it.each(['published', 'cancelled'])('copies the plan of a %s walk into a draft', async (status) => {
  const { host, walk } = await createEndedWalk(server, { status, description: 'Bring a tripod.' });

  const draft = await createWalkCopy(host, walk);

  expect(draft).toMatchObject({
    status: 'draft',
    sourceWalkId: walk.id,
    title: 'Harbour light',
    description: 'Bring a tripod.',
    capacity: 10,
    meetingPoint: walk.meetingPoint,
    route: walk.route,
  });
});

it('copies no member except the host', async () => {
  const { host, walk } = await createEndedWalk(server, { members: [await createTestUser(server)] });

  expect((await createWalkCopy(host, walk)).members.map((user) => user.id)).toEqual([host.id]);
});

// The source is Sunday 21 March 2027, 10:00 in Berlin. Daylight saving time runs from 28 March to 31 October.
it.each([
  ['before the source starts', '2027-03-10T12:00Z', '2027-03-28T08:00:00.000Z'],
  ['the day after it', '2027-03-22T12:00Z', '2027-03-28T08:00:00.000Z'],
  ['on a later Sunday before 10:00', '2027-04-11T07:30Z', '2027-04-11T08:00:00.000Z'],
  ['on a later Sunday after 10:00', '2027-04-11T08:30Z', '2027-04-18T08:00:00.000Z'],
  ['in the next winter', '2027-11-02T12:00Z', '2027-11-07T09:00:00.000Z'],
])('keeps Sunday 10:00 when called %s', async (_name, now, expectedStartAt) => {
  server.clock.setTime(now);
  const meetingPoint = { lat: 52.52, lng: 13.405, address: 'Berlin', name: '', note: '' };
  const { host, walk } = await createPublishedWalk(server, {
    meetingPoint,
    timeZone: 'Europe/Berlin',
    startAt: new Date('2027-03-21T09:00Z'),
  });

  expect((await createWalkCopy(host, walk)).startAt).toBe(expectedStartAt);
});

it('creates a draft that can be published unchanged', async () => {
  const { host, walk } = await createEndedWalk(server);
  const draft = await createWalkCopy(host, walk);

  expect((await host.post(`/walks/${draft.id}/publish`)).body.status).toBe('published');
});

it('copies a draft that has only a title', async () => {
  const { host, walk } = await createDraft(server, { startAt: null, endAt: null, meetingPoint: null, route: null });

  expect(await createWalkCopy(host, walk)).toMatchObject({ startAt: null, route: null, sourceWalkId: null });
});

it('keeps the draft’s cover when the source’s cover is removed', async () => {
  const { host, walk, coverUrl } = await createWalkWithCover();
  const draft = await createWalkCopy(host, walk);

  await host.delete(`/walks/${walk.id}/cover`).expect(204);

  await expect.poll(async () => (await host.get(coverUrl)).status).toBe(404);
  expect((await host.get(draft.coverUrl)).status).toBe(200);
});

it('deletes only the draft’s copy of the cover with the draft', async () => {
  const { host, walk, coverUrl } = await createWalkWithCover();
  const draft = await createWalkCopy(host, walk);

  await host.delete(`/walks/${draft.id}`).expect(204);

  await expect.poll(async () => (await host.get(draft.coverUrl)).status).toBe(404);
  expect((await host.get(coverUrl)).status).toBe(200);
});
