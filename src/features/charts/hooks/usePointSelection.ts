import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { getSlotIndex } from '../lib/geometry';

/** Selects the point under a touch. A scroll takes the touch over and clears the selection. */
export function usePointSelection(plotWidth: number, pointCount: number) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  // On Android, `locationX` changes its origin when a touch leaves the view, so moves use `pageX`.
  const plotPageX = useRef(0);

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent) {
    setSelectedIndex(getSlotIndex(nativeEvent.pageX - plotPageX.current, plotWidth, pointCount));
  }

  const touchHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      plotPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
      selectTouchedPoint(event);
    },
    onResponderMove: selectTouchedPoint,
    onResponderTerminationRequest: () => true,
    onResponderTerminate: () => setSelectedIndex(null),
  };

  return { selectedIndex, touchHandlers };
}
