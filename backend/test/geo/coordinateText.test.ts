import { describe, expect, it } from 'vitest';
import { parseCoordinateText } from '../../src/geo/search/coordinateText.ts';

describe('parseCoordinateText', () => {
  it.each([
    '38.8895, -77.0353',
    '38.8895,-77.0353',
    '38.8895 -77.0353',
    '(38.8895, -77.0353)',
    '[38.8895; -77.0353]',
    '+38.8895, −77.0353',
    '\u200e38.8895, -77.0353',
    '38,8895, -77,0353',
    '38,8895 -77,0353',
    'lat: 38.8895, lng: -77.0353',
    '{"lng": -77.0353, "lat": 38.8895}',
    '38.8895° N, 77.0353° W',
    '38,8895° N, 77,0353° W',
    '38.8895n 77.0353w',
    '77.0353 W 38.8895 N',
    'N38.8895 W77.0353',
    'N 38° 53.370 W 077° 02.118',
    `38°53'22.2"N 77°02'07.1"W`,
    '38°53′22.2″N 77°02′07.1″W',
    '38°53’22.2”, -77°02’07.1”',
    'geo:38.8895,-77.0353;u=10',
    'geo:0,0?q=38.8895,-77.0353(Monument)',
    'https://www.google.com/maps/@38.8895,-77.0353,17z',
    'https://www.google.com/maps/place/Monument/@38.9,-77.1,17z/data=!8m2!3d38.8895!4d-77.0353',
    'https://www.google.com/maps/search/?api=1&query=38.8895%2C-77.0353',
    'https://maps.apple.com/?q=Monument&ll=38.8895,-77.0353',
    'https://www.openstreetmap.org/#map=17/38.8895/-77.0353',
    'https://www.openstreetmap.org/?mlat=38.8895&mlon=-77.0353#map=12/38.9/-77.1',
  ])('parses %s', (text) => {
    expect(parseCoordinateText(text)).toEqual({ lat: expect.closeTo(38.8895, 4), lng: expect.closeTo(-77.0353, 4) });
  });

  it('keeps the sign of an angle between 0 and -1 degrees', () => {
    expect(parseCoordinateText(`51°30', -0°15'`)).toEqual({ lat: 51.5, lng: -0.25 });
  });

  it.each(['', '57.7045', '12 14', '12-14', '24/7', 'Pier 39', '1200 N Street', '5 N 7 S', '100%'])(
    'returns null for "%s"',
    (text) => {
      expect(parseCoordinateText(text)).toBeNull();
    },
  );
});
