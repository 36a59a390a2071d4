import type { FavouritesOrder, SortOrder } from './library';
import type { Pass, Spot } from './listening';
import type { RepeatMode } from './player';
import type { Instant, Settings } from './records';

export type LibrarySegment = 'songs' | 'albums' | 'artists' | 'recent' | 'favourites';

/** Choices that stay on this phone. */
export interface ViewChoices {
  librarySegment: LibrarySegment;
  libraryOrder: SortOrder;
  favouritesOrder: FavouritesOrder;
}

export interface Shuffle {
  seed: number;
  /** The track that was playing when shuffle was turned on, which then comes first. */
  firstIndex: number | null;
}

/** A step counts along the play order. With repeat-all it runs past the queue's length. */
export interface QueueStop {
  step: number;
  trackId: string;
}

export interface QueueCursor {
  length: number;
  shuffle: Shuffle | null;
  repeat: RepeatMode;
  /** What the player was handed, by its queue index. */
  handed: QueueStop[];
  /** The loaded track. It has no step when it was started outside the app. */
  current: { trackId: string; step: number | null } | null;
}

export interface SyncProgress {
  location: string;
  lastFileNumber: number;
  pushedRevision: number | null;
  mergedFiles: string[];
  syncedAt: Instant | null;
}

/** The single values that the app keeps, by key. */
export interface StoredState extends Settings, ViewChoices {
  deviceId: string;
  accessGranted: boolean;
  /** Plays before this moment are never imported. */
  importFloor: Instant;
  historyDeletedAt: Instant;
  /** The reconciler's runs before `lastReconciledAt`, oldest first. */
  earlierRuns: Instant[];
  mirror: { revision: string; scannedAt: Instant; scan: number };
  listening: { spot: Spot | null; pass: Pass | null };
  queue: QueueCursor;
  journalRevision: number;
  sync: SyncProgress;
  /** A cloud location that may still hold this phone's files after Delete all data. */
  cloudToErase: string | null;
}
