import { PNG } from 'pngjs';
import type { PickedFile } from '../../src/platform/files';

const SIZE = 320;

/** The grey level, from 0 to 255, of a brake disc at a point; x and y run from -1 to 1. */
function getDiscBrightness(x: number, y: number): number {
  const distance = Math.hypot(x, y);
  const angle = Math.atan2(y, x);
  const boltAngle = Math.round((angle * 5) / (2 * Math.PI)) * ((2 * Math.PI) / 5);
  const isBoltHole =
    Math.hypot(x - 0.27 * Math.cos(boltAngle), y - 0.27 * Math.sin(boltAngle)) < 0.045;

  if (distance > 0.88 || distance < 0.13 || isBoltHole) {
    return 48 + 14 * y;
  }
  return distance < 0.42
    ? 112 + 18 * Math.cos(angle)
    : 172 + 36 * Math.cos(2 * angle + 1) + 7 * Math.sin(distance * 140);
}

/** Draws a brake disc. Each variant is framed differently. */
export function createSamplePhoto(variant = 0): PickedFile {
  const image = new PNG({ width: SIZE, height: SIZE });
  for (let pixelIndex = 0; pixelIndex < SIZE * SIZE; pixelIndex += 1) {
    const x = (2 * (pixelIndex % SIZE)) / SIZE - 1;
    const y = (2 * Math.floor(pixelIndex / SIZE)) / SIZE - 1;
    const brightness = getDiscBrightness(
      (x + 0.5 * variant) / (1 + 0.4 * variant),
      y / (1 + 0.4 * variant),
    );
    image.data.set([brightness, brightness + 3, brightness + 10, 255], pixelIndex * 4);
  }
  const bytes = PNG.sync.write(image);
  return {
    uri: `data:image/png;base64,${bytes.toString('base64')}`,
    name: 'brake-disc.png',
    mimeType: 'image/png',
    sizeBytes: bytes.length,
  };
}
