import { openApp } from '../support/actions';
import {
  countPlotPixels,
  getComfortChart,
  getPlanSuggestions,
  getXpChart,
  openInsights,
  openProgress,
  tapChart,
  waitForCanvas,
} from '../support/progressActions';
import { expect, test } from '../support/test';

const CHARTS = [
  { name: 'XP', openScreen: openProgress, getChart: getXpChart, firstValue: /^10 Dec: \d+ XP$/ },
  {
    name: 'comfort',
    openScreen: openInsights,
    getChart: getComfortChart,
    firstValue: /^Week of 23 Nov: \d\.\d over \d+ reflections?$/,
  },
];

async function swipeUp(page, { x, y }, distance) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x, y }]);
  for (let offset = 10; offset <= distance; offset += 10) {
    await dispatchTouch('touchMove', [{ x, y: y - offset }]);
  }
  await dispatchTouch('touchEnd', []);
}

for (const { name, openScreen, getChart, firstValue } of CHARTS) {
  test.describe(`the ${name} chart`, () => {
    test.beforeEach(async ({ page }) => {
      await openApp(page, { query: '?sample=regular' });
      await openScreen(page);
      await waitForCanvas(getChart(page));
    });

    test('draws on its canvas', async ({ page }) => {
      await expect.poll(() => countPlotPixels(getChart(page))).toBeGreaterThan(300);
    });

    test('shows a value on touch', async ({ page }) => {
      await tapChart(getChart(page), 0.01);
      await expect(getChart(page).getByText(firstValue)).toBeVisible();
    });

    test('lets a swipe that starts on it scroll the page', async ({ page }) => {
      await page.setViewportSize({ width: 390, height: 568 });
      const { x, y, width, height } = await getChart(page).boundingBox();
      await swipeUp(page, { x: x + width / 2, y: y + height / 2 }, 100);
      await expect.poll(async () => (await getChart(page).boundingBox()).y).toBeLessThan(y - 50);
    });
  });
}

test('the chart engine is first requested by a screen with a chart', async ({ page }) => {
  const engineUrls = [];
  page.on('request', (request) => {
    if (/canvaskit|skia/i.test(request.url())) engineUrls.push(request.url());
  });
  await openApp(page, { query: '?sample=regular' });
  await expect(getPlanSuggestions(page)).toHaveCount(2);
  expect(engineUrls).toEqual([]);
  await openProgress(page);
  await expect.poll(() => engineUrls).not.toEqual([]);
});
