import type { Clock } from '../../src/infrastructure/clock';
import type { Database } from '../../src/infrastructure/database/database';
import { DevCollection } from '../dev-collection';

export interface DevClock extends Clock {
  /** Moves the clock, which keeps running from `now`. */
  setNow(now: Date): Promise<void>;
}

/** Returns system time plus a stored offset. */
export async function loadDevClock(database: Database): Promise<DevClock> {
  const collection = new DevCollection<{ offsetMs: number }>(database, 'clock');
  let offsetMs = (await collection.getValue('offset'))?.offsetMs ?? 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    async setNow(now) {
      offsetMs = now.getTime() - Date.now();
      await collection.setValue('offset', { offsetMs });
    },
  };
}
