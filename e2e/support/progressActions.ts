import { lightPalette } from '../../src/theme/palette';
import { openTab, pressButton } from './actions';
import { expect } from './test';

export function getXpChart(page) {
  return page.getByRole('figure', { name: /^Daily XP/ });
}

export function getComfortChart(page) {
  return page.getByRole('figure', { name: /^Average comfort by week/ });
}

export async function openProgress(page) {
  await openTab(page, 'Progress');
  await expect(getXpChart(page)).toBeVisible();
}

export async function openInsights(page) {
  await openTab(page, 'Journal');
  await pressButton(page, 'Insights');
  await expect(page.getByRole('heading', { name: 'Insights' })).toBeVisible();
}

/** The first chart of a page load also compiles the engine, which takes several seconds. */
export async function waitForCanvas(chart) {
  await expect(chart.locator('canvas')).toBeVisible({ timeout: 90_000 });
}

/** Taps the chart's plot at `fraction` of its width. */
export async function tapChart(chart, fraction) {
  const plot = chart.getByTestId('chart-plot');
  const { width, height } = await plot.boundingBox();
  await plot.tap({ position: { x: width * fraction, y: height / 2 } });
}

/** The buttons of Home's "Also for today" card. */
export function getPlanSuggestions(page) {
  return page.getByRole('heading', { name: 'Also for today' }).locator('..').getByRole('button');
}

/** Counts the pixels in the colour of the bars and the line, in a screenshot of the canvas. */
export async function countPlotPixels(chart) {
  const screenshot = await chart.locator('canvas').screenshot();
  const expectedChannels = [...Buffer.from(lightPalette.accent.foreground.slice(1), 'hex')];
  return chart.page().evaluate(
    async ({ pngBytes, channels }) => {
      // The canvas is Display P3 and the screenshot is sRGB, which shifts each channel.
      const CHANNEL_TOLERANCE = 32;
      const image = await createImageBitmap(new Blob([new Uint8Array(pngBytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        const differences = channels.map((value, index) => Math.abs(data[offset + index] - value));
        if (Math.max(...differences) <= CHANNEL_TOLERANCE) pixelCount += 1;
      }
      return pixelCount;
    },
    { pngBytes: [...screenshot], channels: expectedChannels },
  );
}
