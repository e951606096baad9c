import {
  createPin,
  createPinAtPlace,
  editPinLabel,
  getPinLabel,
  movePin,
} from '../../src/screens/Route/picker/pinState.ts';
import { planRouteRelocation } from '../../src/screens/Route/picker/routeRelocation.ts';

const POINT = { lat: 57.7, lng: 11.96 };

describe('the label of a pin', () => {
  const LOOKUP = { address: 'Kungsgatan 1, Göteborg', placeName: 'Domkyrkan', city: 'Göteborg' };
  const LOOKUP_LABEL = { name: 'Domkyrkan', address: 'Kungsgatan 1, Göteborg' };
  const CAFE_LABEL = { name: 'Café Husaren', address: 'Haga Nygata 28, Göteborg' };

  it('survives a move of 30 m', () => {
    expect(getPinLabel(movePin(createPin(POINT, CAFE_LABEL), { lat: 57.70027, lng: 11.96 }), LOOKUP)).toEqual(
      CAFE_LABEL,
    );
  });

  it('follows the lookup once small moves add up to more than 50 m', () => {
    const pin = [
      { lat: 57.70027, lng: 11.96 },
      { lat: 57.70054, lng: 11.96 },
    ].reduce(movePin, createPin(POINT, CAFE_LABEL));

    expect(getPinLabel(pin, LOOKUP)).toEqual(LOOKUP_LABEL);
  });

  it('keeps a typed name after a long move', () => {
    const pin = editPinLabel(createPin(POINT), CAFE_LABEL, { ...CAFE_LABEL, name: 'The red door' });

    expect(getPinLabel(movePin(pin, { lat: 57.71, lng: 11.96 }), LOOKUP)).toEqual({
      name: 'The red door',
      address: 'Kungsgatan 1, Göteborg',
    });
  });

  it('has no name when the nearest place is the street of its address', () => {
    expect(getPinLabel(createPin(POINT), { ...LOOKUP, placeName: 'Kungsgatan' }).name).toBe('');
  });

  it.each([
    ['food', CAFE_LABEL, CAFE_LABEL],
    ['street', { name: 'Haga Nygata', address: 'Göteborg' }, { name: '', address: 'Haga Nygata, Göteborg' }],
    [
      'address',
      { name: 'Haga Nygata 28', address: 'Haga Nygata 28, Göteborg' },
      { name: '', address: 'Haga Nygata 28, Göteborg' },
    ],
    ['coordinates', { name: '57.7, 11.96', address: 'Göteborg' }, LOOKUP_LABEL],
    ['city', { name: 'Göteborg', address: 'Göteborg, Sweden' }, LOOKUP_LABEL],
  ])('is derived from a search result of category %s', (category, place, expected) => {
    expect(getPinLabel(createPinAtPlace({ ...POINT, ...place, category }), LOOKUP)).toEqual(expected);
  });
});

describe('planRouteRelocation', () => {
  const [START, PIER] = [
    [57.7, 11.96],
    [57.705, 11.95],
  ];
  const ROUTE = { waypoints: [START, PIER], stops: [{ waypointIndex: 1, name: 'Pier' }] };

  it.each([
    ['none', '0 m', 57.7],
    ['automatic', '445 m', 57.704],
    ['choice', '556 m', 57.705],
    ['impossible', '111 km', 58.7],
  ])('is %s for a move of %s', (expectedKind, _distance, lat) => {
    expect(planRouteRelocation(ROUTE, POINT, { lat, lng: 11.96 }).kind).toBe(expectedKind);
  });

  it('is none without a route', () => {
    expect(planRouteRelocation(null, POINT, { lat: 58.7, lng: 11.96 })).toEqual({ kind: 'none' });
  });

  it('replaces only the start of an open route', () => {
    expect(planRouteRelocation(ROUTE, POINT, { lat: 57.701, lng: 11.96 }).input).toEqual({
      waypoints: [[57.701, 11.96], PIER],
      stops: [{ waypointIndex: 1, name: 'Pier' }],
    });
  });

  it('moves both ends of a loop', () => {
    const { input } = planRouteRelocation({ waypoints: [START, PIER, START], stops: [] }, POINT, {
      lat: 57.701,
      lng: 11.96,
    });

    expect(input.waypoints).toEqual([[57.701, 11.96], PIER, [57.701, 11.96]]);
  });
});
