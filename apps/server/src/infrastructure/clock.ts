/** The source of business time. Heartbeats, queue backoff and file ages use system time instead. */
export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };
