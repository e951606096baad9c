import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapLongitude, type Point } from '@sidelight/contracts';

/** A cell is one degree square and is named by `floor(lat)` and `floor(lng)`. */
interface SearchCells {
  latitudes: number[];
  longitudes: number[];
}

const CELL_LATITUDES = Array.from({ length: 181 }, (_, index) => index - 90);
const CELL_LONGITUDES = Array.from({ length: 361 }, (_, index) => index - 180);

/** The rows and columns of the cells that the circle can touch. A circle around a pole touches every column. */
export function getSearchCells(center: Point, radiusM: number): SearchCells {
  const radiusRadians = radiusM / EARTH_RADIUS_M;
  const latitudeRadius = radiusRadians / RADIANS_PER_DEGREE;
  const longitudeSine = Math.sin(radiusRadians) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const longitudeRadius = longitudeSine < 1 ? Math.asin(longitudeSine) / RADIANS_PER_DEGREE : 180;
  return {
    latitudes: CELL_LATITUDES.filter((lat) => Math.abs(lat + 0.5 - center.lat) <= latitudeRadius + 0.5),
    longitudes: CELL_LONGITUDES.filter(
      (lng) => Math.abs(wrapLongitude(lng + 0.5 - center.lng)) <= longitudeRadius + 0.5,
    ),
  };
}
