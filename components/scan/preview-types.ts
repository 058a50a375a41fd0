import type { Ref } from 'react';
import type { Box } from '@/label/types';
import type { PhotoSource, Size } from '@/services/photos/types';

export interface CameraHandle {
  /** Takes a photo whose region is what the guide framed. */
  takePhoto(guide: Box, screen: Size): Promise<PhotoSource>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  torch: boolean;
  /** From 0, none, to 1, all that the camera has. */
  zoom: number;
  onReady(features: { hasTorch: boolean }): void;
  onError(): void;
}
