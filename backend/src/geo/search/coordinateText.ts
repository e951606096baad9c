import { unescape } from 'node:querystring';
import type { Point } from '@sidelight/contracts';

const DECIMAL = String.raw`-?\d+(?:\.\d+)?`;

/** In order of preference: a link's marker is more exact than the centre of its viewport. */
const LINK_PATTERNS = [
  `!3d(${DECIMAL})!4d(${DECIMAL})`,
  `mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?(${DECIMAL}),[ +]*(${DECIMAL})`,
  `(?:^geo:|/place/|/search/|/@)(${DECIMAL}),[ +]*(${DECIMAL})`,
  `#map=[\\d.]+/(${DECIMAL})/(${DECIMAL})`,
].map((source) => new RegExp(source, 'i'));

/** Degrees, optionally followed by minutes and seconds, after their symbols were replaced with spaces. */
const ANGLE = String.raw`${DECIMAL}(?: \d+(?:\.\d+)?){0,2}`;
const HEMISPHERE_PATTERNS = [
  `^(?<first>${ANGLE}) ?(?<firstHemisphere>[NSEW])[ ,]*(?<second>${ANGLE}) ?(?<secondHemisphere>[NSEW])$`,
  `^(?<firstHemisphere>[NSEW]) ?(?<first>${ANGLE})[ ,]*(?<secondHemisphere>[NSEW]) ?(?<second>${ANGLE})$`,
].map((source) => new RegExp(source));
const SIGNED_PATTERNS = [`^(${ANGLE}) ?, ?(${ANGLE})$`, `^(${DECIMAL}) (${DECIMAL})$`].map(
  (source) => new RegExp(source),
);

function simplifyNotation(text: string): string {
  const hasDecimalCommas = !text.includes('.') && text.match(/\d+,\d+/g)?.length === 2;
  return (hasDecimalCommas ? text.replace(/(\d+),(\d+)/g, '$1.$2') : text)
    .toUpperCase()
    .replace(/\b(LATITUDE|LONGITUDE|LAT|LONG|LON|LNG)\b/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[;/，]/g, ',')
    .replace(/[°º˚'′’‘"″”“()[\]{}:=+@\s\p{Cf}]+/gu, ' ')
    .trim();
}

function parseAngle(text: string, hemisphere?: string): number {
  const [degrees, minutes = 0, seconds = 0] = text.split(' ').map(Number);
  if (minutes >= 60 || seconds > 60) return NaN;
  const sign = text.startsWith('-') || hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return sign * (Math.abs(degrees) + minutes / 60 + seconds / 3600);
}

function findMatch(patterns: RegExp[], text: string): RegExpExecArray | undefined {
  return patterns.map((pattern) => pattern.exec(text)).find((match) => match !== null);
}

function parseHemisphereNotation(text: string): Point | null {
  const groups = findMatch(HEMISPHERE_PATTERNS, text)?.groups;
  if (!groups) return null;
  const isLatitudeFirst = 'NS'.includes(groups.firstHemisphere);
  if (isLatitudeFirst === 'NS'.includes(groups.secondHemisphere)) return null;

  const first = parseAngle(groups.first, groups.firstHemisphere);
  const second = parseAngle(groups.second, groups.secondHemisphere);
  return isLatitudeFirst ? { lat: first, lng: second } : { lat: second, lng: first };
}

/** Parses pasted coordinates or a map link. Returns null for other text. The caller validates the ranges. */
export function parseCoordinateText(text: string): Point | null {
  const linkMatch = findMatch(LINK_PATTERNS, unescape(text));
  if (linkMatch) return { lat: Number(linkMatch[1]), lng: Number(linkMatch[2]) };

  // Integers without punctuation, such as "12 14", are more often the start of an address.
  if (/^[\d /]+$/.test(text)) return null;

  const simplifiedText = simplifyNotation(text);
  const signedMatch = findMatch(SIGNED_PATTERNS, simplifiedText);
  if (!signedMatch) return parseHemisphereNotation(simplifiedText);

  const [first, second] = [parseAngle(signedMatch[1]), parseAngle(signedMatch[2])];
  const isLongitudeFirst = /^\W*(lon|lng)/i.test(text);
  return isLongitudeFirst ? { lat: second, lng: first } : { lat: first, lng: second };
}
