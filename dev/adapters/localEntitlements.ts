import type { Entitlements } from '../../src/device/entitlements';

export const localEntitlements: Entitlements = {
  isTrackUnlocked: () => true,
};
