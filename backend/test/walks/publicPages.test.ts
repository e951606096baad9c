import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { createEndedWalk, createLiveWalk, createPublishedWalk } from '../support/factories.ts';
import { postPhoto } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createDraft } from '../support/walkInput.ts';

const server = setUpTestServer({
  settings: {
    appStoreUrl: 'https://apps.example/app?id=1&l=en',
    moderationEmail: 'help@sidelight.example',
  },
});

function fetchPage(path) {
  return createApiClient(server).get(path);
}

describe('GET /w/:walkId', () => {
  it('links to the walk in the app', async () => {
    const { walk } = await createPublishedWalk(server);

    expect((await fetchPage(`/w/${walk.id}`)).text).toContain(`href="sidelight://w/${walk.id}"`);
  });

  it('describes the walk for link previews in the walk’s own time zone', async () => {
    server.clock.setTime('2027-06-01T12:00Z');
    const { walk } = await createPublishedWalk(server, {
      startAt: new Date('2027-06-11T23:30Z'),
      timeZone: 'America/Toronto',
    });

    const response = await fetchPage(`/w/${walk.id}`);

    expect(response.text).toContain(
      '<meta property="og:description" content="Photo walk · Göteborg · Friday 11 June 2027, 19:30 – 21:30 Toronto time">',
    );
  });

  it('gives link previews the absolute address of the cover', async () => {
    const { host, walk } = await createPublishedWalk(server);
    const { body: cover } = await postPhoto(host, walk, { fields: { photoType: 'cover' } });

    const response = await fetchPage(`/w/${walk.id}`);

    expect(response.text).toContain(`<meta property="og:image" content="https://sidelight.example${cover.coverUrl}">`);
  });

  it('withholds the details that need a session', async () => {
    const { walk } = await createPublishedWalk(server, { description: 'Bring a tripod.' });

    const response = await fetchPage(`/w/${walk.id}`).expect(200);

    expect(response.text).not.toMatch(/Test Host|tripod|Kyrkogatan|Domkyrkan|front steps|Järntorget|57\.70/);
  });

  it('escapes the title', async () => {
    const { walk } = await createPublishedWalk(server, { title: 'Black & "white" <b>only</b>' });

    const response = await fetchPage(`/w/${walk.id}`);

    expect(response.text).toContain('Black &amp; &quot;white&quot; &lt;b&gt;only&lt;/b&gt;');
    expect(response.text).not.toContain('<b>');
  });

  it('links only to the configured stores', async () => {
    const { walk } = await createPublishedWalk(server);

    const response = await fetchPage(`/w/${walk.id}`);

    expect(response.text).toContain('href="https://apps.example/app?id=1&amp;l=en"');
    expect(response.text).not.toContain('Google Play');
  });

  it.each([
    ['The group is out now.', () => createLiveWalk(server)],
    ['This walk has ended.', () => createEndedWalk(server)],
    ['The host cancelled this walk.', () => createPublishedWalk(server, { status: 'cancelled' })],
  ])('says "%s" in that phase', async (expectedText, createWalk) => {
    const { walk } = await createWalk();

    expect((await fetchPage(`/w/${walk.id}`)).text).toContain(expectedText);
  });

  it.each([
    ['an unknown id', `/w/${randomUUID()}`],
    ['a truncated id', '/w/3f2a'],
    ['no id', '/w/'],
  ])('responds to %s with a 404 page', async (_name, path) => {
    expect(await fetchPage(path)).toMatchObject({ status: 404, type: 'text/html' });
  });

  it('responds to a draft as to an unknown id', async () => {
    const { walk } = await createDraft(server);
    const { text: notFoundHtml } = await fetchPage(`/w/${randomUUID()}`);

    expect(await fetchPage(`/w/${walk.id}`)).toMatchObject({ status: 404, text: notFoundHtml });
  });
});

describe('GET /delete-account', () => {
  it('links to the moderation address', async () => {
    expect((await fetchPage('/delete-account')).text).toContain('href="mailto:help@sidelight.example?');
  });
});
