import { secondsAfter } from '../../support/time';
import type { Pass, PassOutcome, Spot } from '../../types/listening';
import type { Instant } from '../../types/records';
import type { Context } from '../context';
import { Checkpoints } from './checkpoints';
import { keepsEarlierPlace } from './pass';
import {
  advancePass,
  finishPass,
  isFadingOut,
  isSamePassOnReturn,
  isSamePassWhileWatched,
  ranOut,
  secondsHeard,
} from './pass-movement';
import type { Sighting } from './reading-filter';

const UNTOUCHED_SEC = 1;

/** Turns sightings of the player into sessions and resume points. Callers take turns. */
export class SessionTracker {
  private pass: Pass | null = null;
  private spot: Spot | null = null;
  private readonly checkpoints: Checkpoints;

  constructor(
    private readonly context: Context,
    private readonly playerOutlivesApp: boolean,
  ) {
    this.checkpoints = new Checkpoints(context, playerOutlivesApp);
  }

  get openPass(): Pass | null {
    return this.pass;
  }

  get lastSpot(): Spot | null {
    return this.spot;
  }

  /** The app's own player died with it, so only a system player can still be on the same pass. */
  async load(): Promise<void> {
    const { pass, spot } = await this.checkpoints.load();
    this.pass = this.playerOutlivesApp ? pass : null;
    this.spot = this.playerOutlivesApp ? spot : null;
  }

  /** Ends the open pass if the player has left it. */
  async endPassIfOver(sighting: Sighting): Promise<void> {
    const { pass, spot } = this;
    if (!pass || !spot || isSamePassWhileWatched(pass, spot, sighting)) return;
    if (ranOut(pass, spot, sighting.at)) await this.close(finishPass(pass, spot), 'finished');
    else await this.close(pass, isFadingOut(pass) ? 'faded' : 'left');
  }

  async endPass(): Promise<void> {
    if (this.pass) await this.close(this.pass, 'left');
  }

  async follow(sighting: Sighting): Promise<void> {
    await this.record(sighting, false);
    if (this.checkpoints.isDue(this.pass, this.spot)) await this.save();
  }

  /** Accounts for the time away, given the first believable sighting since. */
  async catchUp(sighting: Sighting, serviceDate: Instant | null): Promise<void> {
    const { pass, spot } = this;
    if (pass && spot && !isSamePassOnReturn(pass, spot, sighting, serviceDate)) {
      await this.close(pass, 'cut');
    }
    await this.record(sighting, true);
    await this.save();
  }

  /** The app has sent the player here. An open pass through the same track goes on from it. */
  jumpTo(trackId: string, positionSec: number): void {
    const at = this.context.clock.now();
    this.spot = { trackId, positionSec, at, queueIndex: null, playing: this.spot?.playing ?? true };
    if (this.pass && this.pass.positionSec !== positionSec) {
      this.setPass({ ...this.pass, positionSec, endedAt: at });
    }
  }

  /** The phone's clock was set. No listening time passed with it. */
  shiftClock(byMs: number): void {
    this.spot = this.spot && { ...this.spot, at: this.spot.at + byMs };
  }

  /**
   * A track found paused is dated to the return, though it may have been left hours before.
   * It most likely followed the last play that the service knows of.
   */
  async dateFoundPass(lastPlayAt: Instant): Promise<void> {
    const { pass, spot } = this;
    if (!pass || spot?.playing || pass.endedAt !== pass.watchedFrom) return;
    if (lastPlayAt <= pass.earliestStartAt || lastPlayAt >= pass.startedAt) return;
    this.pass = {
      ...pass,
      startedAt: lastPlayAt,
      endedAt: secondsAfter(lastPlayAt, pass.heardSec),
    };
    await this.save();
  }

  /** Keeps the open pass from putting a dismissed track back. */
  holdDismissal(trackId: string, dismissed: boolean): void {
    if (this.pass?.trackId === trackId) this.pass = { ...this.pass, dismissed };
  }

  save(): Promise<void> {
    return this.checkpoints.save(this.pass, this.spot);
  }

  private async record(sighting: Sighting, unseen: boolean): Promise<void> {
    const { trackId, positionSec, playing, queueIndex, at, trusted } = sighting;
    const origin = this.pass && this.spot ? this.spot : this.originOf(sighting);
    const playedMeanwhile = unseen && positionSec - origin.positionSec >= UNTOUCHED_SEC;
    if (!this.pass && trackId !== null && (playing || playedMeanwhile)) {
      this.pass = await this.begin(trackId, origin, sighting, unseen);
    } else if (this.pass && trusted) {
      this.setPass(advancePass(this.pass, origin, sighting, unseen));
    }
    // A doubted reading leaves the last believed spot standing, but time away is never heard twice.
    const standing = unseen ? { ...origin, at } : origin;
    this.spot = trusted ? { trackId, positionSec, playing, queueIndex, at } : standing;
  }

  /** Where a track stood before this sighting. On the very first run nothing came before. */
  private originOf(sighting: Sighting): Spot {
    const { trackId, positionSec, playing, queueIndex } = sighting;
    const last = this.spot;
    if (last === null) return { trackId, positionSec, playing, queueIndex, at: sighting.at };
    const carriesOn = last.trackId === trackId && positionSec > last.positionSec - UNTOUCHED_SEC;
    return {
      trackId,
      positionSec: carriesOn ? last.positionSec : 0,
      playing,
      queueIndex,
      at: last.at,
    };
  }

  private async begin(
    trackId: string,
    origin: Spot,
    sighting: Sighting,
    unseen: boolean,
  ): Promise<Pass> {
    const { at, positionSec } = sighting;
    const { track, place } = await this.context.storage.read(async ({ tracks, resumePoints }) => ({
      track: await tracks.find(trackId),
      place: await resumePoints.findPlace(trackId, at),
    }));
    const heardSec = secondsHeard(origin, sighting, unseen);
    const startedAt = secondsAfter(at, -heardSec);
    return {
      id: this.context.newId(),
      trackId,
      startedAt,
      earliestStartAt: unseen ? origin.at : startedAt,
      endedAt: at,
      watchedFrom: secondsAfter(at, unseen ? 0 : -heardSec),
      startPositionSec: positionSec - heardSec,
      positionSec,
      furthestSec: sighting.trusted ? positionSec : null,
      durationSec: sighting.durationSec || (track?.durationSec ?? 0),
      heardSec,
      estimatedSec: unseen ? heardSec : 0,
      earlierPlace: place,
      movedPlace: false,
      dismissed: false,
      onRepeat: sighting.onRepeat,
    };
  }

  private setPass(pass: Pass): void {
    this.pass = { ...pass, movedPlace: pass.movedPlace || !keepsEarlierPlace(pass) };
  }

  private async close(pass: Pass, outcome: PassOutcome): Promise<void> {
    this.checkpoints.noteEnded(pass, outcome, this.context.clock.now());
    this.pass = null;
    this.spot = this.spot && { ...this.spot, trackId: null };
    await this.save();
  }
}
