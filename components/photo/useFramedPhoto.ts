import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Box } from '@/label/types';
import type { Size } from '@/services/photos/types';
import { placePhoto } from './framing';

/** Sizes a view to the width that it is given and to the shape of `frame`, and places the photo in it. */
export function useFramedPhoto(photo: Size, frame: Box, heights: { min: number; max: number }) {
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const width = measured || screen.width;
  const height = Math.round(Math.max(heights.min, Math.min(heights.max, (width * frame.h) / frame.w)));
  const view = { width, height };
  return {
    view,
    placement: placePhoto(photo, frame, view),
    // A screen hidden under another measures zero in a browser.
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => setMeasured((last) => layout.width || last),
  };
}
