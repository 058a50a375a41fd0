import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp } from '@/label/layout/maths';

const ZOOM_FOR_EACH_DOUBLING = 0.15;
/** Beyond this a phone only enlarges pixels. */
const MAX_ZOOM = 0.6;

export function usePinchZoom() {
  const [zoom, setZoom] = useState(0);
  const pinch = Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom((last) => clamp(last + Math.log2(scaleChange) * ZOOM_FOR_EACH_DOUBLING, 0, MAX_ZOOM)),
    );
  return { zoom, pinch };
}
