import { expect, it } from 'vitest';
import { readExposure } from '../src/exposure.ts';

it.each([
  ['FUJIFILM', 'X100V', 'Fujifilm X100V'],
  ['NIKON CORPORATION', 'NIKON Z 6', 'Nikon Z 6'],
  ['Canon', 'Canon EOS R5\0\0', 'Canon EOS R5'],
  ['OLYMPUS IMAGING CORP.  ', 'E-M5            ', 'Olympus E-M5'],
  ['OM Digital Solutions', 'OM-1', 'OM-1'],
  ['samsung', 'SM-S906U', 'Samsung SM-S906U'],
  ['EASTMAN KODAK COMPANY', 'KODAK CX7530', 'Kodak CX7530'],
  ['DJI', 'FC3582', 'DJI FC3582'],
  [undefined, 'EZ Controller', 'EZ Controller'],
])('names the make %j with the model %j "%s"', (Make, Model, expectedName) => {
  expect(readExposure({ Make, Model })?.camera).toBe(expectedName);
});

it('takes the first of a list of ISO values', () => {
  expect(readExposure({ ISOSpeedRatings: [400, 0] })).toEqual({ iso: 400 });
});

it('skips the values that a camera writes for a manual lens', () => {
  const tags = { LensModel: '----', FNumber: 0, FocalLength: Number.NaN, ExposureTime: 0.5 };

  expect(readExposure(tags)).toEqual({ exposureTimeS: 0.5 });
});

it('returns null without exposure tags', () => {
  expect(readExposure({ Orientation: 1, GPSLatitude: 57.7 })).toBeNull();
});
