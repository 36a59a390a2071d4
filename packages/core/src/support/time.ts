import type { Clock } from '../types/clock';
import type { Instant } from '../types/records';
import { Refusal } from './errors';

const SERVICE_TIMEOUT_MS = 8000;

export const systemClock: Clock = {
  now: () => Date.now(),
  uptimeMs: () => performance.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Never negative, because the phone's clock can be set back. */
export function secondsBetween(earlier: Instant, later: Instant): number {
  return Math.max(0, (later - earlier) / 1000);
}

export function secondsAfter(instant: Instant, seconds: number): Instant {
  return Math.round(instant + seconds * 1000);
}

export function withTimeout<Result>(
  clock: Clock,
  call: Promise<Result>,
  timeoutMs: number = SERVICE_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(timeoutMs, () => reject(new Refusal('timedOut')));
    call.then(resolve, reject).finally(cancel);
  });
}
