import type { Cancel } from './clock';

export type RepeatMode = 'off' | 'all' | 'one';
export type Motion = 'playing' | 'paused' | 'stopped';

export interface TrackLabel {
  title: string;
  artistName: string;
  albumTitle: string;
}

export interface PlayerState {
  trackId: string | null;
  state: Motion;
  positionSec: number;
  durationSec: number;
  repeat: RepeatMode;
  /** Place in the queue that the player was handed. It tells two copies of a track apart. */
  queueIndex: number | null;
  /** What the player calls the item. With no `trackId`, the item cannot be identified. */
  label?: TrackLabel;
  /** The service's date for the loaded track, ISO 8601. */
  lastPlayedDate?: string | null;
}

export interface StartOptions {
  startSec: number;
  upcoming: string[];
  /** Aborted when a later start takes over. */
  signal: AbortSignal;
}

export type PlayerEvent = { kind: 'changed' } | { kind: 'trackFailed'; trackId: string };

export interface Player {
  /** True for a system player, which plays on unseen while the app is hidden or dead. */
  readonly outlivesApp: boolean;
  play(id: string, options: StartOptions): Promise<void>;
  /** Adds to the end of the queue. */
  append(ids: string[]): Promise<void>;
  /** Keeps the loaded track, which becomes index 0, and changes what follows it. */
  replaceUpcoming(ids: string[]): Promise<void>;
  pause(): Promise<void>;
  unpause(): Promise<void>;
  stop(): Promise<void>;
  seek(sec: number): Promise<void>;
  /** Plays the following track, or stops after the last. */
  next(): Promise<void>;
  previous(): Promise<void>;
  setRepeat(mode: RepeatMode): Promise<void>;
  getState(): Promise<PlayerState>;
  onEvent(listener: (event: PlayerEvent) => void): Cancel;
}
