import type { City } from '@sidelight/contracts';
import { describe, expect, it } from 'vitest';
import { createTestUser, type TestBackend } from '../support/factories.ts';

export function describeCitySearch(server: TestBackend): void {
  async function searchCities(query: string): Promise<City[]> {
    const user = await createTestUser(server);
    return (await user.get('/geo/cities').query({ query }).expect(200)).body.items;
  }

  describe('GET /geo/cities', () => {
    it('returns every field of a city', async () => {
      expect(await searchCities('Göteborg')).toEqual([
        { name: 'Göteborg', region: 'Västra Götaland', country: 'Sweden', lat: 57.7072, lng: 11.9668 },
      ]);
    });

    it.each([
      ['venice', 'Venice', 'Italy'],
      ['bern', 'Bern', 'Switzerland'],
      ['lund', 'Lund', 'Sweden'],
      ['porto', 'Porto', 'Portugal'],
    ])('ranks the exact name "%s" above more populous matches', async (query, name, country) => {
      expect((await searchCities(query))[0]).toMatchObject({ name, country });
    });

    it.each([
      ['Gothenburg', 'Göteborg'],
      ['München', 'Munich'],
      ['Muenchen', 'Munich'],
      ['Munich', 'Munich'],
      ['new york', 'New York City'],
      ['Москва', 'Moscow'],
      ['東京', 'Tokyo'],
      ['St Malo', 'Saint-Malo'],
    ])('finds a city by the name "%s"', async (query, name) => {
      expect((await searchCities(query))[0].name).toBe(name);
    });

    it.each([
      ['čak', 'Čakovec'],
      ['cak', 'Čakovec'],
      ['sao paulo', 'São Paulo'],
      ['lodz', 'Łódź'],
      ['tromso', 'Tromsø'],
      ['  GOTEBORG ', 'Göteborg'],
      ['Go\u0308teborg', 'Göteborg'],
    ])('ignores accents and letter case in "%s"', async (query, name) => {
      expect((await searchCities(query))[0].name).toBe(name);
    });

    it('ranks prefix matches by population', async () => {
      expect((await searchCities('lo')).slice(0, 2)).toMatchObject([{ name: 'London' }, { name: 'Los Angeles' }]);
    });

    it.each([
      ['Portland, Maine', 'Maine'],
      ['portland maine', 'Maine'],
      ['Portland, ME', 'Maine'],
      ['Portland, Mai', 'Maine'],
      ['Portland, Maine, USA', 'Maine'],
      ['Portland Australia', 'Victoria'],
      ['Cordoba, España', 'Andalusia'],
    ])('narrows "%s" by region or country', async (query, region) => {
      expect((await searchCities(query))[0].region).toBe(region);
    });

    it('ignores a region that the gazetteer does not know', async () => {
      expect((await searchCities('München, Bayern'))[0].name).toBe('Munich');
    });

    it('returns at most 10 cities', async () => {
      expect(await searchCities('san')).toHaveLength(10);
    });

    it.each(['', ' , ', '%', '_', '\\', '📷', 'zzzzzz'])('finds nothing for "%s"', async (query) => {
      expect(await searchCities(query)).toEqual([]);
    });
  });
}
