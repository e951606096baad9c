import { normalizeSearchText } from '@sidelight/contracts';

/** Bounds the size and the number of the statements that one search runs. */
const MAX_WORD_COUNT = 12;
const MAX_WORD_LENGTH = 100;

/** A normalized house number: "12", "12b", "12 bis", or "12 14" for the range 12-14. */
const HOUSE_NUMBER = String.raw`(?<houseNumber>\d+(?: ?(?:[a-z]|bis|ter))?)(?: \d+[a-z]?)?`;
const HOUSE_NUMBER_PATTERN = new RegExp(`^${HOUSE_NUMBER}$`);
const ADDRESS_PATTERNS = [
  new RegExp(`^(?<streetText>.+?)(?: no| nr)? ${HOUSE_NUMBER}$`),
  new RegExp(`^${HOUSE_NUMBER} (?<streetText>.+)$`),
  // In "1200 K Street" the letter belongs to the street.
  /^(?<houseNumber>\d+) (?<streetText>.+)$/,
];

interface AddressQuery {
  streetText: string;
  houseNumber: string;
}

export interface PlaceQuery {
  /** Normalized name or street address. */
  searchText: string;
  /** Normalized city, region and country, or an empty string. */
  localityText: string;
}

export function getSearchWords(text: string): string[] {
  const words = normalizeSearchText(text).match(/\S+/g) ?? [];
  return words.slice(0, MAX_WORD_COUNT).map((word) => Array.from(word).slice(0, MAX_WORD_LENGTH).join(''));
}

export function removeLeadingArticle(searchText: string): string {
  return searchText.replace(/^the /, '');
}

/** Converts "12-14 A" to ["12", "14a"]. */
export function splitHouseNumbers(houseNumber: string): string[] {
  return normalizeSearchText(houseNumber)
    .replace(/(\d) (?=\p{L})/gu, '$1')
    .split(' ');
}

/** Every interpretation of `searchText` as a street with a house number before or after it. */
export function parseAddressQueries(searchText: string): AddressQuery[] {
  const queriesByStreet = new Map<string, AddressQuery>();
  for (const pattern of ADDRESS_PATTERNS) {
    const groups = pattern.exec(searchText)?.groups;
    if (!groups) continue;
    const { streetText, houseNumber } = groups;
    queriesByStreet.set(streetText, { streetText, houseNumber: splitHouseNumbers(houseNumber)[0] });
  }
  return [...queriesByStreet.values()];
}

function createPlaceQuery(searchWords: string[], localityWords: string[]): PlaceQuery {
  const wordsWithoutPostcode = localityWords.filter((word) => !/\d/.test(word));
  return { searchText: removeLeadingArticle(searchWords.join(' ')), localityText: wordsWithoutPostcode.join(' ') };
}

/** Splits at the first comma, or at the second if the first only separates a street from its house number. */
export function parsePlaceQuery(query: string): PlaceQuery {
  const parts = query
    .split(',')
    .map(getSearchWords)
    .filter((words) => words.length > 0);
  const hasSeparateNumber = parts.slice(0, 2).some((words) => HOUSE_NUMBER_PATTERN.test(words.join(' ')));
  const localityIndex = hasSeparateNumber ? 2 : 1;
  return createPlaceQuery(parts.slice(0, localityIndex).flat(), parts.slice(localityIndex).flat());
}

/** Every interpretation of the last words of `searchText` as a locality, shortest locality first. */
export function splitTrailingLocality(searchText: string): PlaceQuery[] {
  const words = searchText.split(' ');
  return words.slice(1).map((_word, index) => createPlaceQuery(words.slice(0, -index - 1), words.slice(-index - 1)));
}
