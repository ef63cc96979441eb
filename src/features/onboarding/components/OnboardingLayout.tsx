import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Button, IconButton, Row, ScreenLayout, Text } from '../../../components/ui';
import { layoutStyles, MIN_TARGET_SIZE, spacing, usePalette } from '../../../theme';

interface OnboardingLayoutProps {
  onBack?(): void;
  onSkip?(): void;
  footer?: ReactNode;
  children: ReactNode;
}

function GradientBackground() {
  const palette = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="onboardingGradient" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={palette.brand.tint} />
            <Stop offset={1} stopColor={palette.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#onboardingGradient)" />
      </Svg>
    </View>
  );
}

export function OnboardingLayout({ onBack, onSkip, footer, children }: OnboardingLayoutProps) {
  const insets = useSafeAreaInsets();
  const topBar = (
    <Row
      justify="space-between"
      style={[layoutStyles.centredColumn, styles.topBar, { marginTop: insets.top + spacing.sm }]}
    >
      {onBack ? (
        <IconButton icon="chevron-back" label="Go back" onPress={onBack} />
      ) : (
        <Text variant="titleLarge" color="brand" style={styles.wordmark}>
          Thaw
        </Text>
      )}
      {onSkip && <Button variant="text" isCompact label="Skip" onPress={onSkip} />}
    </Row>
  );
  return (
    <ScreenLayout background={<GradientBackground />} topBar={topBar} footer={footer}>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  topBar: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm },
  wordmark: { paddingLeft: spacing.md },
});
