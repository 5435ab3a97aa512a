import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

export function decodeQrCode(pngBuffer: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(pngBuffer);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Classifies a screenshot by its share of pixels below middle gray. */
export async function detectRenderedTheme(page: Page): Promise<'light' | 'dark' | 'mixed'> {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  let darkPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const brightness = (data[offset] + data[offset + 1] + data[offset + 2]) / 3;
    if (brightness < 128) darkPixelCount += 1;
  }
  const darkFraction = darkPixelCount / (width * height);
  if (darkFraction > 0.75) return 'dark';
  return darkFraction < 0.25 ? 'light' : 'mixed';
}
