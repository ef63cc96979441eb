import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, type ComponentRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, layoutStyles, spacing } from '../../theme';
import { ScreenFooter } from './ScreenFooter';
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
  /** Limits the footer to half of the screen. A taller footer scrolls. */
  isFooterScrollable?: boolean;
  /** Set to false when the content scrolls itself. It then gets no padding. */
  isScrollable?: boolean;
  /** Changing it remounts whatever scrolls, at its top. */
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
  isFooterScrollable = false,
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
        <ScreenFooter
          isRaised={isFooterRaised}
          isScrollable={isFooterScrollable}
          scrollKey={scrollKey}
          contentStyle={bottomPadding}
        >
          {footer}
        </ScreenFooter>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, gap: spacing.smd, padding: spacing.md },
}));
