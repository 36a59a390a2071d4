import type { Core, HistoryCursor, PlaySession } from '@library-manager/core';
import type { SimulatedPhone } from '@library-manager/core/stand-in/simulated-phone';
import type { LookRequest } from './story';

const EVERYTHING = { offset: 0, limit: 1_000_000 };

/** What the screens would show now. */
export async function look(phone: SimulatedPhone, request: LookRequest): Promise<object> {
  const core = await phone.wake();
  // As on opening any screen.
  if (phone.isInFront) await core.playback.checkpoint();

  const { period, back, search } = request;
  const { trackId, state, positionSec } = phone.player.trueState();
  const unfinished = await core.library.getTracks({ kind: 'inProgress' }, EVERYTHING);
  const sessions = await readWholeHistory(core);
  const report = await core.statistics.report({ period, back, rankBy: 'plays' });
  const found =
    search === undefined
      ? undefined
      : await core.library.getTracks({ kind: 'search', term: search }, EVERYTHING);
  return {
    player: { trackId, state, positionSec },
    inProgress: unfinished.map(({ trackId, place }) => ({
      trackId,
      positionSec: place?.positionSec,
      fraction: place?.fraction,
    })),
    history: sessions.map(({ trackId, fraction, counted, source }) => ({
      trackId,
      fraction,
      counted,
      source,
    })),
    playCounts: await playCountsOf(core, new Set(sessions.map(({ trackId }) => trackId))),
    plays: report.totals.plays,
    listenedSec: report.totals.heardSec,
    topTracks: report.topTracks.map(({ trackId, plays }) => ({ trackId, plays })),
    topArtists: report.topArtists.map(({ name, plays }) => ({ name, plays })),
    found: found?.map(({ trackId }) => trackId).sort(),
  };
}

async function readWholeHistory({ history }: Core): Promise<PlaySession[]> {
  const sessions: PlaySession[] = [];
  let cursor: HistoryCursor | null = null;
  do {
    const { days, next } = await history.page(cursor);
    sessions.push(...days.flatMap(({ entries }) => entries.map(({ session }) => session)));
    cursor = next;
  } while (cursor !== null);
  return sessions;
}

export async function playCountsOf(
  { statistics }: Core,
  trackIds: Iterable<string>,
): Promise<Record<string, number>> {
  const counts = new Map<string, number>();
  for (const trackId of trackIds) {
    const tally = await statistics.ofTrack(trackId);
    if (tally) counts.set(trackId, tally.plays);
  }
  return Object.fromEntries(counts);
}
