import { useImperativeHandle, useMemo, useReducer, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebFrameProps } from '@/contexts/PlatformContext';

// The WebView opens an address outside its allowlist in the system browser. Allowing every origin
// sends each request to onShouldStartLoadWithRequest instead, which refuses it.
const ALL_ORIGINS = ['*'];

export function DeviceWebFrame({ ref, title, html, onMessage }: WebFrameProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const [mountKey, remountWebView] = useReducer((key: number) => key + 1, 0);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      key={mountKey}
      ref={webViewRef}
      aria-label={title}
      source={source}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => request.url === 'about:blank'}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={remountWebView}
      onContentProcessDidTerminate={remountWebView}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      // The page applies the system font scale itself, on both platforms.
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
