import type { ReactNode } from 'react';

import { App } from '@/app/App';
import type { AppPlatform } from '@/contexts/PlatformContext';
import { deviceStorage } from '@/services/deviceStorage';

import { subscribeToWheel } from './subscribeToWheel';

const platform: AppPlatform = { storage: deviceStorage, getNow: Date.now, subscribeToWheel };

export function BrowserApp(): ReactNode {
  return <App platform={platform} />;
}
