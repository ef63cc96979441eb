import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useStoreSelector } from '../store/hooks';
import { darkPalette, usePalette } from '../theme';
import { RootStack } from './RootStack';

export function Navigation() {
  const palette = usePalette();
  const learnerRevision = useStoreSelector((state) => state.revision.learner);
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: palette === darkPalette,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette],
  );

  return (
    // A new key discards the history and every screen's state after Erase all or a restore.
    <NavigationContainer key={learnerRevision} theme={theme} documentTitle={{ enabled: false }}>
      <RootStack />
    </NavigationContainer>
  );
}
