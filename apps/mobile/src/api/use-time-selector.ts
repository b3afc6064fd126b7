import { SECOND_MS } from '@reach/contracts/durations';
import { useSyncExternalStore } from 'react';
import { getServerTime } from './server-time';

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, SECOND_MS);
  return () => clearInterval(interval);
}

/** Evaluates `selectValue` with the server's time every second, and re-renders only when the result changes. */
export function useTimeSelector<Value extends string | number | boolean>(selectValue: (now: Date) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(getServerTime()));
}
