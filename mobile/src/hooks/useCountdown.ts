import { useEffect, useState } from 'react';

function getSecondsUntil(deadline: number): number {
  return Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
}

/** Counts down from `durationSeconds`. It follows the clock, so time in the background counts. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const [deadline, setDeadline] = useState(() => Date.now() + durationSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setRemainingSeconds(getSecondsUntil(deadline)), 1000);
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  function restartCountdown(): void {
    setDeadline(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
