import { millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import type { Repositories } from '../../database/repositories';
import { inBatches } from '../../support/collections';
import { secondsAfter, secondsBetween } from '../../support/time';
import type { MusicLibrary, TrackRecord } from '../../types/library';
import type { ServiceMark, WitnessedPass } from '../../types/listening';
import type { Instant, PlaySession } from '../../types/records';
import type { Chores } from '../chores';
import type { Context } from '../context';
import type { TrackRefresher } from '../library/track-refresher';
import { accountForPlays } from './missing-plays';

/** The service's dates arrive late, so each run asks again for the week before the last one. */
const LOOK_BACK_MS = millisecondsInWeek;
const BATCH_TRACKS = 200;

interface Played extends ServiceMark {
  playedAt: Instant;
  durationSec: number;
}

interface Bounds {
  floor: Instant;
  awaySec: number;
}

/** Adds the plays that the system player made while the app was away. */
export class Reconciler {
  /** Never rejects. What a failed run missed is picked up by the next. */
  readonly run: () => Promise<void>;

  constructor(
    private readonly context: Context,
    private readonly library: MusicLibrary,
    private readonly refresher: TrackRefresher,
    chores: Chores,
  ) {
    this.run = chores.define(() =>
      this.reconcile().catch((cause: unknown) => {
        context.events.emit('problem', { kind: 'reconcileFailed', cause });
      }),
    );
  }

  private async reconcile(): Promise<void> {
    const { storage, clock } = this.context;
    const now = clock.now();
    const stored = await storage.read(({ state }) => state.get('lastReconciledAt', 'importFloor'));
    const lastRun = Math.min(stored.lastReconciledAt ?? stored.importFloor ?? now, now);
    if ((stored.importFloor ?? now) > now + millisecondsInMinute) {
      // The clock has been set back past the floor, which would now shut out every new play.
      await storage.write([], ({ state }) => state.set({ importFloor: now - LOOK_BACK_MS }));
    }
    const records = await this.library.getRecentlyPlayed(lastRun - LOOK_BACK_MS);

    for (const batch of inBatches(records, BATCH_TRACKS)) {
      await storage.write([], async (repositories) => {
        const { importFloor: floor = now } = await repositories.state.get('importFloor');
        await this.refresher.store(repositories, batch);
        const awaySec = secondsBetween(Math.max(floor, lastRun), now);
        await this.settleBatch(repositories, datedAmong(batch, now), { floor, awaySec });
      });
    }
    await storage.write(records.length > 0 ? ['sessions', 'resumePoints'] : [], async (all) => {
      await all.witness.forgetBefore(lastRun - LOOK_BACK_MS);
      await all.state.set({ lastReconciledAt: now });
    });
  }

  private async settleBatch(
    repositories: Repositories,
    played: Played[],
    bounds: Bounds,
  ): Promise<void> {
    const { witness } = repositories;
    const ids = played.map(({ trackId }) => trackId);
    const marks = new Map((await witness.listMarks(ids)).map((mark) => [mark.trackId, mark]));
    const changes = played.flatMap((track) => {
      const before = marks.get(track.trackId);
      const isSame = before?.playedAt === track.playedAt && before.playCount === track.playCount;
      return before && !isSame ? { ...track, before } : [];
    });
    if (changes.length === 0) return;

    const unmatched = await witness.listUnmatched(changes.map(({ trackId }) => trackId));
    const matched: WitnessedPass[] = [];
    const finished: PlaySession[] = [];
    const imported: PlaySession[] = [];
    for (const change of changes) {
      const passes = unmatched.filter(({ trackId }) => trackId === change.trackId);
      const account = accountForPlays({ ...change, passes });
      matched.push(...account.matched);
      imported.push(...this.sessionsFor(change, account.missing, bounds));
      for (const { sessionId } of account.completed) {
        finished.push(...(await completeSession(repositories, sessionId, change.playedAt)));
      }
    }
    await repositories.sessions.add(imported);
    await this.clearResumePoints(repositories, [...finished, ...imported]);
    await witness.markMatched(matched.map(({ sessionId }) => sessionId));
    await witness.setMarks(changes);
  }

  /** Only the last play has a date. The others are laid end to end before it. */
  private sessionsFor(track: Played, missing: number, { floor, awaySec }: Bounds): PlaySession[] {
    const { trackId, playedAt, durationSec } = track;
    if (playedAt < floor || durationSec <= 0) return [];
    const plays = Math.min(missing, Math.max(1, Math.ceil(awaySec / durationSec)));
    return Array.from({ length: plays }, (_, index) => ({
      id: this.context.newId(),
      trackId,
      startedAt: secondsAfter(playedAt, (index - plays) * durationSec),
      endedAt: secondsAfter(playedAt, (index + 1 - plays) * durationSec),
      startPositionSec: 0,
      endPositionSec: durationSec,
      maxPositionSec: durationSec,
      durationSec,
      fraction: 1,
      counted: true,
      source: 'reconciled',
      heardSec: Math.round(durationSec),
      estimatedSec: Math.round(durationSec),
    }));
  }

  private async clearResumePoints(
    repositories: Repositories,
    finishes: PlaySession[],
  ): Promise<void> {
    const latest = new Map(finishes.map((session) => [session.trackId, session]));
    for (const point of await repositories.resumePoints.findAll([...latest.keys()])) {
      const finish = latest.get(point.trackId);
      if (!finish || point.fraction === 1 || point.updatedAt > finish.endedAt) continue;
      await this.context.editor.commitResumePoint(repositories, {
        ...point,
        positionSec: finish.durationSec,
        fraction: 1,
        updatedAt: finish.endedAt,
      });
    }
  }
}

/** A date far in the future is a fault of the service's, or of the clock. */
function datedAmong(records: TrackRecord[], now: Instant): Played[] {
  return records.flatMap(({ id, lastPlayedDate, playCount = null, durationSec }) => {
    const playedAt = Date.parse(lastPlayedDate ?? '');
    return playedAt < now + millisecondsInDay
      ? { trackId: id, playedAt, playCount, durationSec }
      : [];
  });
}

/** Gives nothing for a session that the listener has deleted. */
async function completeSession(
  { sessions }: Repositories,
  sessionId: string,
  playedAt: Instant,
): Promise<PlaySession[]> {
  const cut = await sessions.find(sessionId);
  if (!cut || cut.durationSec <= 0) return [];
  const restSec = Math.round(cut.durationSec - cut.endPositionSec);
  const finished: PlaySession = {
    ...cut,
    endedAt: secondsAfter(cut.endedAt, restSec),
    endPositionSec: cut.durationSec,
    maxPositionSec: cut.durationSec,
    fraction: 1,
    counted: true,
    heardSec: cut.heardSec + restSec,
    estimatedSec: cut.estimatedSec + restSec,
  };
  await sessions.update(finished);
  return [{ ...finished, endedAt: Math.max(finished.endedAt, playedAt) }];
}
