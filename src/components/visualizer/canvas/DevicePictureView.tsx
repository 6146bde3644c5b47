import { Canvas, Picture } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { PictureViewProps } from '@/contexts/PlatformContext';

export function DevicePictureView({ picture, size }: PictureViewProps): ReactNode {
  return (
    <Canvas style={size} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
}
