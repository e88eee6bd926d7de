// Draws the icons and the splash image in assets/images. Run: npx tsx dev/scripts/generateIcons.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import { BRAND_GRADIENT, THEMES } from '@/constants/theme';

import { getLaunchOptions } from '../../e2e/harness/chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const BOX_SIZE = 76;
const BARS = [
  { x: 14, height: 42, opacity: 1 },
  { x: 27, height: 31, opacity: 0.86 },
  { x: 40, height: 20, opacity: 0.72 },
  { x: 53, height: 9, opacity: 0.58 },
];
const GRADIENT = 'url(#gradient)';

function drawBackground(fill: string, cornerRadius = 0): string {
  return `<rect width="${BOX_SIZE}" height="${BOX_SIZE}" rx="${cornerRadius}" fill="${fill}" />`;
}

function drawBars(fill: string, scale = 1): string {
  const bars = BARS.map(
    ({ x, height, opacity }) =>
      `<rect x="${x}" y="17" width="9" height="${height}" rx="4.5" opacity="${opacity}" />`,
  );
  const offset = (BOX_SIZE * (1 - scale)) / 2;
  return `<g fill="${fill}" transform="translate(${offset} ${offset}) scale(${scale})">${bars.join('')}</g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, shapes: drawBackground(GRADIENT) + drawBars('white') },
  { name: 'icon-dark', size: 1024, shapes: drawBars(THEMES.dark.colors.primary) },
  { name: 'icon-tinted', size: 1024, shapes: drawBackground('black') + drawBars('white') },
  { name: 'adaptive-background', size: 432, shapes: drawBackground(GRADIENT) },
  // A launcher shows the middle two thirds of an adaptive icon.
  { name: 'adaptive-foreground', size: 432, shapes: drawBars('white', 0.6) },
  { name: 'notification', size: 96, shapes: drawBars('white', 1.35) },
  { name: 'splash', size: 512, shapes: drawBackground(GRADIENT, 17) + drawBars('white') },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, shapes } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0">
      <svg viewBox="0 0 ${BOX_SIZE} ${BOX_SIZE}" style="display: block">
        <linearGradient id="gradient" x2="1" y2="1">
          <stop stop-color="${BRAND_GRADIENT[0]}" /><stop offset="1" stop-color="${BRAND_GRADIENT[1]}" />
        </linearGradient>
        ${shapes}
      </svg></body>`);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
