import TimerIcon from 'lucide-react-native/icons/timer';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { MS_PER_SECOND } from '../../../domain/dates';
import { DERBY_DURATION_MS } from '../../../domain/games/derby';
import { getRemainingMs, isTimerRunning, type Timer } from '../../../domain/games/timer';
import { useRuntime } from '../../../hooks/useRuntime';

const SECONDS_PER_MINUTE = 60;
const WARNING_SECONDS = 10;

function useRemainingSeconds(timer: Timer): number {
  const { clock } = useRuntime().services;
  const [seconds, setSeconds] = useState(DERBY_DURATION_MS / MS_PER_SECOND);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function updateSeconds(): void {
      const remainingMs = getRemainingMs(timer, clock.getMonotonicMs());
      setSeconds(Math.ceil(remainingMs / MS_PER_SECOND));
      if (remainingMs > 0) {
        timeout = setTimeout(
          updateSeconds,
          Math.ceil(remainingMs % MS_PER_SECOND) || MS_PER_SECOND,
        );
      }
    }
    if (isTimerRunning(timer)) {
      updateSeconds();
    }
    return () => clearTimeout(timeout);
  }, [clock, timer]);

  return seconds;
}

/** The only component that renders each second. */
export function DerbyClock({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(timer);
  const minuteDigits = Math.floor(seconds / SECONDS_PER_MINUTE);
  const secondDigits = String(seconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return (
    <View
      accessible
      role="timer"
      aria-label={t('games.derby.secondsLeft', { seconds })}
      className="flex-row items-center gap-1"
    >
      <ThemedIcon icon={TimerIcon} size={16} />
      <ThemedText
        variant="score"
        color={seconds <= WARNING_SECONDS ? 'error' : 'reward'}
        className="min-w-11 text-right"
      >
        {`${minuteDigits}:${secondDigits}`}
      </ThemedText>
    </View>
  );
}
