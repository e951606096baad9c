import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

const MAX_FILE_SIZE_MB = 100;
const BYTES_PER_MB = 1_000_000;

/** A PBF file names the type of its first block, OSMHeader, within this many bytes. */
const SIGNATURE_LENGTH_BYTES = 32;

export type ProgressListener = (message: string) => void;

export type OsmTags = Partial<Record<string, string>>;

export interface OsmHeader {
  type?: undefined;
  /** In nanodegrees. */
  bbox: { left: number; right: number; top: number; bottom: number } | null;
  required_features: string[];
}

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

type OsmBlock = (OsmHeader | OsmElement)[];

/** Returns the size of the file in bytes. */
async function validateFile(filePath: string): Promise<number> {
  const stats = await stat(filePath).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error(`${filePath} does not exist.`) : error;
  });
  if (!stats.isFile()) throw new Error(`${filePath} is not a file.`);
  if (stats.size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    const sizeMb = Math.ceil(stats.size / BYTES_PER_MB);
    throw new Error(`${filePath} is ${sizeMb} MB; the limit is ${MAX_FILE_SIZE_MB} MB. Clip it with "osmium extract".`);
  }

  const signature = await buffer(createReadStream(filePath, { end: SIGNATURE_LENGTH_BYTES }));
  if (!signature.includes('OSMHeader')) throw new Error(`${filePath} is not an OpenStreetMap .osm.pbf file.`);
  return stats.size;
}

/** Yields the header and the elements of an extract, one block at a time. */
export async function* readOsmBlocks(filePath: string, onProgress?: ProgressListener): AsyncGenerator<OsmBlock> {
  const fileSizeBytes = await validateFile(filePath);
  const parser = new OSMTransform();
  let readByteCount = 0;
  let reportedPercent = 0;

  try {
    // The parser throws synchronously on malformed input, which in a pipeline would be an uncaught exception.
    for await (const chunk of createReadStream(filePath) as AsyncIterable<Buffer>) {
      parser.write(chunk);
      while (parser.readableLength > 0) yield parser.read() as OsmBlock;

      readByteCount += chunk.length;
      const percent = 10 * Math.floor((10 * readByteCount) / fileSizeBytes);
      if (percent > reportedPercent) onProgress?.(`Reading the extract: ${percent}%`);
      reportedPercent = percent;
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new Error(`${filePath} is truncated, corrupt or not zlib-compressed. Download it again.`, { cause });
  }
}
