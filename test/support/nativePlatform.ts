import { act, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { DeviceWebFrame } from '@/components/formula/DeviceWebFrame';
import { DevicePictureView } from '@/components/visualizer/canvas/DevicePictureView';

import { MemoryStorage } from './MemoryStorage';

export function createTestPlatform(overrides = {}) {
  return {
    storage: new MemoryStorage(),
    getNow: Date.now,
    WebFrame: DeviceWebFrame,
    PictureView: DevicePictureView,
    ...overrides,
  };
}

export function getWebView() {
  return screen.UNSAFE_getByType(WebView);
}

export function sendPageEvent(event) {
  act(() => getWebView().props.onMessage({ nativeEvent: { data: JSON.stringify(event) } }));
}
