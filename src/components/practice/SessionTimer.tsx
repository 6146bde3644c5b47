import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePlatform } from '@/contexts/PlatformContext';
import { formatClock } from '@/study/formatText';
import { getRemainingSeconds } from '@/study/sessions/session';

const WARNING_SECONDS = 60;

/** Only displays the time left. useRecordsLifecycle ends the session, on whatever screen. */
export function SessionTimer({ deadlineAt }: { deadlineAt: number }): ReactNode {
  const { getNow } = usePlatform();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(getNow()), millisecondsInSecond);
    return () => clearInterval(intervalId);
  }, [getNow]);

  const remainingSeconds = getRemainingSeconds(deadlineAt, now);
  const clockText = formatClock(remainingSeconds);
  const color = remainingSeconds <= WARNING_SECONDS ? 'coral' : 'ink';
  return (
    <View
      accessible
      role="timer"
      aria-label={`${clockText} left`}
      className="min-w-[76px] flex-row items-center gap-1 rounded-full bg-fill px-2.5 py-1.5"
    >
      <Icon name="time-outline" color={color} size={16} />
      <AppText variant="captionLabel" color={color} maxFontSizeMultiplier={1.3}>
        {clockText}
      </AppText>
    </View>
  );
}
