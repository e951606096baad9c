import type { Coordinate, Place } from '@sidelight/contracts';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTestUser, type TestBackend, type TestUser } from '../support/factories.ts';
import { ExtractBuilder } from './extractFixtures.ts';

const DENVER: Coordinate = [39.7392, -104.9847];
const GOTHENBURG: Coordinate = [57.7045, 11.9652];
const SYDNEY: Coordinate = [-33.8679, 151.2073];

function createDenverExtract(): ExtractBuilder {
  const street = 'Larimer Street Northwest';
  return new ExtractBuilder(DENVER)
    .addWay('0,0 1500,0', { highway: 'residential', name: street })
    .addWay('1500,0 3000,0', { highway: 'residential', name: street })
    .addWay('0,0 0,500', { highway: 'residential', name: '14th Street' })
    .addNode('100,10', { 'addr:street': street, 'addr:housenumber': '120' })
    .addNode('200,10', { 'addr:street': street, 'addr:housenumber': '12' })
    .addNode('300,10', { 'addr:street': street, 'addr:housenumber': '30 B' })
    .addNode('400,10', { 'addr:street': street, 'addr:housenumber': '44-46' })
    .addNode('10,200', { 'addr:street': 'K Street', 'addr:housenumber': '900' })
    .addNode('0,900', { amenity: 'cafe', name: 'Café Lumière' })
    .addNode('0,400', { amenity: 'cafe', name: 'Café Lumière', 'addr:street': '14th Street', 'addr:housenumber': '7' })
    .addNode('0,100', { shop: 'photo', name: 'Wide Aperture Store' })
    .addNode('0,300', { tourism: 'gallery', name: 'Aperture Gallery' })
    .addNode('0,600', { amenity: 'bar', name: 'Aperture' })
    .addNode('50,300', { shop: 'gift', name: 'Capitol Gifts' })
    .addNode('50,900', { tourism: 'attraction', name: 'Capitol Dome', wikidata: 'Q1' })
    .addNode('90,100', { amenity: 'pub', name: 'Hofbräuhaus' })
    .addNode('90,300', { historic: 'city_gate', name: 'Portal de l’Àngel' })
    .addWay('200,200 300,200', { highway: 'pedestrian', name: 'Kaufingerstraße' })
    .addNode('0,700', { tourism: 'attraction', name: 'Pier 39' })
    .addNode('0,800', { amenity: 'place_of_worship', name: 'St. Mary’s', 'name:en': 'Old Chapel' })
    .addRelation('500,500 700,500 700,700 500,700 500,500', {
      type: 'multipolygon',
      leisure: 'park',
      name: 'Tri-X Park',
    });
}

