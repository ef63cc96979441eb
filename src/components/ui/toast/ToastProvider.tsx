import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';

const TOAST_DURATION_MS = 4000;

export interface Toast {
  message: string;
  /** Makes it an error toast, which stays until the learner retries or dismisses it. */
  onRetry?(): void;
}

interface ToastControls {
  /** Replaces the current toast. */
  showToast(toast: Toast): void;
  /** Does nothing if another toast has replaced `toast`. */
  hideToast(toast: Toast): void;
  /** Makes `outletId` the outlet that draws toasts, until the returned function is called. */
  registerOutlet(outletId: string): () => void;
}

const ToastControlsContext = createContext<ToastControls | null>(null);

export const ToastStateContext = createContext<{ toast?: Toast; activeOutletId?: string }>({});

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setToast,
      hideToast: (target) => setToast((current) => (current === target ? undefined : current)),
      registerOutlet(outletId) {
        setOutletIds((ids) => [...ids, outletId]);
        return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast || toast.onRetry) return;
    const timer = setTimeout(() => controls.hideToast(toast), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, controls]);

  const state = useMemo(() => ({ toast, activeOutletId: outletIds.at(-1) }), [toast, outletIds]);

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (!controls) throw new Error('useToast must be called inside a ToastProvider');
  return controls;
}
