import { AppState, type NativeEventSubscription } from 'react-native';

export function addForegroundListener(listener: () => void): NativeEventSubscription {
  return AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
}

/** iOS passes through 'inactive' on its way to 'background', so `listener` can be called twice. */
export function addForegroundExitListener(listener: () => void): NativeEventSubscription {
  return AppState.addEventListener('change', (status) => {
    if (status !== 'active') listener();
  });
}
