import { createContext } from 'react';

interface OfflineStatus {
  isOffline: boolean;
  /** The time of the last successful fetch, in epoch milliseconds. */
  updatedAtMs?: number;
}

/** The app provides the value, and every `Screen` shows the offline bar from it. */
export const OfflineContext = createContext<OfflineStatus>({ isOffline: false });
