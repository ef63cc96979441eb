import { AxeBuilder } from '@axe-core/playwright';

import { findLayoutFaults, setDoubledText } from './layoutChecks';
import { expect } from './test';

const LAYOUTS = [
  { variant: 'tablet', viewport: { width: 820, height: 1180 }, isTextDoubled: false },
  { variant: 'small', viewport: { width: 320, height: 568 }, isTextDoubled: false },
  { variant: 'large-text', viewport: { width: 320, height: 568 }, isTextDoubled: true },
];

async function waitForStableFrame(page) {
  await page.evaluate(async () => {
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  });
}

/** Writes screenshots/<variant>/<name>.png when run by `npm run screenshots`. */
export async function saveScreenshot(page, name, variant = 'journeys') {
  if (!process.env.SAVE_SCREENSHOTS) return;
  await waitForStableFrame(page);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}

async function checkLayout(page, name, variant) {
  await waitForStableFrame(page);
  await expect.soft
    .poll(() => page.evaluate(findLayoutFaults), { message: `${name}, ${variant}`, timeout: 3000 })
    .toEqual([]);
  await saveScreenshot(page, name, variant);
}

/** Checks what is on screen with axe in both themes, and its layout at four sizes. */
export async function auditScreen(page, name) {
  const phoneViewport = page.viewportSize();

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await checkLayout(page, name, colorScheme);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(faults, `${name}, ${colorScheme}`).toEqual([]);
  }

  for (const { variant, viewport, isTextDoubled } of LAYOUTS) {
    await page.setViewportSize(viewport);
    if (isTextDoubled) await page.evaluate(setDoubledText, true);
    await checkLayout(page, name, variant);
  }
  await page.evaluate(setDoubledText, false);
  await page.setViewportSize(phoneViewport);
}
