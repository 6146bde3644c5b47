import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

interface DoubleTapGuardProps {
  /** Changes whenever the buttons in `children` get new actions. */
  contentKey: string;
  children: ReactNode;
}

/** Ignores touches just after `contentKey` changes, so that a second tap cannot hit a new button. */
export function DoubleTapGuard({ contentKey, children }: DoubleTapGuardProps): ReactNode {
  const [enabledKey, setEnabledKey] = useState(contentKey);

  useEffect(() => {
    const timeoutId = setTimeout(() => setEnabledKey(contentKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [contentKey]);

  const pointerEvents = enabledKey === contentKey ? 'auto' : 'none';
  return (
    <View collapsable={false} style={{ pointerEvents }}>
      {children}
    </View>
  );
}
