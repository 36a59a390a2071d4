/** The Kotlin module over a media store. */
export function fakeAndroidModule(records) {
  const songs = records.map(({ durationSec, trackNumber, ...record }) => ({
    ...record,
    ...{ artistId: '7', albumId: `${record.albumTitle.length}`, albumArtistName: '' },
    durationMs: durationSec * 1000,
    discAndTrack: 1000 + trackNumber,
  }));
  return {
    songs,
    startWatching: async () => {},
    getRevision: async () => `${songs.length}`,
    listSongs: async (offset, limit) => ({
      songs: songs.slice(offset, offset + limit),
      total: songs.length,
    }),
    findSongs: async (ids) => songs.filter(({ id }) => ids.includes(id)),
    addListener: () => ({ remove() {} }),
  };
}

const LOADING_MS = 50;

/** expo-audio's player on Android: it loads for a moment, and reads as paused while it buffers. */
export class FakeAudioOutput {
  brokenUris = new Set();
  lockScreen = null;
  listeners = new Set();
  isLoaded = false;
  isBuffering = false;
  wantsPlay = false;
  currentTime = 0;
  duration = 0;

  constructor(durationOf, clock) {
    Object.assign(this, { durationOf, clock });
    this.tick();
  }

  get paused() {
    return !this.wantsPlay || this.isBuffering;
  }

  get currentStatus() {
    const { currentTime, duration, isBuffering } = this;
    return { currentTime, duration, isBuffering, didJustFinish: false, error: null };
  }

  replace({ uri }) {
    Object.assign(this, { isLoaded: false, currentTime: 0, duration: 0 });
    this.emit();
    this.clock.after(LOADING_MS, () => {
      if (this.brokenUris.has(uri)) return this.emit({ error: 'Source error' });
      Object.assign(this, { isLoaded: true, duration: this.durationOf(uri) });
      this.emit();
    });
  }

  async seekTo(currentTime) {
    Object.assign(this, { currentTime, isBuffering: true });
    this.clock.after(LOADING_MS, () => (this.isBuffering = false));
  }

  play = () => void (this.wantsPlay = true);
  pause = () => void (this.wantsPlay = false);
  setActiveForLockScreen = (isActive, metadata) =>
    void (this.lockScreen = isActive ? metadata : null);
  updateLockScreenMetadata = (metadata) => void (this.lockScreen &&= metadata);

  addListener(_, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(extra) {
    for (const listener of [...this.listeners]) listener({ ...this.currentStatus, ...extra });
  }

  tick() {
    this.clock.after(1000, () => {
      this.tick();
      if (this.paused || !this.isLoaded) return;
      this.currentTime = Math.min(this.duration, this.currentTime + 1);
      const didJustFinish = this.currentTime === this.duration;
      if (didJustFinish) this.wantsPlay = false;
      this.emit({ didJustFinish });
    });
  }
}
