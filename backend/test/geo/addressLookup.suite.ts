import type { AddressLookup, Coordinate } from '@sidelight/contracts';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTestUser, type TestBackend } from '../support/factories.ts';
import { ExtractBuilder, parsePositions } from './extractFixtures.ts';

const HAMBURG: Coordinate = [53.5507, 9.993];
const TAVEUNI: Coordinate = [-16.8, 180];

export function describeAddressLookup(server: TestBackend): void {
  async function fetchAddress(origin: Coordinate, position: string = '0,0'): Promise<AddressLookup> {
    const user = await createTestUser(server);
    const [[lat, lng]] = parsePositions(position, origin);
    return (await user.get('/geo/address').query({ lat, lng }).expect(200)).body;
  }

  describe('GET /geo/address', () => {
    beforeAll(async () => {
      await new ExtractBuilder(HAMBURG)
        .addWay('0,0 2000,0', { highway: 'residential', name: 'Deichstraße' })
        .addWay('1000,80 1000,120', { highway: 'residential', name: 'Steintwiete' })
        .addWay('90,10 110,10 110,30 90,30 90,10', { 'addr:street': 'Deichstraße', 'addr:housenumber': '1' })
        .addNode('140,20', { 'addr:street': 'Deichstraße', 'addr:housenumber': '3' })
        .addNode('150,-20', { tourism: 'museum', name: 'Fotomuseum' })
        .importRegion(server.databasePool, 'hamburg');
      await new ExtractBuilder(TAVEUNI)
        .addWay('-500,0 500,0', { highway: 'residential', name: 'Coast Road' })
        .addNode('-10,200', { 'addr:street': 'Dateline Lane', 'addr:housenumber': '180' })
        .importRegion(server.databasePool, 'taveuni');
    });

    it('returns the nearest address', async () => {
      expect((await fetchAddress(HAMBURG, '110,0')).address).toBe('Deichstraße 1, Hamburg');
    });

    it('suggests the nearest named place', async () => {
      expect((await fetchAddress(HAMBURG, '110,0')).placeName).toBe('Fotomuseum');
    });

    it('falls back to the street whose line is nearest', async () => {
      expect(await fetchAddress(HAMBURG, '1000,30')).toEqual({
        address: 'Deichstraße, Hamburg',
        placeName: 'Deichstraße',
        city: 'Hamburg',
      });
    });

    it('falls back to the city', async () => {
      expect(await fetchAddress(HAMBURG, '500,900')).toEqual({ address: 'Hamburg', placeName: null, city: 'Hamburg' });
    });

    it('names the city rather than its nearer district', async () => {
      expect((await fetchAddress([41.389, 2.162])).city).toBe('Barcelona');
    });

    it('names a city even at the South Pole', async () => {
      expect((await fetchAddress([-90, 0])).address).toBe('Ushuaia');
    });

    it.each([
      ['10,200', 'Dateline Lane 180'],
      ['400,10', 'Coast Road'],
      ['-400,10', 'Coast Road'],
    ])('searches across the 180th meridian from %s', async (position, expected) => {
      expect((await fetchAddress(TAVEUNI, position)).address).toContain(expected);
    });
  });
}
