import { execFile } from 'node:child_process';
import { join } from 'node:path';
import type { Coordinate } from '@sidelight/contracts';
import { beforeEach, describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/pool.ts';
import { readRegion } from '../../src/geo/import/readRegion.ts';
import { storeRegion } from '../../src/geo/import/storeRegion.ts';
import type { TemporaryServer } from '../support/temporaryServer.ts';
import { ExtractBuilder, parsePositions, writeFixtureFile } from './extractFixtures.ts';

const CLI_PATH = join(import.meta.dirname, '../../src/cli/importRegion.ts');
const NAIROBI: Coordinate = [-1.2833, 36.8167];

const oldExtract = new ExtractBuilder(NAIROBI)
  .setBounds('-500,-500 500,500')
  .addWay('0,0 0,100 200,100 200,0', { highway: 'residential', name: 'Biashara Crescent' });
const newExtract = new ExtractBuilder(NAIROBI).addWay('0,0 200,0', { highway: 'residential', name: 'Biashara Street' });

function runImportCommand(databaseUrl: string, ...commandArguments: string[]) {
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    const options = { env: { ...process.env, DATABASE_URL: databaseUrl, NODE_NO_WARNINGS: '1' } };
    execFile(process.execPath, ['--import', 'tsx', CLI_PATH, ...commandArguments], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

export function describeRegionImport(server: TemporaryServer): void {
  async function getRouteDistanceM(): Promise<number> {
    const { legs } = await server.context.geoProvider.computeRoute(parsePositions('0,0 200,0', NAIROBI));
    return legs[0].isSnapped ? legs[0].distanceM : NaN;
  }

  async function getStreetNames(): Promise<string[]> {
    const places = await server.context.geoProvider.searchPlaces('biashara', { lat: NAIROBI[0], lng: NAIROBI[1] });
    return places.map((place) => place.name);
  }

  describe('importing a region again', () => {
    beforeEach(() => oldExtract.importRegion(server.databasePool, 'nairobi'));

    it('replaces its places', async () => {
      await newExtract.importRegion(server.databasePool, 'nairobi');

      expect(await getStreetNames()).toEqual(['Biashara Street']);
    });

    it('replaces the graph that a running server has cached', async () => {
      await expect.poll(getRouteDistanceM).toBe(400);

      await newExtract.importRegion(server.databasePool, 'nairobi');

      await expect.poll(getRouteDistanceM).toBe(200);
    });

    it('recognizes it by its bounds under another name', async () => {
      await new ExtractBuilder(NAIROBI)
        .setBounds('-500,-500 500,500')
        .addWay('0,0 200,0', { highway: 'residential', name: 'Biashara Lane' })
        .importRegion(server.databasePool, 'nairobi-2027');

      expect(await getStreetNames()).toEqual(['Biashara Lane']);
    });

    it('serves the old data until the commit', async () => {
      const region = await readRegion(writeFixtureFile(newExtract.encodeFile()));

      const namesBeforeCommit = await runInTransaction(server.databasePool, async (client) => {
        await storeRegion(client, 'nairobi', region);
        return getStreetNames();
      });

      expect(namesBeforeCommit).toEqual(['Biashara Crescent']);
    });

    it('keeps one version after two concurrent imports', async () => {
      await Promise.all(
        [oldExtract, newExtract].map((extract) => extract.importRegion(server.databasePool, 'nairobi')),
      );

      expect(await getStreetNames()).toHaveLength(1);
    });

    it('reports each step on the command line', async () => {
      const filePath = writeFixtureFile(newExtract.encodeFile(), 'Nairobi.osm.pbf');

      const { stdout } = await runImportCommand(server.databaseUrl, filePath);

      expect(stdout.trim().split('\n')).toEqual([
        'Reading the extract: 100%',
        'Building the walking graph',
        'Replacing region "nairobi"',
        'Storing 1 path segment',
        'Storing streets and named places',
        'Storing 0 addresses',
        'Imported region "nairobi"',
      ]);
    });

    it('keeps the old data when the file is truncated', async () => {
      const filePath = writeFixtureFile(newExtract.encodeFile().subarray(0, -5), 'nairobi.osm.pbf');

      const { stderr } = await runImportCommand(server.databaseUrl, filePath);

      expect(stderr).toBe(`${filePath} is truncated, corrupt or not zlib-compressed. Download it again.\n`);
      expect(await getStreetNames()).toEqual(['Biashara Crescent']);
    });
  });

  describe('the import command', () => {
    it.each([
      [[], 'Usage: npm run geo:import -- FILE [--name REGION]\n'],
      [['city.osm.pbf'], 'DATABASE_URL is required.\n'],
    ])('fails with one line for the arguments %j without DATABASE_URL', async (commandArguments, stderr) => {
      expect(await runImportCommand('', ...commandArguments)).toEqual({ exitCode: 1, stdout: '', stderr });
    });
  });
}
