import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { readRegion } from '../../src/geo/import/readRegion.ts';
import { encodeDataBlock, encodeHeaderBlock } from '../support/osmPbfWriter.ts';
import { ExtractBuilder, FIXTURE_DIRECTORY, writeFixtureFile } from './extractFixtures.ts';

const extract = new ExtractBuilder().addWay('0,0 100,0 100,100');

describe('readRegion', () => {
  it('rejects a missing file', async () => {
    await expect(readRegion(join(FIXTURE_DIRECTORY, 'absent.osm.pbf'))).rejects.toThrow(
      'absent.osm.pbf does not exist.',
    );
  });

  it('rejects a directory', async () => {
    await expect(readRegion(FIXTURE_DIRECTORY)).rejects.toThrow('is not a file.');
  });

  it.each([
    ['an empty file', ''],
    ['OpenStreetMap XML', '<?xml version="1.0"?><osm version="0.6"></osm>'],
    ['a gzip archive', gzipSync('content')],
  ])('rejects %s', async (_description, content) => {
    await expect(readRegion(writeFixtureFile(content))).rejects.toThrow('is not an OpenStreetMap .osm.pbf file.');
  });

  it('rejects a file that is truncated at any length after its signature', async () => {
    const content = extract.encodeFile();

    for (let length = 16; length < content.length; length += 1) {
      await expect(readRegion(writeFixtureFile(content.subarray(0, length)))).rejects.toThrow('truncated');
    }
  });

  it('rejects a file with a corrupt block', async () => {
    const content = extract.encodeFile();
    content.fill(0xff, content.length - 20);

    await expect(readRegion(writeFixtureFile(content))).rejects.toThrow(
      'is truncated, corrupt or not zlib-compressed.',
    );
  });

  it('rejects a file over the size limit', async () => {
    const filePath = writeFixtureFile(extract.encodeFile());
    truncateSync(filePath, 100_000_001);

    await expect(readRegion(filePath)).rejects.toThrow('is 101 MB; the limit is 100 MB.');
  });

  it('rejects a history file', async () => {
    const filePath = writeFixtureFile(encodeHeaderBlock(undefined, 'HistoricalInformation'));

    await expect(readRegion(filePath)).rejects.toThrow('is a history file.');
  });

  it('rejects an extract without walkable ways', async () => {
    const motorwayExtract = new ExtractBuilder().addWay('0,0 100,0', { highway: 'motorway' });

    await expect(motorwayExtract.buildGraph()).rejects.toThrow('contains no walkable ways.');
  });

  it('reads elements in any order', async () => {
    const reversedBlocks = extract.elements.toReversed().map((element) => encodeDataBlock([element]));

    const { graph } = await readRegion(writeFixtureFile(Buffer.concat([encodeHeaderBlock(), ...reversedBlocks])));

    expect([...graph.arcLengthsM].map(Math.round)).toEqual([100, 100, 100, 100]);
  });

  it('uses the extent of the paths when the header covers the whole world', async () => {
    const header = encodeHeaderBlock({ south: -90, west: -180, north: 90, east: 180 });

    const { graph } = await readRegion(writeFixtureFile(Buffer.concat([header, encodeDataBlock(extract.elements)])));

    expect(graph.bounds.east).toBeCloseTo(0.0016, 4);
  });
});
