import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Longer than a stack transition, which the creation of a WebView would stall. */
const PRELOAD_DELAY_MS = 500;

/** Mounts an empty topic screen off screen, so that its formula page is loaded before the tap. */
export function usePreloadTopicDetail(): void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => navigation.preload('TopicDetail'), PRELOAD_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, [navigation]),
  );
}
