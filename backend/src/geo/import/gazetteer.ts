import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { normalizeSearchText } from '@sidelight/contracts';
import type { NewCity, NewCityName } from '../../models/city.model.ts';
import { getCountrySearchText } from '../countries.ts';
import { getNameSpellings } from './nameSpellings.ts';
import { POSTAL_ABBREVIATIONS } from './postalAbbreviations.ts';

interface GazetteerCity extends NewCity {
  /** Comma-separated. */
  alternateNameList: string;
}

/** The distinct normalized names of a city. "St Malo" counts as a primary name of Saint-Malo. */
export function getCityNames({ id, name, alternateNameList, population }: GazetteerCity): NewCityName[] {
  const primaryNames = getNameSpellings(name);
  const searchNames = new Set([...primaryNames, ...alternateNameList.split(',').map(normalizeSearchText)]);
  return [...searchNames]
    .filter(Boolean)
    .map((searchName) => ({ searchName, cityId: id, isPrimary: primaryNames.includes(searchName), population }));
}

/** Reads the gzipped, tab-separated city list that backend/data/README.md describes. */
export async function readGazetteer(filePath: string): Promise<GazetteerCity[]> {
  const text = gunzipSync(await readFile(filePath)).toString();
  const lines = text.split('\n').slice(1).filter(Boolean);
  const qualifiersByRegion = new Map<string, string>();

  function getQualifiers(countryCode: string, region: string): string {
    const key = `${countryCode} ${region}`;
    const qualifiers =
      qualifiersByRegion.get(key) ??
      normalizeSearchText(
        [region, POSTAL_ABBREVIATIONS[countryCode]?.[region], getCountrySearchText(countryCode)].join(' '),
      );
    qualifiersByRegion.set(key, qualifiers);
    return qualifiers;
  }

  return lines.map((line, index) => {
    const [name, region, countryCode, lat, lng, population, alternateNameList] = line.split('\t');
    return {
      id: index + 1,
      name,
      region: region || null,
      countryCode,
      lat: Number(lat),
      lng: Number(lng),
      population: Number(population),
      qualifiers: getQualifiers(countryCode, region),
      alternateNameList,
    };
  });
}
