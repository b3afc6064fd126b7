export interface CaptureLock {
  /** False when the system could not block screenshots and screen recording. The screen must then warn the user. */
  isCaptureBlocked: boolean;
  /** Idempotent. */
  release(): void;
}

export interface CaptureProtectionService {
  /**
   * Blocks capture until every acquired lock is released. Never rejects. Await it before rendering protected video.
   * On iOS, native modals and modal stack screens are outside the protection.
   */
  acquireLock(): Promise<CaptureLock>;
}
