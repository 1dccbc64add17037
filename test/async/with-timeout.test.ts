import { withTimeout } from '@/lib/async/with-timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('withTimeout', () => {
  it('resolves to the value of a promise that settles before the timeout', async () => {
    await expect(withTimeout(Promise.resolve('value'), 1000, 'fallback')).resolves.toBe('value');
  });

  it('propagates a rejection that occurs before the timeout', async () => {
    const request = Promise.reject(new Error('request failed'));

    await expect(withTimeout(request, 1000, 'fallback')).rejects.toThrow('request failed');
  });

  it('resolves to the fallback when the promise settles after the timeout', async () => {
    const request = new Promise((_, reject) => setTimeout(reject, 1001, new Error('late')));

    const result = withTimeout(request, 1000, 'fallback');
    await jest.runAllTimersAsync();

    await expect(result).resolves.toBe('fallback');
  });

  it('clears its timer when the promise settles', async () => {
    await withTimeout(Promise.resolve('value'), 1000, 'fallback');

    expect(jest.getTimerCount()).toBe(0);
  });
});
