import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../theme';

interface ScreenFooterProps {
  isRaised: boolean;
  isScrollable: boolean;
  scrollKey?: string | number;
  contentStyle: ViewStyle;
  children: ReactNode;
}

export function ScreenFooter({
  isRaised,
  isScrollable,
  scrollKey,
  contentStyle,
  children,
}: ScreenFooterProps) {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const frameStyles = [layoutStyles.centredColumn, isRaised && styles.raisedFrame];
  const contentStyles = [styles.content, isRaised && styles.raisedContent, contentStyle];

  if (!isScrollable) return <View style={[frameStyles, contentStyles]}>{children}</View>;
  return (
    <View style={[frameStyles, styles.scrollableFrame]}>
      <ScrollView
        key={scrollKey}
        ref={scrollRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        persistentScrollbar
        onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyles}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  raisedFrame: {
    borderTopLeftRadius: cornerRadius.xl,
    borderTopRightRadius: cornerRadius.xl,
    backgroundColor: palette.card,
    boxShadow: `0 -2px 12px ${palette.shadow}`,
  },
  scrollableFrame: { maxHeight: '50%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  raisedContent: { paddingTop: spacing.md },
}));
