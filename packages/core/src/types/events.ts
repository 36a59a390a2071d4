/** A family of stored data. Writes name the ones they touch, and screens read them again. */
export type Topic =
  'tracks' | 'sessions' | 'resumePoints' | 'favourites' | 'playlists' | 'settings';

export type Problem =
  | { kind: 'saveFailed' | 'playerFailed' | 'reconcileFailed'; cause: unknown }
  | { kind: 'trackFailed'; title: string; cause?: unknown };

export type CoreEvents = {
  changed: readonly Topic[];
  /** Failures of work that no caller is waiting for. */
  problem: Problem;
  /** `lastPlayAt` is the latest date that the service showed, or 0. */
  reconciled: { lastPlayAt: number };
  autoResumed: { trackId: string; positionSec: number };
};
