/**
 * Settles like `promise`, or resolves to `fallback` if it is still pending after `timeoutMs`.
 * The underlying operation is not cancelled; a result or rejection after the timeout is ignored.
 */
export function withTimeout<T>(promise: Promise<T>, timeoutMs: number, fallback: T): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
