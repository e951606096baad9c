import sharp from 'sharp';

/** The colours of the fixtures' quadrants, in reading order. */
const QUADRANT_COLORS = [
  [200, 60, 60],
  [60, 180, 80],
  [60, 80, 200],
  [230, 210, 60],
];

/** The largest channel difference, 0 to 255, between the centres of the image's quadrants and the fixture picture. */
export async function measureQuadrantError(image: Buffer): Promise<number> {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const errors = QUADRANT_COLORS.flatMap((color, index) => {
    const x = Math.floor(info.width * (index % 2 === 0 ? 0.25 : 0.75));
    const y = Math.floor(info.height * (index < 2 ? 0.25 : 0.75));
    const offset = (y * info.width + x) * info.channels;
    return color.map((value, channel) => Math.abs(value - data[offset + channel]));
  });
  return Math.max(...errors);
}

export function createSolidImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
