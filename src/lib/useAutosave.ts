import { useEffect, useState } from 'react';

import { addForegroundExitListener } from './appState';
import { createAutosave, type Autosave } from './autosave';
import type { Form } from './form';

/**
 * Saves `form` shortly after a change and when the app leaves the foreground, without re-rendering
 * the caller. Only the first render's arguments are used. `AutosaveGuard` saves on navigation.
 */
export function useAutosave<Values>(
  form: Form<Values>,
  saveValues: (values: Values) => Promise<boolean>,
): Autosave {
  const [autosave] = useState(() => createAutosave(form.getValues, saveValues));

  useEffect(() => {
    const unsubscribeFromForm = form.subscribe(autosave.scheduleSave);
    const appStateSubscription = addForegroundExitListener(autosave.flushChanges);
    return () => {
      unsubscribeFromForm();
      appStateSubscription.remove();
      autosave.cancelScheduledSave();
    };
  }, [autosave, form]);

  return autosave;
}
