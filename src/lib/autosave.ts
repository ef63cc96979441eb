import { createObservable, type Observable } from './observable';

/** Counted from the first unsaved change, so continuous typing is saved too. */
export const AUTOSAVE_DELAY_MS = 500;

interface AutosaveState {
  hasUnsavedChanges: boolean;
  /** True from a rejected write until one succeeds. */
  hasFailed: boolean;
}

export interface Autosave extends Observable<AutosaveState> {
  scheduleSave(): void;
  cancelScheduledSave(): void;
  /** Never rejects. Resolves to false if the current values could not be stored. */
  flushChanges(): Promise<boolean>;
  /**
   * Runs a write that supersedes the autosaved values, such as a submission or a deletion.
   * Autosaving stops first, and resumes only if `write` rejects or resolves to false.
   */
  runFinalWrite(write: () => Promise<boolean>): Promise<void>;
}

/**
 * `saveValues` resolves to false if it refuses the values. Writes must complete in call order,
 * so that an autosave that has already started cannot follow the final write.
 */
export function createAutosave<Values>(
  getValues: () => Values,
  saveValues: (values: Values) => Promise<boolean>,
): Autosave {
  const { getState, subscribe, updateState } = createObservable<AutosaveState>({
    hasUnsavedChanges: false,
    hasFailed: false,
  });
  let savedValues = getValues();
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSave() {
    timer ??= setTimeout(() => void flushChanges(), AUTOSAVE_DELAY_MS);
    updateState({ hasUnsavedChanges: getValues() !== savedValues });
  }

  function cancelScheduledSave() {
    clearTimeout(timer);
    timer = undefined;
  }

  async function flushChanges() {
    cancelScheduledSave();
    const values = getValues();
    if (isStopped || values === savedValues) return true;
    try {
      if (await saveValues(values)) savedValues = values;
      updateState({ hasUnsavedChanges: getValues() !== savedValues, hasFailed: false });
    } catch {
      updateState({ hasFailed: true });
    }
    return values === savedValues;
  }

  async function runFinalWrite(write: () => Promise<boolean>) {
    let isWritten = false;
    isStopped = true;
    try {
      isWritten = await write();
    } finally {
      isStopped = isWritten;
      if (!isWritten) scheduleSave();
    }
  }

  return { getState, subscribe, scheduleSave, cancelScheduledSave, flushChanges, runFinalWrite };
}
