import { Mutex } from 'async-mutex';

/**
 * Wraps a job so that runs never overlap. Calls made during a run share one further run,
 * which sees whatever changed meanwhile.
 */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let waiting: Promise<void> | null = null;
  return () => {
    waiting ??= mutex.runExclusive(() => {
      waiting = null;
      return job();
    });
    return waiting;
  };
}
