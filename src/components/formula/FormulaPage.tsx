import formulaPage from '@assets/generated/formulaPage.json';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { usePlatform, type WebFrameHandle } from '@/contexts/PlatformContext';
import { usePalette } from '@/contexts/ThemeContext';
import { parseChoiceKeys } from '@/study/grading';

import { parsePageEvent, type PageContent } from './pageMessages';

/** A frame with no height may never be laid out, and so never report one. */
const UNMEASURED_STYLE = { height: 1, opacity: 0 };

interface FormulaPageProps {
  title: string;
  /** Output of the render functions in ./html, which escape all text. */
  html: string;
  /** Selected choice keys, joined by commas. */
  selection?: string;
  onPressChoice?: (key: string) => void;
  /** Shown below the page once it is measured, so that they do not jump. */
  children?: ReactNode;
}

/** Loads the page once, then sends it each new content. It is as tall as that content. */
export function FormulaPage({
  title,
  html,
  selection = '',
  onPressChoice,
  children,
}: FormulaPageProps): ReactNode {
  const { WebFrame } = usePlatform();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const frameRef = useRef<WebFrameHandle>(null);
  // The page loads again, empty, after the system ends its process.
  const [loadCount, setLoadCount] = useState(0);
  const [height, setHeight] = useState<number | null>(null);

  useEffect(() => {
    if (loadCount > 0) {
      const selectedKeys = parseChoiceKeys(selection);
      const content: PageContent = { html, selectedKeys, palette, fontScale };
      frameRef.current?.postMessage(JSON.stringify(content));
    }
  }, [loadCount, html, selection, palette, fontScale]);

  function handleMessage(json: string): void {
    const event = parsePageEvent(json);
    if (event.type === 'ready') {
      setLoadCount((count) => count + 1);
    } else if (event.type === 'height') {
      setHeight(event.height);
    } else {
      onPressChoice?.(event.key);
    }
  }

  return (
    <>
      <View collapsable={false} style={height === null ? UNMEASURED_STYLE : { height }}>
        <WebFrame ref={frameRef} title={title} html={formulaPage.html} onMessage={handleMessage} />
      </View>
      {height !== null && children}
    </>
  );
}
