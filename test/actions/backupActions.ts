/** Steps that the tests of Settings, restore and start-up share. `app` comes from `renderApp`. */
import { readFileSync } from 'node:fs';

export const EXPORT_V1_TEXT = readFileSync('test/fixtures/export-v1.json', 'utf8');

/** Returns the text of the version 1 export after `editFile` has mutated its parsed JSON. */
export function editExport(editFile) {
  const file = JSON.parse(EXPORT_V1_TEXT);
  editFile(file);
  return JSON.stringify(file);
}

/** Picks a file on the open Restore screen. */
export async function chooseFile(app, file = { text: EXPORT_V1_TEXT }) {
  app.device.files.setNextPickedFile(file);
  await app.pressButton(/^Choose (a|another) file$/);
}

/** Confirms the previewed restore on a phone that has data. */
export async function confirmReplacement(app) {
  await app.pressButton('Restore this file');
  await app.advanceTime(1000);
  await app.pressButton('Replace my data');
}

/** Passes both confirmations of the open erase sheet. */
export async function confirmErase(app) {
  for (const label of ['Yes, continue', 'Erase everything']) {
    await app.advanceTime(1000);
    await app.pressButton(label);
  }
}
