import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Returns epoch milliseconds, updated every `intervalMs` and when the app state changes. */
export function useCurrentTime(intervalMs = 60_000): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setCurrentTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return currentTime;
}
