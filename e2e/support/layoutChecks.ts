/** Functions that run inside the page, so each must be self-contained. */

/**
 * Approximates the system's 200% text size, or undoes it. Icons, screen titles, tab labels and text
 * inside graphics are skipped, because the app caps their scale on a phone.
 */
export function setDoubledText(isDoubled) {
  const selector = '[dir="auto"], input, textarea';
  const cappedSelector =
    '[data-testid="screen-title"], [role="tablist"], [role="figure"], [aria-label^="Score:"]';
  for (const element of document.querySelectorAll(selector)) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (fontFamily.includes('ionicons') || element.closest(cappedSelector)) continue;
    if (isDoubled) {
      element.dataset.fontSize = element.style.fontSize;
      element.dataset.lineHeight = element.style.lineHeight;
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    } else if (element.dataset.fontSize !== undefined) {
      element.style.fontSize = element.dataset.fontSize;
      element.style.lineHeight = element.dataset.lineHeight;
    }
  }
}

export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 44;
  const MIN_SCROLL_HEIGHT = 88;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role="button"], [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]';
  const faults = [];
  const describeElement = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);

  for (const element of document.body.querySelectorAll('*')) {
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const isControl = element.matches(CONTROL_SELECTOR);
    const isText = element.matches('[dir="auto"]:not(input)');
    const isScrolling =
      /auto|scroll/.test(getComputedStyle(element).overflowY) &&
      element.scrollHeight > element.clientHeight + 1;

    if (isControl && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      faults.push(`Target is ${width}x${height}: ${describeElement(element)}`);
    }
    if ((isControl || isText) && (left < -1 || right > innerWidth + 1)) {
      faults.push(`Outside the viewport: ${describeElement(element)}`);
    }
    if (isText && element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0) {
      faults.push(`Text is cut off: ${describeElement(element)}`);
    }
    if (isScrolling && !isControl && height < MIN_SCROLL_HEIGHT) {
      faults.push(`Scroll area is ${height} high: ${describeElement(element)}`);
    }
  }
  return faults;
}
