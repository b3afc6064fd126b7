import { MINUTE_MS, SECOND_MS } from '@reach/contracts/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

const OFFSET_STORAGE_KEY = 'server-clock-offset';

/** A smaller change of the offset is network jitter. */
const OFFSET_TOLERANCE_MS = SECOND_MS;

const clockStore = createStore(() => ({ offsetMs: 0 }));

export function getServerTime(): Date {
  return new Date(Date.now() + clockStore.getState().offsetMs);
}

export function recordServerTime(serverTimeMs: number): void {
  const offsetMs = serverTimeMs - Date.now();
  if (Math.abs(offsetMs - clockStore.getState().offsetMs) < OFFSET_TOLERANCE_MS) return;
  clockStore.setState({ offsetMs });
  void saveServerTime();
}

export function saveServerTime(): Promise<void> {
  return AsyncStorage.setItem(OFFSET_STORAGE_KEY, String(clockStore.getState().offsetMs));
}

/** Loads the last known offset, so that countdowns are also correct after an offline start. */
export async function restoreServerTime(): Promise<void> {
  clockStore.setState({ offsetMs: Number(await AsyncStorage.getItem(OFFSET_STORAGE_KEY)) });
}

/** Returns the server's time, and re-renders the calling component every `intervalMs`. */
export function useServerTime(intervalMs = MINUTE_MS): Date {
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    const updateTime = (): void => setNow(getServerTime());
    const interval = setInterval(updateTime, intervalMs);
    const unsubscribeFromOffset = clockStore.subscribe(updateTime);
    const unsubscribeFromFocus = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribeFromOffset();
      unsubscribeFromFocus();
    };
  }, [intervalMs]);

  return now;
}
