export interface CloudFile {
  name: string;
  /** Null while the file has not been downloaded to this phone. */
  sizeBytes: number | null;
}

/** A folder in the listener's own cloud storage. */
export interface SyncStore {
  list(): Promise<CloudFile[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface CloudAccess {
  /** Asks where to sync, if the platform needs to. Null means that the listener backed out. */
  chooseLocation(): Promise<string | null>;
  /** Null when this phone or build has no cloud storage. */
  open(location: string): Promise<SyncStore | null>;
}
