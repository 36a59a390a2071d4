import type { Ports } from '@library-manager/core';

/** Where the music comes from. Some texts differ by it. */
export type MusicOrigin = 'appleMusic' | 'phoneFiles' | 'browser' | 'expoGo';

export type FileFault = 'notAudio' | 'tooLarge' | 'duplicate' | 'notSaved';

export interface AddedFiles {
  added: number;
  refused: { name: string; fault: FileFault }[];
}

/** Music that the listener brings to the browser build. */
export interface OwnFiles {
  /** Null when the listener picks nothing. */
  pickAndAdd(): Promise<AddedFiles | null>;
  describe(): Promise<{ count: number; samplesHidden: boolean }>;
  setSamplesHidden(hidden: boolean): Promise<void>;
  erase(): Promise<void>;
}

/** The side of the app that differs between an iPhone, an Android phone and a browser. */
export interface MusicService extends Pick<Ports, 'source' | 'player' | 'cloud'> {
  origin: MusicOrigin;
  /** Turns a track's `artworkUrl` into something that an image can load. */
  findArtwork?: (artworkUrl: string, pixels: number) => Promise<string | null>;
  ownFiles?: OwnFiles;
  /** Android then hands back the link that first launched the app, which must not run again. */
  isReopenedFromRecents?: () => Promise<boolean>;
}

export interface Device extends Omit<MusicService, 'source' | 'player' | 'cloud'> {
  ports: Ports;
}
