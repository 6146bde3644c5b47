import type { ReactNode } from 'react';

import { App } from '@/app/App';
import type { AppPlatform } from '@/contexts/PlatformContext';

import { BrowserPictureView } from './BrowserPictureView';
import { BrowserWebFrame } from './BrowserWebFrame';
import { selectStorage } from './selectStorage';
import { subscribeToWheel } from './subscribeToWheel';

const platform: AppPlatform = {
  storage: selectStorage(new URLSearchParams(window.location.search)),
  getNow: Date.now,
  WebFrame: BrowserWebFrame,
  PictureView: BrowserPictureView,
  subscribeToWheel,
};

export function BrowserApp(): ReactNode {
  return <App platform={platform} />;
}
