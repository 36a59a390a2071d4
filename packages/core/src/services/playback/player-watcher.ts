import { resumePositionOf, type StartMode } from '../../rules/progress';
import { secondsBetween } from '../../support/time';
import type { Player, PlayerState, TrackLabel } from '../../types/player';
import type { Instant } from '../../types/records';
import type { Context } from '../context';
import { ReadingFilter, type Sighting } from '../listening/reading-filter';
import type { SessionTracker } from '../listening/session-tracker';
import type { Preferences } from '../settings/preferences';

const MOST_READINGS = 4;
const SUSPENDED_AFTER_MS = 10_000;
const CLOCK_DRIFT_MS = 2000;
const SETTLE_WITHIN_SEC = 5;
const JUST_STARTED_SEC = 5;
const NO_LABEL: TrackLabel = { title: '', artistName: '', albumTitle: '' };

export interface Observation {
  reading: PlayerState;
  sighting: Sighting;
  /** True for the observation that settled a time away. */
  returned: boolean;
}

/** Reads the player for the tracker, and auto-resumes the starts that the app did not make. */
export class PlayerWatcher {
  private readonly filter = new ReadingFilter();
  private lastRead = { at: 0, uptimeMs: 0 };
  private away: { firstLookAt: Instant | null } | null = null;
  /** A track whose starting place the app has already chosen. */
  private placedTrackId: string | null = null;
  private knownTrackId: string | null = null;

  constructor(
    private readonly context: Context,
    private readonly player: Player,
    private readonly tracker: SessionTracker,
    private readonly preferences: Preferences,
  ) {}

  /** What happens from here until the next observation is unseen. */
  lookAway(): void {
    this.knownTrackId = null;
    if (!this.player.outlivesApp) return;
    this.away = { firstLookAt: null };
    this.filter.suspend(this.tracker.lastSpot);
  }

  /** The app has just sent the player here. */
  expect(trackId: string, positionSec: number): void {
    this.filter.expect(trackId, positionSec, this.stamp());
    this.tracker.jumpTo(trackId, positionSec);
    this.placedTrackId = trackId;
  }

  async resumePosition(trackId: string, mode: StartMode): Promise<number | null> {
    const { storage, clock } = this.context;
    const place = await storage.read(({ resumePoints }) =>
      resumePoints.findPlace(trackId, clock.now()),
    );
    return resumePositionOf(place, mode, this.preferences.values.getState().autoResume);
  }

  /**
   * `insist` is for the moment before a command, which cannot wait for the next poll.
   * Gives null while a return has not yet produced a reading to believe.
   */
  async observe(insist: boolean): Promise<Observation | null> {
    const now = this.context.clock.now();
    if (!this.away) this.accountForSilence();
    const { reading, sighting } = await this.read(insist || this.away !== null);
    await this.ensureKnown(sighting, reading.label ?? NO_LABEL);
    if (!this.away) return { reading, sighting: await this.follow(sighting), returned: false };

    this.away.firstLookAt ??= now;
    const canWait = !insist && secondsBetween(this.away.firstLookAt, now) < SETTLE_WITHIN_SEC;
    if (!sighting.trusted && canWait) return null;
    this.away = null;
    const serviceDate = reading.lastPlayedDate ? Date.parse(reading.lastPlayedDate) : null;
    await this.tracker.catchUp(sighting, serviceDate);
    return { reading, sighting, returned: true };
  }

  private stamp(): Instant {
    const { clock } = this.context;
    this.lastRead = { at: clock.now(), uptimeMs: clock.uptimeMs() };
    return this.lastRead.at;
  }

  /** Tells a clock that was set from an app that was suspended without warning. */
  private accountForSilence(): void {
    const { clock } = this.context;
    const passedMs = clock.uptimeMs() - this.lastRead.uptimeMs;
    const jumpMs = Math.round(clock.now() - this.lastRead.at - passedMs);
    if (Math.abs(jumpMs) > CLOCK_DRIFT_MS) {
      this.tracker.shiftClock(jumpMs);
      this.filter.shiftClock(jumpMs);
      this.stamp();
    }
    if (passedMs > SUSPENDED_AFTER_MS) this.lookAway();
  }

  private async read(untilTrusted: boolean): Promise<Omit<Observation, 'returned'>> {
    for (let attempt = 1; ; attempt += 1) {
      const reading = await this.player.getState();
      const sighting = this.filter.judge(reading, this.stamp());
      if (sighting.trusted || !untilTrusted || attempt === MOST_READINGS) {
        return { reading, sighting };
      }
    }
  }

  private async follow(seen: Sighting): Promise<Sighting> {
    await this.tracker.endPassIfOver(seen);
    const sighting = await this.autoResume(seen);
    await this.tracker.follow(sighting);
    if (this.tracker.openPass || sighting.trackId !== this.placedTrackId) this.placedTrackId = null;
    return sighting;
  }

  private async autoResume(sighting: Sighting): Promise<Sighting> {
    const { trackId } = sighting;
    const isStarting =
      !this.tracker.openPass && sighting.playing && sighting.positionSec <= JUST_STARTED_SEC;
    if (!isStarting || trackId === null || trackId === this.placedTrackId) return sighting;

    this.placedTrackId = trackId;
    const positionSec = await this.resumePosition(trackId, 'auto');
    if (positionSec === null) return sighting;
    await this.player.seek(positionSec);
    this.expect(trackId, positionSec);
    this.context.events.emit('autoResumed', { trackId, positionSec });
    return { ...sighting, positionSec, at: this.lastRead.at, trusted: false };
  }

  /** The Music app can play a track before the mirror has reached it. */
  private async ensureKnown({ trackId, durationSec }: Sighting, label: TrackLabel): Promise<void> {
    if (trackId === null || trackId === this.knownTrackId) return;
    const { storage } = this.context;
    if (!(await storage.read(({ tracks }) => tracks.find(trackId)))) {
      const description = { ...label, id: trackId, durationSec, storeId: null };
      await storage.write(['tracks'], ({ tracks }) => tracks.storeUnlisted([description]));
    }
    this.knownTrackId = trackId;
  }
}
