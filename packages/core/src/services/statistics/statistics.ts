import type { Instant } from '../../types/records';
import type {
  ArtistTally,
  PeriodKind,
  RankBy,
  Span,
  Tally,
  Totals,
  TrackTally,
} from '../../types/statistics';
import type { Context } from '../context';
import type { Preferences } from '../settings/preferences';
import {
  dayAround,
  monthAround,
  periodAround,
  sameStretchOf,
  splitSpan,
  stepBack,
} from './periods';

const RANKING_LENGTH = 50;
const ARTIST_TOP_SONGS = 5;

export interface ReportRequest {
  period: PeriodKind;
  /** 0 is the running period, 1 the one before. */
  back: number;
  rankBy: RankBy;
}

/** Places gained on the period before. `new` was not in that ranking. Null has none before. */
export type Movement = number | 'new' | null;
export type Ranked<Row> = Row & { movement: Movement };
export type Bar = Span & Totals;

export interface Report {
  period: PeriodKind;
  back: number;
  span: Span;
  hasHistory: boolean;
  hasEarlierPeriod: boolean;
  totals: Totals;
  /** The period before, or the same stretch of it while this one is running. */
  earlierTotals: Totals | null;
  /** By day, or by month for all time. */
  bars: Bar[];
  topTracks: Ranked<TrackTally>[];
  topArtists: Ranked<ArtistTally>[];
}

export interface ArtistReport extends Tally {
  topTracks: TrackTally[];
}

interface Frame {
  span: Span;
  parts: Span[];
  earlier: { whole: Span; comparable: Span } | null;
}

export class Statistics {
  constructor(
    private readonly context: Context,
    private readonly preferences: Preferences,
  ) {}

  report(request: ReportRequest): Promise<Report> {
    return this.context.storage.read(async ({ sessions, totals }) => {
      const extent = await sessions.extent();
      const { span, parts, earlier } = this.frameOf(request, extent);
      const bars = await totals.within(parts);

      const { period, rankBy } = request;
      const ranking = { span: period === 'all' ? null : span, rankBy, limit: RANKING_LENGTH };
      const before = earlier && { ...ranking, span: earlier.whole };
      return {
        period,
        back: request.back,
        span,
        hasHistory: extent !== null,
        hasEarlierPeriod: earlier !== null,
        totals: sumOf(bars),
        earlierTotals: earlier && sumOf(await totals.within([earlier.comparable])),
        bars,
        topTracks: withMovement(
          await totals.topTracks(ranking),
          before && (await totals.topTracks(before)),
          'trackId',
        ),
        topArtists: withMovement(
          await totals.topArtists(ranking),
          before && (await totals.topArtists(before)),
          'artistKey',
        ),
      };
    });
  }

  ofTrack(trackId: string): Promise<{ plays: number; lastPlayedAt: Instant } | null> {
    return this.context.storage.read(({ totals }) => totals.ofTrack(trackId));
  }

  ofArtist(artistKey: string): Promise<ArtistReport | null> {
    return this.context.storage.read(async ({ totals }) => {
      const tally = await totals.ofArtist(artistKey);
      const topTracks = await totals.topTracksOfArtist(artistKey, ARTIST_TOP_SONGS);
      return tally && { ...tally, topTracks };
    });
  }

  private frameOf(
    { period, back }: ReportRequest,
    extent: { first: Instant; last: Instant } | null,
  ): Frame {
    const now = this.context.clock.now();
    if (period === 'all') {
      const span = {
        start: monthAround(Math.min(extent?.first ?? now, now)).start,
        end: monthAround(Math.max(extent?.last ?? now, now)).end,
      };
      return { span, parts: splitSpan(span, monthAround), earlier: null };
    }

    const { weekStart } = this.preferences.values.getState();
    const span = periodAround(period, stepBack(period, now, back), weekStart);
    const whole = periodAround(period, span.start - 1, weekStart);
    const comparable = back === 0 ? sameStretchOf(whole, period, now) : whole;
    const hasEarlier = extent !== null && extent.first < span.start;
    return {
      span,
      parts: splitSpan(span, dayAround),
      earlier: hasEarlier ? { whole, comparable } : null,
    };
  }
}

function sumOf(parts: Totals[]): Totals {
  const sum = (field: keyof Totals): number => parts.reduce((all, part) => all + part[field], 0);
  return {
    sessions: sum('sessions'),
    plays: sum('plays'),
    heardSec: sum('heardSec'),
    estimatedSec: sum('estimatedSec'),
  };
}

function withMovement<Row>(rows: Row[], before: Row[] | null, key: keyof Row): Ranked<Row>[] {
  return rows.map((row, rank) => {
    if (before === null) return { ...row, movement: null };
    const earlierRank = before.findIndex((earlier) => earlier[key] === row[key]);
    return { ...row, movement: earlierRank < 0 ? 'new' : earlierRank - rank };
  });
}
