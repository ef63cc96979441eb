import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { ErrorBoundary, ToastOutlet } from '../components/ui';
import { useDevice } from '../device/deviceContext';
import { darkPalette, layoutStyles, lightPalette, PaletteContext } from '../theme';
import type { Appearance } from '../types/enums';
import { RenderErrorScreen } from './RenderErrorScreen';

interface AppFrameProps {
  appearance: Appearance;
  children: ReactNode;
}

/** What every screen sits inside: the palette, the status bar, the error boundary and toasts. */
export function AppFrame({ appearance, children }: AppFrameProps) {
  const device = useDevice();
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const palette = isDark ? darkPalette : lightPalette;

  useEffect(() => {
    device.setSystemAppearance(appearance);
  }, [device, appearance]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View role="main" style={[layoutStyles.fill, { backgroundColor: palette.page }]}>
        <ErrorBoundary
          renderFallback={(remountApp) => <RenderErrorScreen onRestart={remountApp} />}
        >
          {children}
        </ErrorBoundary>
        <ToastOutlet />
      </View>
    </PaletteContext>
  );
}
