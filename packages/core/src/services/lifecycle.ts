import { Refusal } from '../support/errors';
import type { LibrarySource } from '../types/library';
import type { Chores } from './chores';
import type { Context } from './context';
import type { AccessGate } from './library/access-gate';
import type { LibraryMirror } from './library/library-mirror';
import type { Playback } from './playback/playback';
import type { PlaybackMonitor } from './playback/playback-monitor';
import type { SyncScheduler } from './sync/sync-scheduler';
import { SYNCED_TOPICS } from './sync/exchange';

export interface LifecycleParts {
  source: LibrarySource;
  gate: AccessGate;
  mirror: LibraryMirror;
  monitor: PlaybackMonitor;
  playback: Playback;
  sync: SyncScheduler;
  chores: Chores;
}

/** What happens as the app comes, goes, and is wiped. */
export class Lifecycle {
  private isInFront = false;

  constructor(
    private readonly context: Context,
    private readonly parts: LifecycleParts,
  ) {
    const { gate, source, mirror } = parts;
    gate.status.subscribe((status, before) => {
      if (status.access === 'granted' && before.access !== 'granted') void this.getGoing();
    });
    source.onChange(() => {
      if (this.isInFront && gate.isGranted) void mirror.refresh();
    });
  }

  /** Resolves when the background work is done too, so no screen should wait for it. */
  async enterForeground(): Promise<void> {
    this.isInFront = true;
    await Promise.all([this.parts.gate.check(), this.getGoing()]);
  }

  async enterBackground(): Promise<void> {
    this.isInFront = false;
    await this.parts.monitor.stopWatching();
    await this.parts.sync.run();
  }

  /** Stops playback, erases this phone's data and its own cloud files, and turns sync off. */
  async deleteAllData(): Promise<void> {
    const { storage, clock, editor } = this.context;
    const { playback, monitor, mirror, sync, chores } = this.parts;
    await playback.stop();
    await chores.whileNoneRuns(() =>
      monitor.inTurn(async () => {
        await storage.write(['tracks', 'sessions', ...SYNCED_TOPICS], async (repositories) => {
          const kept = await repositories.state.get('sync', 'cloudToErase', 'accessGranted');
          await repositories.eraseAll();
          await repositories.state.noteHistoryDeleted(clock.now());
          await repositories.state.set({
            deviceId: editor.deviceId,
            accessGranted: kept.accessGranted ?? false,

            cloudToErase: kept.sync?.location ?? kept.cloudToErase ?? null,
          });
        });
        await monitor.restore();
        await mirror.load();
        await storage.scrub();
      }),
    );
    sync.status.setState({ syncedAt: null, trouble: null });
    void this.getGoing();
    await sync.finishErasing().catch((cause: unknown) => {
      throw new Refusal('cloudNotErased', { cause });
    });
  }

  private async getGoing(): Promise<void> {
    const { gate, monitor, mirror, sync } = this.parts;
    if (!this.isInFront || !gate.isGranted) return;
    await Promise.all([monitor.startWatching(), mirror.refresh().then(sync.run)]);
  }
}
