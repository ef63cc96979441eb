/** The writes that are interrupted, each with its definition of "wholly stored". */
import type { Page } from '@playwright/test';
import assert from 'node:assert/strict';

import { listScenarioSummaries } from '../../src/content/scenarios';
import type { LearnerData } from '../../src/types/records';
import type { PreparedWrite } from './interruptWrite';
import { getButton, getRow, getTextbox, openTab, showScenarioRow } from './pageActions';

export interface Write {
  kind: 'entry' | 'reply';
  /** Starts on any tab, and fills in the form without submitting it. */
  prepareForm(page: Page): Promise<PreparedWrite>;
  /** Returns whether `data` holds the write. Throws if it holds only a part. */
  checkStored(data: LearnerData): boolean;
  /** Waits until the screens show the stored write. Starts and ends on a tab. */
  waitUntilVisible(page: Page, data: LearnerData): Promise<void>;
}

/** The text is first kept as a draft, so the save must also delete that draft. */
export function createEntryWrite(text: string): Write {
  return {
    kind: 'entry',
    async prepareForm(page) {
      await openTab(page, 'Journal');
      await getButton(page, 'Add a reflection').click();
      await page.getByRole('radio', { name: /^4,/ }).click();
      await getTextbox(page, 'What went well').fill(text);
      await getButton(page, 'Close').click();
      await page.getByText('Draft kept in your journal.').waitFor();
      await getRow(page, text).click();
      return {
        submitButton: getButton(page, 'Save'),
        confirmationXPath: '//*[starts-with(text(), "Reflection saved.")]',
      };
    },
    checkStored({ journalEntries, journalDrafts }) {
      const entries = journalEntries.filter(({ wentWell }) => wentWell === text);
      const drafts = journalDrafts.filter(({ wentWell }) => wentWell === text);
      assert.equal(
        entries.length + drafts.length,
        1,
        `"${text}" is in ${entries.length} entries and ${drafts.length} drafts`,
      );
      return entries.length === 1;
    },
    async waitUntilVisible(page) {
      await openTab(page, 'Journal');
      await page.getByRole('searchbox').fill(text);
      await getRow(page, text).waitFor();
      await getButton(page, 'Clear search').click();
    },
  };
}

/** Replies in the first unfinished scenario, so that every last turn earns XP. */
export function createReplyWrite(text: string, initialData: LearnerData): Write {
  const scenario = listScenarioSummaries().find(({ id }) => !findFinishedAttempt(initialData, id));
  if (!scenario) throw new Error('Every scenario is finished; use a lower --closes');

  return {
    kind: 'reply',
    async prepareForm(page) {
      await (await showScenarioRow(page, scenario)).click();
      if (initialData.attempts.some(({ scenarioId }) => scenarioId === scenario.id)) {
        await getButton(page, 'Resume').click();
      }
      await getTextbox(page, 'Your reply').fill(text);
      return {
        submitButton: getButton(page, 'Send'),
        confirmationXPath: `//*[@aria-label="You: ${text}"]`,
      };
    },
    checkStored({ attemptTurns }) {
      const turnCount = attemptTurns.filter(({ replyText }) => replyText === text).length;
      assert.ok(turnCount <= 1, `"${text}" is in ${turnCount} turns`);
      return turnCount === 1;
    },
    async waitUntilVisible(page, data) {
      const row = await showScenarioRow(page, scenario);
      const finishedAttempt = findFinishedAttempt(data, scenario.id);
      if (finishedAttempt) {
        await row.getByText(`Best ${finishedAttempt.score}`).waitFor();
        return;
      }
      await row.click();
      await page.getByRole('group', { name: `You: ${text}` }).waitFor();
      await getButton(page, 'Close').click();
    },
  };
}

function findFinishedAttempt({ attempts }: LearnerData, scenarioId: string) {
  return attempts.find(
    (attempt) => attempt.scenarioId === scenarioId && attempt.status === 'finished',
  );
}
