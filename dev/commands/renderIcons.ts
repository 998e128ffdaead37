import path from 'node:path';

import { launchChromium } from '~/dev/browser/preview';
import { ROOT_DIRECTORY } from '~/dev/stack/paths';
import { closeOnExit, runCommand } from '~/dev/stack/runCommand';
import { BRAND_MARK } from '~/lib/theme/brandMark';
import { LIGHT_COLORS } from '~/lib/theme/tokens';

const IMAGE_SIZE = 1024;
const { foreground, brand, surface } = LIGHT_COLORS;
const { linePath, lineWidth, dot, cornerRadius } = BRAND_MARK;

const drawSquare = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${foreground}"/>`;

const drawLine = (lineColor: string, scale: number) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="${linePath}" fill="none" stroke="${lineColor}" stroke-width="${lineWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${surface}"/>
  </g>`;

// An adaptive icon's mask shows as little as the central 61% of the image.
const ADAPTIVE_SCALE = 0.62;

const IMAGES = {
  // iOS rounds the corners itself and refuses transparency.
  'icon.png': drawSquare(0) + drawLine(brand, 0.94),
  'adaptive-icon.png': drawLine(brand, ADAPTIVE_SCALE),
  'monochrome-icon.png': drawLine(surface, ADAPTIVE_SCALE),
  'splash-icon.png': drawSquare(cornerRadius) + drawLine(brand, 1),
};

runCommand(async () => {
  const browser = await launchChromium();
  closeOnExit(browser);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${shapes}</svg>`
    );
    const outputPath = path.join(ROOT_DIRECTORY, 'assets', fileName);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  return 0;
});
