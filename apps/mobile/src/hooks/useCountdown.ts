import { useEffect, useState } from "react";

/** Counts seconds down from its first render. It goes by the clock, as timers stop in the background. */
export function useCountdown(seconds: number): { secondsLeft: number; restart(): void } {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsed = Math.max(0, Math.round((now - startedAt) / 1000));
  const isRunning = elapsed < seconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { secondsLeft: Math.max(0, seconds - elapsed), restart: () => setStartedAt(Date.now()) };
}
