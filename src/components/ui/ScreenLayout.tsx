import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, type ComponentRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenLayoutProps extends Partial<ScreenHeaderProps> {
  /** Drawn behind everything else. */
  background?: ReactNode;
  /** Pinned above the content. Without a `title` it must apply the top safe-area inset itself. */
  topBar?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Draws the footer as a raised panel. */
  isFooterRaised?: boolean;
  /** Set to false when the content scrolls itself. It then gets no padding. */
  isScrollable?: boolean;
  /** Changing it scrolls back to the top. */
  scrollKey?: string | number;
  /** While true, the end of the content is scrolled into view whenever its size changes. */
  shouldScrollToEnd?: boolean;
  children: ReactNode;
}

/** The shell of every screen: header, safe area, scrolling, keyboard avoidance and column width. */
export function ScreenLayout({
  title,
  background,
  topBar,
  footer,
  isFooterRaised = false,
  isScrollable = true,
  scrollKey,
  shouldScrollToEnd = false,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bottomPadding = { paddingBottom: bottomInset + spacing.md };
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function handleResize() {
    if (shouldScrollToEnd) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    // The keyboard covers the bottom inset, so that part of the padding may slide behind it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {background}
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      {topBar ?? (title === undefined && <View style={{ height: insets.top }} />)}
      {isScrollable ? (
        <ScrollView
          key={scrollKey}
          ref={scrollRef}
          tabIndex={0}
          onLayout={handleResize}
          onContentSizeChange={handleResize}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            layoutStyles.centredColumn,
            styles.content,
            !footer && bottomPadding,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            layoutStyles.centredColumn,
            layoutStyles.fill,
            !footer && { paddingBottom: bottomInset },
          ]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <View
          style={[
            layoutStyles.centredColumn,
            styles.footer,
            isFooterRaised && styles.raisedFooter,
            bottomPadding,
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, gap: spacing.smd, padding: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  raisedFooter: {
    paddingTop: spacing.md,
    borderTopLeftRadius: cornerRadius.xl,
    borderTopRightRadius: cornerRadius.xl,
    backgroundColor: palette.card,
    boxShadow: `0 -2px 12px ${palette.shadow}`,
  },
}));
