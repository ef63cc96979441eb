import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

export type FieldView = ComponentRef<typeof View>;

interface FieldScroller {
  /** Scrolls as little as possible. If `field` does not fit, its end is shown. */
  scrollToField(field: FieldView | null): void;
  /** Keeps `field` in view while the keyboard opens and its text grows. Pass null on blur. */
  setFocusedField(field: FieldView | null): void;
}

const FieldScrollerContext = createContext<FieldScroller | null>(null);

export function useFieldScroller(): FieldScroller {
  const scroller = useContext(FieldScrollerContext);
  if (!scroller) throw new Error('useFieldScroller must be called inside a FormScrollView');
  return scroller;
}

interface FormScrollViewProps {
  /** Changing it scrolls back to the top, unless a text field has focus. */
  scrollKey?: string;
  children: ReactNode;
}

/** The scrolling body of a form. Use it in a `ScreenLayout` with `isScrollable={false}`. */
export function FormScrollView({ scrollKey, children }: FormScrollViewProps) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<FieldView>(null);
  const focusedField = useRef<FieldView>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scroller = useMemo<FieldScroller>(() => {
    async function scrollToRange(top: number, bottom: number) {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      const { offset, height } = viewport.current;
      const targetOffset = Math.max(bottom - height, Math.min(offset, top));
      if (targetOffset === offset) return;
      scrollRef.current?.scrollTo({ y: targetOffset, animated: !isMotionReduced });
    }

    function scrollToField(field: FieldView | null) {
      if (!contentRef.current) return;
      field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        void scrollToRange(top - spacing.sm, top + height + spacing.sm);
      });
    }

    function setFocusedField(field: FieldView | null) {
      focusedField.current = field;
      scrollToField(field);
    }

    return { scrollToField, setFocusedField };
  }, []);

  useEffect(() => {
    if (!focusedField.current) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        scroller.scrollToField(focusedField.current);
      }}
      onContentSizeChange={() => scroller.scrollToField(focusedField.current)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldScrollerContext value={scroller}>{children}</FieldScrollerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.smd, padding: spacing.md },
});
