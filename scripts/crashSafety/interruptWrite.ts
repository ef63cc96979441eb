import type { Locator, Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

/** In order of occurrence. 'committing' lasts from sending COMMIT until the save is shown. */
export const WRITE_PHASES = ['notStarted', 'inTransaction', 'committing', 'shown'] as const;
export type WritePhase = (typeof WRITE_PHASES)[number];

export interface PreparedWrite {
  submitButton: Locator;
  /** Matches an element only once the screen shows the write as saved. */
  confirmationXPath: string;
}

export interface CloseTiming {
  /** The event from which `delayMs` is counted. */
  origin: 'press' | 'COMMIT';
  delayMs: number;
}

const PHASE_STORAGE_KEY = 'crashSafety.writePhase';

/** Unthrottled, a write can finish in less time than Chromium takes to close a page. */
const CPU_THROTTLING_RATE = 6;

/**
 * Runs in the page. Presses `button`, logs each phase and records it in localStorage, which
 * outlives the page. The SQL is observed, unchanged, in the messages to the SQLite worker.
 */
function submitAndRecordPhases(
  button: HTMLElement,
  { storageKey, confirmationXPath }: { storageKey: string; confirmationXPath: string },
): void {
  // tsx wraps a named inner function in a helper that the page lacks, but leaves a method as it is.
  const recorder = {
    recordPhase(phase: WritePhase) {
      console.debug(phase);
      if (localStorage.getItem(storageKey) === 'shown') return;
      localStorage.setItem(storageKey, phase);
    },
  };
  localStorage.setItem(storageKey, 'notStarted');

  Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
    apply(postMessage, worker, args) {
      const message = JSON.stringify(args);
      if (message.includes('"BEGIN')) recorder.recordPhase('inTransaction');
      if (message.includes('"COMMIT"')) recorder.recordPhase('committing');
      Reflect.apply(postMessage, worker, args);
    },
  });

  new MutationObserver(() => {
    const result = document.evaluate(confirmationXPath, document, null, XPathResult.BOOLEAN_TYPE);
    if (result.booleanValue) recorder.recordPhase('shown');
  }).observe(document, { subtree: true, childList: true, characterData: true });

  setTimeout(() => button.click());
}

/** Submits the form, and closes `page` at the given time whether or not the write has ended. */
export async function interruptWrite(
  page: Page,
  { submitButton, confirmationXPath }: PreparedWrite,
  { origin, delayMs }: CloseTiming,
): Promise<void> {
  await submitButton.waitFor();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  await Promise.all([
    origin === 'COMMIT' &&
      page.waitForEvent('console', (message) => message.text() === 'committing'),
    submitButton.evaluate(submitAndRecordPhases, {
      storageKey: PHASE_STORAGE_KEY,
      confirmationXPath,
    }),
  ]);
  await sleep(delayMs);
  await page.close();
}

/** Resolves to the phase that the previous page's write had reached when that page closed. */
export async function readLastPhase(page: Page): Promise<WritePhase> {
  const value = await page.evaluate((key) => localStorage.getItem(key), PHASE_STORAGE_KEY);
  await page.evaluate((key) => localStorage.removeItem(key), PHASE_STORAGE_KEY);
  const phase = WRITE_PHASES.find((candidate) => candidate === value);
  if (!phase) throw new Error(`${PHASE_STORAGE_KEY} has the unknown value "${value}"`);
  return phase;
}
