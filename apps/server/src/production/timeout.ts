/** Settles as `promise` does, or rejects after `timeoutMs`. The operation itself is not cancelled. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  { operation, timeoutMs }: { operation: string; timeoutMs: number },
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out: operation=${operation}, timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
