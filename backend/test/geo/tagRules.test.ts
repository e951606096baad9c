import { describe, expect, it } from 'vitest';
import { getPlaceCategory, getPlaceNames, getStreetAddress } from '../../src/geo/import/placeRules.ts';
import { isImpassableNode, isWalkableWay } from '../../src/geo/import/walkingRules.ts';

describe('isWalkableWay', () => {
  it.each([
    { highway: 'footway' },
    { highway: 'steps' },
    { highway: 'cycleway' },
    { highway: 'service' },
    { highway: 'trunk_link' },
    { highway: 'footway', tunnel: 'building_passage' },
    { highway: 'residential', oneway: 'yes' },
    { highway: 'service', access: 'private', foot: 'yes' },
    { highway: 'bridleway', foot: 'designated' },
    { highway: 'path', sac_scale: 'hiking' },
  ])('accepts %o', (tags) => {
    expect(isWalkableWay(tags)).toBe(true);
  });

  it.each([
    { highway: 'motorway' },
    { highway: 'trunk', motorroad: 'yes' },
    { highway: 'construction', foot: 'yes' },
    { highway: 'cycleway', foot: 'no' },
    { highway: 'service', access: 'private' },
    { highway: 'footway', access: 'no' },
    { highway: 'residential', access: 'yes', foot: 'private' },
    { highway: 'path', sac_scale: 'alpine_hiking' },
    { highway: 'pedestrian', area: 'yes' },
    { route: 'ferry', foot: 'yes' },
  ])('rejects %o', (tags) => {
    expect(isWalkableWay(tags)).toBe(false);
  });
});

describe('isImpassableNode', () => {
  it.each([
    [{ barrier: 'gate' }, false],
    [{ barrier: 'bollard' }, false],
    [{ barrier: 'gate', access: 'private', foot: 'yes' }, false],
    [{ barrier: 'fence', foot: 'yes' }, false],
    [{ amenity: 'parking', access: 'private' }, false],
    [{ barrier: 'gate', access: 'private' }, true],
    [{ barrier: 'gate', foot: 'no' }, true],
    [{ barrier: 'wall' }, true],
  ])('for %o is %s', (tags, expected) => {
    expect(isImpassableNode(tags)).toBe(expected);
  });
});

describe('getPlaceCategory', () => {
  it.each([
    [{ amenity: 'cafe', building: 'yes' }, 'food'],
    [{ tourism: 'museum' }, 'culture'],
    [{ amenity: 'university' }, 'education'],
    [{ leisure: 'park' }, 'park'],
    [{ historic: 'monument' }, 'landmark'],
    [{ highway: 'pedestrian', area: 'yes' }, 'landmark'],
    [{ highway: 'pedestrian' }, 'street'],
    [{ highway: 'bus_stop' }, 'transit'],
    [{ shop: 'photo' }, 'shop'],
    [{ building: 'yes' }, 'other'],
    [{ highway: 'motorway' }, null],
    [{ highway: 'platform', name: 'C' }, null],
    [{ power: 'line' }, null],
  ])('for %o is %s', (tags, expected) => {
    expect(getPlaceCategory(tags)).toBe(expected);
  });
});

describe('getPlaceNames', () => {
  it('lists the local name first', () => {
    expect(getPlaceNames({ 'name:en': 'Fish Church', name: 'Feskekôrka' })).toEqual(['Feskekôrka', 'Fish Church']);
  });

  it('replaces control characters', () => {
    expect(getPlaceNames({ name: 'Old\0Mill\n' })).toEqual(['Old Mill']);
  });

  it('ignores a name longer than 255 characters', () => {
    expect(getPlaceNames({ name: 'a'.repeat(256) })).toEqual([]);
  });
});

describe('getStreetAddress', () => {
  it('uses addr:place where there is no street', () => {
    const tags = { 'addr:place': 'San Marco', 'addr:housenumber': '1' };

    expect(getStreetAddress(tags)).toEqual({ street: 'San Marco', houseNumber: '1' });
  });

  it('ignores a house number without a street', () => {
    expect(getStreetAddress({ 'addr:housenumber': '1' })).toBeNull();
  });
});
