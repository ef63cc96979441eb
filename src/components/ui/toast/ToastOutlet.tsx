import { useContext, useEffect, useId } from 'react';

import { ErrorToast } from './ErrorToast';
import { StatusToast } from './StatusToast';
import { ToastStateContext, useToast } from './ToastProvider';

/** Draws the current toast. A modal covers the root outlet, so each modal mounts its own. */
export function ToastOutlet() {
  const outletId = useId();
  const { registerOutlet } = useToast();
  const { toast, activeOutletId } = useContext(ToastStateContext);
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  if (!toast || activeOutletId !== outletId) return null;
  return toast.onRetry ? <ErrorToast toast={toast} /> : <StatusToast message={toast.message} />;
}
