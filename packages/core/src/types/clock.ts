import type { Instant } from './records';

export type Cancel = () => void;

export interface Clock {
  now(): Instant;
  after(delayMs: number, task: () => void): Cancel;
}
