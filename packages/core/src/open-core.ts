import mitt, { type Emitter } from 'mitt';
import { Storage } from './database/storage';
import { Chores } from './services/chores';
import type { Context } from './services/context';
import { AccessGate } from './services/library/access-gate';
import { CachedLibrary } from './services/library/cached-library';
import { LibraryMirror } from './services/library/library-mirror';
import { TrackRefresher } from './services/library/track-refresher';
import { Lifecycle } from './services/lifecycle';
import { InProgress } from './services/listening/in-progress';
import { Reconciler } from './services/listening/reconciler';
import { SessionTracker } from './services/listening/session-tracker';
import { PlayQueue } from './services/playback/play-queue';
import { Playback } from './services/playback/playback';
import { PlaybackMonitor } from './services/playback/playback-monitor';
import { PlayerWatcher } from './services/playback/player-watcher';
import { withTimeLimits } from './services/playback/timed-player';
import { TrackStarter } from './services/playback/track-starter';
import { Favourites } from './services/playlists/favourites';
import { Playlists } from './services/playlists/playlists';
import { Preferences } from './services/settings/preferences';
import { ListeningHistory } from './services/statistics/listening-history';
import { Statistics } from './services/statistics/statistics';
import { SyncScheduler } from './services/sync/sync-scheduler';
import { Editor } from './services/sync/editor';
import type { Clock } from './types/clock';
import type { CoreEvents } from './types/events';
import type { LibrarySource } from './types/library';
import type { Player } from './types/player';
import type { Weekday } from './types/records';
import type { SqlDriver } from './types/sql-driver';
import type { CloudAccess } from './types/sync';

/** All that the core needs from a platform. */
export interface Ports {
  driver: SqlDriver;
  clock: Clock;
  source: LibrarySource;
  player: Player;
  /** Null where there is no cloud storage to sync through. */
  cloud: CloudAccess | null;
  localeWeekStart: Weekday;
  newId: () => string;
  random: () => number;
}

export interface Core {
  clock: Clock;
  events: Emitter<CoreEvents>;
  storage: Storage;
  lifecycle: Lifecycle;
  access: AccessGate;
  library: CachedLibrary;
  mirror: LibraryMirror;
  playback: Playback;
  inProgress: InProgress;
  favourites: Favourites;
  playlists: Playlists;
  statistics: Statistics;
  history: ListeningHistory;
  preferences: Preferences;
  sync: SyncScheduler;
}

/** Opens the database and wires the services. Nothing runs until `lifecycle.enterForeground`. */
export async function openCore(ports: Ports): Promise<Core> {
  const { clock, source } = ports;
  const context = await openContext(ports);
  const player = withTimeLimits(ports.player, clock);
  const chores = new Chores();
  const preferences = new Preferences(context, ports.localeWeekStart);

  const gate = new AccessGate(context, source);
  const refresher = new TrackRefresher(context, source);
  const library = new CachedLibrary(context, source, gate, refresher);
  const mirror = new LibraryMirror(context, source, refresher, chores);
  const reconciler = new Reconciler(context, library, refresher, chores);
  const sync = new SyncScheduler(context, ports.cloud, chores);

  const tracker = new SessionTracker(context, player.outlivesApp);
  const queue = new PlayQueue(context);
  const watcher = new PlayerWatcher(context, player, tracker, preferences);
  const monitor = new PlaybackMonitor(context, player, watcher, tracker, queue, reconciler.run);
  const starter = new TrackStarter(context, player, watcher, tracker, queue, library);
  const playback = new Playback(player, monitor, watcher, tracker, queue, starter);

  await Promise.all([preferences.load(), gate.load(), mirror.load(), monitor.restore()]);
  return {
    clock,
    events: context.events,
    storage: context.storage,
    lifecycle: new Lifecycle(context, { source, gate, mirror, monitor, playback, sync, chores }),
    access: gate,
    library,
    mirror,
    playback,
    inProgress: new InProgress(context, monitor, tracker),
    favourites: new Favourites(context),
    playlists: new Playlists(context),
    statistics: new Statistics(context, preferences),
    history: new ListeningHistory(context, tracker),
    preferences,
    sync,
  };
}

async function openContext({ driver, clock, newId, random }: Ports): Promise<Context> {
  const events = mitt<CoreEvents>();
  const storage = new Storage(driver, (topics) => events.emit('changed', topics));
  await storage.open();

  const stored = await storage.read(({ state }) => state.get('deviceId'));
  const deviceId = stored.deviceId ?? newId();
  if (stored.deviceId === undefined) {
    await storage.write([], ({ state }) => state.set({ deviceId, importFloor: clock.now() }));
  }
  return { storage, clock, events, newId, random, editor: new Editor(clock, deviceId) };
}
