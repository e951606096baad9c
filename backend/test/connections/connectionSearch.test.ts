import { beforeAll, expect, it } from 'vitest';
import {
  createNamedUser,
  createSharedWalk,
  fetchAllConnections,
  fetchConnectionNames,
} from '../support/connectionFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
let viewer;

beforeAll(async () => {
  viewer = await createNamedUser(server, 'Maya');
  const theo = await createNamedUser(server, 'Theo', {
    medium: 'film',
    cameraBrands: ['Leica'],
    favoriteStocks: ['Tri-X 400'],
  });
  const lena = await createNamedUser(server, 'Lena', {
    medium: 'both',
    cameraBrands: ['Leica'],
    subjects: ['Markets'],
  });
  const mark = await createNamedUser(server, 'Mark', { medium: 'digital', cameraBrands: ['Fujifilm'] });
  await createSharedWalk(server, [viewer, theo, mark], { title: 'Night at Järntorget', ageDays: 90 });
  await createSharedWalk(server, [viewer, theo, lena], { title: 'Morning fog' });
  await createSharedWalk(server, [lena, mark], { title: 'Secret night' });
});

it.each([
  ['leica night', ['Theo']],
  ['the one with the Leica from the night walk', ['Theo']],
  ['  LEICA ', ['Theo', 'Lena']],
  ['lena lei', ['Lena']],
  ['jarntorget', ['Theo', 'Mark']],
  ['tri-x', ['Theo']],
  ['film', ['Theo', 'Lena']],
  ['digital', ['Lena', 'Mark']],
  ['the', ['Theo']],
  ['leica fujifilm', []],
  ['%', []],
  ['l_ica', []],
])('answers the search "%s" with %j', async (query, expectedNames) => {
  expect(await fetchConnectionNames(viewer, { query })).toEqual(expectedNames);
});

it('does not search the titles of walks that the viewer did not share', async () => {
  expect(await fetchConnectionNames(viewer, { query: 'secret' })).toEqual([]);
});

it('ranks a match by name before other matches', async () => {
  expect(await fetchConnectionNames(viewer, { query: 'mark' })).toEqual(['Mark', 'Lena']);
});

it.each([
  ['leica night', { flairTags: ['Leica'], walkTitles: ['Night at Järntorget'] }],
  ['theo film', { flairTags: ['Film'], walkTitles: [] }],
  ['night fog', { flairTags: [], walkTitles: ['Morning fog', 'Night at Järntorget'] }],
  ['theo', null],
])('explains the match for "%s"', async (query, expectedMatch) => {
  const [connection] = await fetchAllConnections(viewer, { query });

  expect(connection.match).toEqual(expectedMatch);
});

it.each([
  ['Inês Duarte', 'ines'],
  ['Ines Duarte', 'INÊS'],
  ['Åsa Sjöberg', 'sjo\u0308berg asa'],
  ['Łukasz Żółć', 'lukasz zolc'],
  ['SØREN Weiß', 'soren weiss'],
  ['İpek Yıldız', 'ipek yildiz'],
  ['Siobhán O’Brien', "o'brien"],
  ['Anne-Marie', 'marie'],
  ['📷Kit', 'kit'],
  ['Дмитрий', 'ДМИТРИЙ'],
  ['Ελένη', 'ελενη'],
  ['山田太郎', '太郎'],
  ['김민준', '민준'],
  ['प्रिया नायर', 'प्रिया'],
])('finds %s by "%s"', async (displayName, query) => {
  const searcher = await createNamedUser(server, 'Searcher');
  const people = [await createNamedUser(server, displayName), await createNamedUser(server, 'Other')];
  await createSharedWalk(server, [searcher, ...people]);

  expect(await fetchConnectionNames(searcher, { query })).toEqual([displayName]);
});
