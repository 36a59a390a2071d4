import { distinct } from '../../support/collections';
import { secondsAfter } from '../../support/time';
import type { ServiceMark, WitnessedPass } from '../../types/listening';
import type { Instant } from '../../types/records';

/** How far the service's date may lie from what the app saw. A crossfade takes up to 12 s. */
const DATE_SLACK_SEC = 15;
const SAME_MOMENT_SEC = 2;

export interface ServiceChange {
  before: ServiceMark;
  playedAt: Instant;
  playCount: number | null;
  durationSec: number;
  /** Not yet matched to a play of the service's, oldest first. */
  passes: WitnessedPass[];
}

export interface Account {
  /** Passes that the service's plays stand for, or that its later date has overtaken. */
  matched: WitnessedPass[];
  /** Passes that were cut by the background and did finish. */
  completed: WitnessedPass[];
  /** Plays that no pass accounts for. */
  missing: number;
}

const NOTHING_NEW: Account = { matched: [], completed: [], missing: 0 };

/** Sets the plays that the service has newly shown for one track against those the app saw. */
export function accountForPlays(change: ServiceChange): Account {
  const { before, playedAt, playCount } = change;
  // A pass can end before it starts, if the clock was set back during it.
  const passes = change.passes.filter(
    ({ startedAt, until }) => Math.min(startedAt, until) <= secondsAfter(playedAt, SAME_MOMENT_SEC),
  );
  if (playCount !== null && before.playCount !== null) {
    return accountByCount(playCount - before.playCount, playedAt, passes);
  }
  const isNewDate = before.playedAt === null || playedAt > before.playedAt;
  return isNewDate ? accountByDate(change, passes) : NOTHING_NEW;
}

/** The date belongs to the last of the plays. The others came at unknown times before it. */
function accountByCount(rise: number, playedAt: Instant, passes: WitnessedPass[]): Account {
  if (rise <= 0) return NOTHING_NEW;

  const dated =
    passes.findLast((pass) => couldEndAt(pass, playedAt)) ??
    passes.findLast((pass) => mayHaveFinished(pass) && beganAt(pass, playedAt));
  const finished = passes.filter(({ outcome }) => outcome === 'finished');
  const certain = distinct(dated ? [...finished, dated] : finished).slice(0, rise);
  // Unless a pass holds the date, the last play is a new one, and no cut pass can be it.
  const undated = Math.max(0, rise - certain.length - (dated ? 0 : 1));
  const cut = passes.filter((pass) => pass.outcome === 'cut' && pass !== dated).reverse();
  const matched = [...certain, ...cut.slice(0, undated)];
  return {
    matched,
    completed: matched.filter(({ outcome }) => outcome === 'cut'),
    missing: rise - matched.length,
  };
}

/** With no count, a new date stands for one play. */
function accountByDate({ playedAt, durationSec }: ServiceChange, passes: WitnessedPass[]): Account {
  // A date can be written late. It is a new play only if a whole one fits after a watched finish.
  const isJustAfter = ({ outcome, until }: WitnessedPass): boolean =>
    outcome === 'finished' && playedAt < secondsAfter(until, durationSec - DATE_SLACK_SEC);
  const dated =
    passes.findLast((pass) => couldEndAt(pass, playedAt)) ??
    passes.findLast((pass) => beganAt(pass, playedAt) && !pass.onRepeat) ??
    passes.findLast(isJustAfter);
  const completed = dated?.outcome === 'cut' && !beganAt(dated, playedAt) ? [dated] : [];
  const overtaken = passes.filter(({ outcome, until }) => outcome !== 'open' && until <= playedAt);
  // On repeat, a cut pass ran out long before a date that is a whole further lap away.
  const wentRoundAgain = completed.some(
    ({ onRepeat, startedAt }) =>
      onRepeat && playedAt >= secondsAfter(startedAt, 2 * durationSec - DATE_SLACK_SEC),
  );
  return {
    matched: [...overtaken, ...completed],
    completed,
    missing: !dated || wentRoundAgain ? 1 : 0,
  };
}

function mayHaveFinished({ outcome }: WitnessedPass): boolean {
  return outcome === 'finished' || outcome === 'cut';
}

/** Such a date is the end of the pass before, or comes from a service that dates starts. */
function beganAt(pass: WitnessedPass, date: Instant): boolean {
  return Math.abs(date - pass.startedAt) <= SAME_MOMENT_SEC * 1000;
}

function couldEndAt(pass: WitnessedPass, date: Instant): boolean {
  const isWatchedBy = date > secondsAfter(pass.watchedFrom, SAME_MOMENT_SEC);
  return isWatchedBy && date <= secondsAfter(pass.until, DATE_SLACK_SEC);
}
