import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** Loads Skia's WebAssembly build from the app's own assets. */
export function loadCanvasKit(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
}