export function describePlaceSearch(server: TestBackend): void {
  describe('GET /geo/places', () => {
    let user: TestUser;

    async function searchPlaces(query: string, [lat, lng]: Coordinate = DENVER): Promise<Place[]> {
      return (await user.get('/geo/places').query({ query, lat, lng }).expect(200)).body.items;
    }

    async function searchNames(query: string, origin?: Coordinate): Promise<string[]> {
      return (await searchPlaces(query, origin)).map((place) => place.name);
    }

    beforeAll(async () => {
      user = await createTestUser(server);
      // Every feature is in two overlapping regions, so each test also shows that results are not repeated.
      await createDenverExtract().importRegion(server.databasePool, 'denver');
      await createDenverExtract().setBounds('-5000,-5000 5000,5000').importRegion(server.databasePool, 'denver-county');
    });

    it('returns every field of a place', async () => {
      expect((await searchPlaces('Café Lumière'))[0]).toEqual({
        name: 'Café Lumière',
        category: 'food',
        address: '7 14th Street, Denver',
        lat: 39.742797,
        lng: -104.9847,
        distanceM: 400,
      });
    });

    it('ranks by match before distance', async () => {
      expect(await searchNames('aperture')).toEqual(['Aperture', 'Aperture Gallery', 'Wide Aperture Store']);
    });

    it('ranks equal matches by distance', async () => {
      expect(await searchPlaces('cafe lumiere')).toMatchObject([{ distanceM: 400 }, { distanceM: 900 }]);
    });

    it.each([
      ['LARIM', 'Larimer Street Northwest'],
      ['larimer st nw', 'Larimer Street Northwest'],
      ['gallery apert', 'Aperture Gallery'],
      ["saint mary's", 'St. Mary’s'],
      ['old chapel', 'St. Mary’s'],
      ['the aperture gallery', 'Aperture Gallery'],
      ['hofbraeuhaus', 'Hofbräuhaus'],
      ['portal angel', 'Portal de l’Àngel'],
      ['Kaufinger Str.', 'Kaufingerstraße'],
      ['tri x', 'Tri-X Park'],
      ['pier 39', 'Pier 39'],
      ['14th', '14th Street'],
    ])('finds a place by "%s"', async (query, name) => {
      expect((await searchNames(query))[0]).toBe(name);
    });

    it('ranks a notable place above a nearer one that matches equally', async () => {
      expect(await searchNames('capit')).toEqual(['Capitol Dome', 'Capitol Gifts']);
    });

    it('lists a street of several ways once', async () => {
      expect(await searchNames('larimer street')).toEqual(['Larimer Street Northwest']);
    });

    it.each([
      ['12 Larimer', '12 Larimer Street Northwest'],
      ['larimer street 12', '12 Larimer Street Northwest'],
      ['Larimer Street, 12', '12 Larimer Street Northwest'],
      ['12 Larimer St. NW, Denver, CO 80202, USA', '12 Larimer Street Northwest'],
      ['larimer 30b', '30 B Larimer Street Northwest'],
      ['30 B larimer', '30 B Larimer Street Northwest'],
      ['larimer 46', '44-46 Larimer Street Northwest'],
      ['larimer 44-46', '44-46 Larimer Street Northwest'],
      ['900 K St', '900 K Street'],
      ['7 14th street', '7 14th Street'],
    ])('finds the address "%s"', async (query, name) => {
      expect((await searchPlaces(query))[0]).toMatchObject({ name, category: 'address' });
    });

    it('ranks the exact house number above a nearer one that starts with it', async () => {
      expect(await searchNames('larimer 12')).toEqual(['12 Larimer Street Northwest', '120 Larimer Street Northwest']);
    });

    it('falls back to the street when the house number is not mapped', async () => {
      expect(await searchNames('999 larimer')).toEqual(['Larimer Street Northwest']);
    });

    it('searches the bundled region', async () => {
      expect((await searchPlaces('jarntorget', GOTHENBURG))[0]).toMatchObject({
        name: 'Järntorget',
        address: 'Göteborg',
      });
    });

    it.each(['aperture gallery', 'Aperture Gallery, Denver', 'aperture gallery denver'])(
      'finds "%s" from another region',
      async (query) => {
        expect(await searchNames(query, GOTHENBURG)).toEqual(['Aperture Gallery']);
      },
    );

    it('finds cities outside every region', async () => {
      expect((await searchPlaces('wollong', SYDNEY))[0]).toMatchObject({
        category: 'city',
        address: 'Wollongong, New South Wales, Australia',
      });
    });

    it('prefers a nearby city to a more populous one of the same name', async () => {
      expect((await searchPlaces('liverpool', SYDNEY))[0].address).toBe('Liverpool, New South Wales, Australia');
    });

    it('falls back to the city of an address outside every region', async () => {
      expect(await searchNames('1 Macquarie Street, Sydney', SYDNEY)).toEqual(['Sydney']);
    });

    it('offers a city of the exact name after the local matches', async () => {
      expect(await searchNames('oslo', GOTHENBURG)).toEqual(['Oslogatan', 'Oslo']);
    });

    it('returns pasted coordinates with their address', async () => {
      expect(await searchPlaces('57.7045° N, 11.9652° E')).toMatchObject([
        { name: '57.7045, 11.9652', category: 'coordinates', address: 'Kungsgatan, Göteborg', lat: 57.7045 },
      ]);
    });

    it('explains pasted coordinates that are out of range', async () => {
      const response = await user.get('/geo/places').query({ query: '151.2, -33.8', lat: 0, lng: 0 }).expect(400);

      expect(response.body.fieldErrors).toEqual({ query: 'Latitude must be a number from -90 to 90.' });
    });

    it('returns at most 10 places', async () => {
      expect(await searchPlaces('st', GOTHENBURG)).toHaveLength(10);
    });

    it.each([
      ['no text', ''],
      ['wildcards', '%_'],
      ['tsquery operators', "zzz':* | !(\\"],
      ['one long word', '東'.repeat(1000)],
      ['many words', 'zq '.repeat(333)],
    ])('finds nothing for %s', async (_description, query) => {
      expect(await searchPlaces(query)).toEqual([]);
    });

    it('answers arbitrary text without a server error', () =>
      fc.assert(
        fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (query) => {
          const response = await user.get('/geo/places').query({ query, lat: DENVER[0], lng: DENVER[1] });
          expect(response.status).toBeLessThan(500);
        }),
        { seed: 20270108, numRuns: 200 },
      ));
  });
}
