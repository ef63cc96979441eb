import { useRef, useState, type ComponentRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../../theme';

/** The gap above the latest section and the padding below it. */
const SECTION_MARGINS = spacing.smd + spacing.md;

/**
 * Keeps the chat's latest section (the feedback and the partner's new line) in view. A section
 * that is taller than the viewport is shown from its top, until `scrollToEnd` is called that turn.
 */
export function useChatScroll(turnIndex: number) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const heights = useRef({ viewport: 0, content: 0, latestSection: 0 });
  const endAlignedTurnIndex = useRef<number | null>(null);
  const [initialTurnIndex] = useState(turnIndex);
  const [isEndHidden, setIsEndHidden] = useState(false);
  const isAnimated = !useReducedMotion() && turnIndex !== initialTurnIndex;

  function getOverflowHeight(): number {
    if (endAlignedTurnIndex.current === turnIndex) return 0;
    const { viewport, latestSection } = heights.current;
    return Math.max(0, latestSection + SECTION_MARGINS - viewport);
  }

  function alignContent() {
    const { viewport, content } = heights.current;
    if (viewport === 0) return;
    const overflowHeight = getOverflowHeight();
    const offset = Math.max(0, content - viewport - overflowHeight);
    scrollRef.current?.scrollTo({ y: offset, animated: isAnimated });
    setIsEndHidden(overflowHeight > SECTION_MARGINS);
  }

  function updateHeight(name: keyof typeof heights.current, height: number) {
    heights.current[name] = height;
    alignContent();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { viewport, content } = heights.current;
    const distanceToEnd = content - viewport - nativeEvent.contentOffset.y;
    setIsEndHidden(Math.min(distanceToEnd, getOverflowHeight()) > SECTION_MARGINS);
  }

  return {
    isEndHidden,
    scrollViewProps: {
      ref: scrollRef,
      onLayout: (event: LayoutChangeEvent) =>
        updateHeight('viewport', event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => updateHeight('content', height),
      onScroll: handleScroll,
      scrollEventThrottle: 16,
    },
    handleLatestSectionLayout: (event: LayoutChangeEvent) =>
      updateHeight('latestSection', event.nativeEvent.layout.height),
    scrollToEnd() {
      endAlignedTurnIndex.current = turnIndex;
      alignContent();
    },
  };
}
