import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { useDevice } from '../device/deviceContext';
import type { HapticEffect } from '../device/haptics/types';
import type { Store } from './createStore';
import type { StoreState } from './rootReducer';

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useStoreSelector = useSelector.withTypes<StoreState>();
export const useStoreInstance = useStore.withTypes<Store>();

/** Returns a function that plays a haptic effect unless the learner has turned haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics } = useDevice();
  const store = useStoreInstance();
  return useCallback(
    (effect) => {
      if (store.getState().profile?.hapticsEnabled) haptics.playEffect(effect);
    },
    [haptics, store],
  );
}
