import type { Browser } from 'playwright-core';

import type { Screenshot } from './captureScenario';
import { getVariantName } from './variants';

const STYLE = `
  body { display: inline-flex; align-items: start; gap: 12px; margin: 0; padding: 12px;
    background: dimgray; color: white; font: 13px/20px sans-serif }
  img { display: block; border-radius: 12px }`;

/** Writes `screenshots` side by side into one PNG, at one pixel a point. */
export async function writeContactSheet(
  browser: Browser,
  screenshots: Screenshot[],
  outputPath: string
): Promise<void> {
  const figures = screenshots.map(({ variant, image }) => {
    const source = `data:image/png;base64,${image.toString('base64')}`;
    return `<div>${getVariantName(variant)}<img width="${variant.width}" src="${source}"></div>`;
  });
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
  await page.locator('body').screenshot({ path: outputPath });
  await page.close();
}
