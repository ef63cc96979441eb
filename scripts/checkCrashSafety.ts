/**
 * Closes the web build at random moments during writes, and fails if a reopened page has lost a
 * save or holds part of one. Usage: npm run check:crashes -- [--closes 100] [--seed 20270108]
 */
import { chromium, type BrowserContext, type Page } from '@playwright/test';
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSeededRandom } from '../dev/samples/seededRandom';
import type { RandomSource } from '../src/lib/random';
import type { LearnerData } from '../src/types/records';
import { getChromiumLaunchOptions } from './chromium';
import { interruptWrite, readLastPhase, type CloseTiming } from './crashSafety/interruptWrite';
import { parseOptions, type CheckOptions } from './crashSafety/options';
import { completeOnboarding, exportRecords, readHomeXp } from './crashSafety/pageActions';
import {
  assertAttemptsMatchTurns,
  assertRecordsKept,
  assertTotalsMatchXpEvents,
  assertXpEventsMatchRecords,
} from './crashSafety/recordChecks';
import { printSummary, type CloseOutcome } from './crashSafety/summary';
import { createEntryWrite, createReplyWrite, type Write } from './crashSafety/writes';
import { serveDirectory } from './serveDirectory';

const ACTION_TIMEOUT_MS = 30_000;
const TIMEOUT_PER_CLOSE_MS = 30_000;
const MAX_CLOSE_DELAY_MS = { press: 150, COMMIT: 25 };

/** Half of the closes are timed from COMMIT, because the interval that follows it is short. */
function pickCloseTiming(getRandom: RandomSource): CloseTiming {
  const origin = getRandom() < 0.5 ? 'press' : 'COMMIT';
  return { origin, delayMs: Math.round(getRandom() * MAX_CLOSE_DELAY_MS[origin]) };
}

/** Each launch is on a new date, so that the daily cap never withholds an entry's XP. */
async function launchApp(context: BrowserContext, launchIndex: number): Promise<Page> {
  await context.clock.setSystemTime(Date.UTC(2027, 0, 1 + launchIndex, 12));
  const page = await context.newPage();
  await page.goto('/');
  return page;
}

async function checkReopenedApp(page: Page, write: Write, previousData: LearnerData) {
  const homeXp = await readHomeXp(page);
  const phase = await readLastPhase(page);
  const data = await exportRecords(page);
  const isStored = write.checkStored(data);

  if (phase === 'shown') assert.ok(isStored, `The ${write.kind} was shown as saved, and is lost`);
  if (phase === 'notStarted' || phase === 'inTransaction') {
    assert.ok(!isStored, `The ${write.kind} is stored although no COMMIT was sent`);
  }
  assertRecordsKept(previousData, data);
  assertAttemptsMatchTurns(data);
  assertXpEventsMatchRecords(data);
  assertTotalsMatchXpEvents(data, homeXp);
  if (isStored) await write.waitUntilVisible(page, data);
  return { phase, isStored, data };
}

async function runCloses(context: BrowserContext, { closeCount, seed }: CheckOptions) {
  const getRandom = createSeededRandom(seed);
  const outcomes: CloseOutcome[] = [];
  let page = await launchApp(context, 0);
  await completeOnboarding(page);
  let data = await exportRecords(page);

  for (let closeNumber = 1; closeNumber <= closeCount; closeNumber += 1) {
    const text = `This is marker number ${closeNumber}.`;
    const write = getRandom() < 0.5 ? createEntryWrite(text) : createReplyWrite(text, data);
    const timing = pickCloseTiming(getRandom);
    process.stdout.write(
      `${closeNumber}/${closeCount}: ${write.kind}, closed ${timing.delayMs} ms after ${timing.origin}: `,
    );
    await interruptWrite(page, await write.prepareForm(page), timing);

    page = await launchApp(context, closeNumber);
    const result = await checkReopenedApp(page, write, data);
    console.log(`${result.phase}, ${result.isStored ? 'stored' : 'absent'}`);
    outcomes.push({ phase: result.phase, isStored: result.isStored });
    data = result.data;
  }

  printSummary(outcomes, data);
  for (const phase of ['inTransaction', 'shown']) {
    assert.ok(
      outcomes.some((outcome) => outcome.phase === phase),
      `The run is inconclusive: no close came in the phase "${phase}"`,
    );
  }
}

async function checkCrashSafety(): Promise<void> {
  const options = parseOptions();
  const { url, closeServer } = await serveDirectory('dev/dist');
  const profileDirectory = await mkdtemp(path.join(tmpdir(), 'thaw-crashes-'));
  let context: BrowserContext | undefined;
  // Some Playwright calls have no timeout. Closing the browser rejects whichever is pending.
  const runTimeoutMs = (options.closeCount + 1) * TIMEOUT_PER_CLOSE_MS;
  const runTimer = setTimeout(() => {
    console.error(`The run exceeded its timeout of ${runTimeoutMs} ms`);
    void context?.close();
  }, runTimeoutMs);
  try {
    context = await chromium.launchPersistentContext(profileDirectory, {
      ...getChromiumLaunchOptions(),
      baseURL: url,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      reducedMotion: 'reduce',
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await runCloses(context, options);
  } finally {
    clearTimeout(runTimer);
    await context?.close();
    closeServer();
    await rm(profileDirectory, { recursive: true, force: true });
  }
}

checkCrashSafety().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
