import type { Instant } from './records';

export type Cancel = () => void;

export interface Clock {
  now(): Instant;
  /** Runs on evenly when the phone's clock is set. */
  uptimeMs(): number;
  after(delayMs: number, task: () => void): Cancel;
}
