/** Renders the app's icons and splash images into assets/images. Run with `npm run icons`. */
import { chromium } from '@playwright/test';
import path from 'node:path';

import { darkPalette, lightPalette } from '../src/theme/palette';
import { getChromiumLaunchOptions } from './chromium';
import { drawArtwork, type Artwork, type MarkColors } from './iconArtwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

const NAVY = lightPalette.brand.foreground;

const COLORS_ON_DARK: MarkColors = {
  sun: darkPalette.warmth,
  bubble: lightPalette.card,
  reply: lightPalette.illustration.fill,
};
const COLORS_ON_LIGHT: MarkColors = { ...COLORS_ON_DARK, sun: lightPalette.warmth, bubble: NAVY };
/** Android uses only the alpha channel of themed and notification icons. */
const SILHOUETTE_COLORS: MarkColors = { sun: 'white', bubble: 'white', reply: 'white' };

/** Launchers can crop an adaptive icon to a circle of 66 dp on its canvas of 108 dp. */
const ADAPTIVE_SCALE = 0.6;

const IMAGES_BY_NAME: Record<string, Artwork & { size: number }> = {
  icon: {
    size: 1024,
    colors: COLORS_ON_DARK,
    scale: 1,
    background: { color: NAVY, cornerRadius: 0 },
  },
  'adaptive-foreground': { size: 1024, colors: COLORS_ON_DARK, scale: ADAPTIVE_SCALE },
  'adaptive-monochrome': { size: 1024, colors: SILHOUETTE_COLORS, scale: ADAPTIVE_SCALE },
  notification: { size: 96, colors: SILHOUETTE_COLORS, scale: 1.3 },
  'splash-light': { size: 1024, colors: COLORS_ON_LIGHT, scale: 1 },
  'splash-dark': { size: 1024, colors: COLORS_ON_DARK, scale: 1 },
  favicon: {
    size: 64,
    colors: COLORS_ON_DARK,
    scale: 1.1,
    background: { color: NAVY, cornerRadius: 224 },
  },
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const [name, { size, ...artwork }] of Object.entries(IMAGES_BY_NAME)) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<body style="margin: 0; display: grid">${drawArtwork(artwork)}</body>`,
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
