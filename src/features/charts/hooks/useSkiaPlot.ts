import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ComponentType } from 'react';

import { useDevice } from '../../../device/deviceContext';
import type { Device } from '../../../device/types';
import type { PlotProps } from '../skia/SkiaPlot';

type SkiaPlotState =
  { status: 'loading' | 'failed' } | { status: 'ready'; SkiaPlot: ComponentType<PlotProps> };

/** Never rejects. */
async function loadSkiaPlot(device: Device): Promise<SkiaPlotState> {
  try {
    await device.loadChartEngine();
    const { SkiaPlot } = await import('../skia/SkiaPlot');
    return { status: 'ready', SkiaPlot };
  } catch {
    return { status: 'failed' };
  }
}

/** On the screen's first focus, loads the chart engine and then the component that imports Skia. */
export function useSkiaPlot(): SkiaPlotState {
  const device = useDevice();
  const [state, setState] = useState<SkiaPlotState>({ status: 'loading' });
  const isReady = state.status === 'ready';

  useFocusEffect(
    useCallback(() => {
      if (isReady) return;
      // Evaluating Skia blocks the JS thread, so it runs in a later task than the screen's commit.
      const timer = setTimeout(() => void loadSkiaPlot(device).then(setState), 0);
      return () => clearTimeout(timer);
    }, [device, isReady]),
  );

  return state;
}
