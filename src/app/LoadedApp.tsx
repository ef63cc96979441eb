import { CelebrationBanner } from '../features/rewards';
import { Navigation } from '../navigation/Navigation';
import { useStoreSelector } from '../store/hooks';
import { AppFrame } from './AppFrame';
import { useDeviceSync } from './useDeviceSync';

export function LoadedApp() {
  const appearance = useStoreSelector((state) => state.profile?.appearance ?? 'system');
  useDeviceSync();
  return (
    <AppFrame appearance={appearance}>
      <Navigation />
      <CelebrationBanner />
    </AppFrame>
  );
}
