import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { multiplyQuestions } from './multiplyQuestions';

async function startBrowserApp(): Promise<void> {
  // Skia's modules read the CanvasKit global at import time, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  multiplyQuestions(Number(new URLSearchParams(window.location.search).get('copies')));
  const { BrowserApp } = await import('./BrowserApp');
  registerRootComponent(BrowserApp);
}

void startBrowserApp();
