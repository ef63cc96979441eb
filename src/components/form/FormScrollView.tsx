import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

export type FieldView = ComponentRef<typeof View>;

interface FieldScroller {
  /** Keeps `field` in view when the keyboard opens. Pass null on blur. */
  setFocusedField(field: FieldView | null): void;
  scrollToFieldIfFocused(field: FieldView | null): void;
  /** Also closes the keyboard, so that the focused field cannot scroll the error out of view. */
  scrollToInvalidField(field: FieldView | null): void;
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
    // Scrolls as little as possible. If `field` does not fit, its end is shown.
    function scrollToField(field: FieldView | null) {
      if (!contentRef.current) return;
      field?.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
        const { offset, height } = viewport.current;
        const minOffset = top + fieldHeight + spacing.sm - height;
        const maxOffset = top - spacing.sm;
        const y = Math.max(minOffset, Math.min(offset, maxOffset));
        if (y !== offset) scrollRef.current?.scrollTo({ y, animated: false });
      });
    }

    return {
      setFocusedField(field) {
        focusedField.current = field;
        scrollToField(field);
      },
      scrollToFieldIfFocused(field) {
        if (field === focusedField.current) scrollToField(field);
      },
      scrollToInvalidField(field) {
        focusedField.current = null;
        Keyboard.dismiss();
        scrollToField(field);
      },
    };
  }, []);

  // A scroll that is requested while the keyboard is still animating can be clamped short.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scroller.scrollToFieldIfFocused(focusedField.current),
    );
    return () => subscription.remove();
  }, [scroller]);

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
      onLayout={({ nativeEvent: { layout } }) => {
        const hasShrunk = layout.height < viewport.current.height;
        viewport.current.height = layout.height;
        if (hasShrunk) scroller.scrollToFieldIfFocused(focusedField.current);
      }}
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
