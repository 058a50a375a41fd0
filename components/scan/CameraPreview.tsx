import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { regionUnder } from './guide';
import type { CameraPreviewProps } from './preview-types';

export function CameraPreview({ ref, torch, zoom, onReady, onError }: CameraPreviewProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(guide, screen) {
      const picture = await camera.current?.takePictureAsync({ quality: 0.95, shutterSound: false });
      if (!picture) throw new Error('The camera has closed');
      const { uri, width, height } = picture;
      // A phone held sideways turns the photo but not the screen, so the guide no longer maps onto it.
      const turned = width > height !== screen.width > screen.height;
      return {
        uri,
        width,
        height,
        region: turned ? undefined : regionUnder(guide, screen, picture, 'cover'),
      };
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      zoom={zoom}
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={onError}
    />
  );
}
