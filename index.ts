import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { DeviceWebFrame } from '@/components/formula/DeviceWebFrame';
import { DevicePictureView } from '@/components/visualizer/canvas/DevicePictureView';
import type { AppPlatform } from '@/contexts/PlatformContext';
import { deviceStorage } from '@/services/deviceStorage';

const platform: AppPlatform = {
  storage: deviceStorage,
  getNow: Date.now,
  WebFrame: DeviceWebFrame,
  PictureView: DevicePictureView,
};

registerRootComponent(() => createElement(App, { platform }));
