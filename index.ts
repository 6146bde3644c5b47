import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { DeviceWebFrame } from '@/components/formula/DeviceWebFrame';
import type { AppPlatform } from '@/contexts/PlatformContext';
import { deviceStorage } from '@/services/deviceStorage';

const platform: AppPlatform = {
  storage: deviceStorage,
  getNow: Date.now,
  WebFrame: DeviceWebFrame,
};

registerRootComponent(() => createElement(App, { platform }));
