import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';

import type { WebFrameProps } from '@/contexts/PlatformContext';

const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

/** The browser's counterpart of the WebView. */
export function BrowserWebFrame({ ref, title, html, onMessage }: WebFrameProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    // A sandboxed frame has an opaque origin, which only "*" matches.
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={title}
      srcDoc={html}
      sandbox="allow-scripts"
      style={FRAME_STYLE}
    />
  );
}
