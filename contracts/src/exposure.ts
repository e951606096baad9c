import { z } from 'zod';
import { createTextSchema } from './text.ts';

const MAX_ACRONYM_LENGTH = 3;

const equipmentNameSchema = createTextSchema({ label: 'A camera or lens name', minLength: 1, maxLength: 100 });
const settingSchema = z.number('An exposure setting must be between 0.000001 and 10,000,000.').min(1e-6).max(1e7);

export const exposureSchema = z.object(
  {
    camera: equipmentNameSchema.optional(),
    lens: equipmentNameSchema.optional(),
    focalLengthMm: settingSchema.optional(),
    fNumber: settingSchema.optional(),
    exposureTimeS: settingSchema.optional(),
    iso: settingSchema.optional(),
  },
  'The exposure data must be a JSON object.',
);
export type Exposure = z.infer<typeof exposureSchema>;

/** Reads EXIF tags by their standard names and skips invalid values. Returns null when no tag is usable. */
export function readExposure(tags: Record<string, unknown>): Exposure | null {
  const exposure: Exposure = {
    camera: readName(formatCameraName(readName(tags.Make), readName(tags.Model))),
    lens: readName(tags.LensModel),
    focalLengthMm: readSetting(tags.FocalLength),
    fNumber: readSetting(tags.FNumber),
    exposureTimeS: readSetting(tags.ExposureTime),
    iso: readSetting(tags.ISOSpeedRatings),
  };
  return Object.values(exposure).some((value) => value !== undefined) ? exposure : null;
}

/** Cameras pad strings with NUL, and write "----" for a lens without electronic contacts. */
function readName(value: unknown): string | undefined {
  if (typeof value !== 'string' || /^[-\s\0]*$/.test(value)) return undefined;
  return equipmentNameSchema.safeParse(value.split('\0')[0]).data;
}

/** ISOSpeedRatings can be a list, and is always one on iOS. */
function readSetting(value: unknown): number | undefined {
  return settingSchema.safeParse(Array.isArray(value) ? value[0] : value).data;
}

/** "Nikon Z 6" for the make "NIKON CORPORATION" and the model "NIKON Z 6". */
function formatCameraName(make: string | undefined, model: string | undefined): string | undefined {
  if (!make || !model) return model;
  const makeWords = make.split(/,? /);
  const modelPrefix = makeWords.find((word) => model.toLowerCase().startsWith(word.toLowerCase()));
  const brand = modelPrefix ?? makeWords[0];
  const brandName = brand.length <= MAX_ACRONYM_LENGTH ? brand : brand[0].toUpperCase() + brand.slice(1).toLowerCase();
  return modelPrefix ? brandName + model.slice(brand.length) : `${brandName} ${model}`;
}
