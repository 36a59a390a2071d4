import { secondsAfter } from '../../support/time';
import type { ServiceMark, WitnessedPass } from '../../types/listening';
import type { Instant } from '../../types/records';

/** How far the service's date may lie from what the app saw. A crossfade takes up to 12 s. */
const DATE_SLACK_SEC = 15;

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

/** Sets the plays that the service has newly shown for one track against those the app saw. */
export function accountForPlays(change: ServiceChange): Account {
  const { before, playedAt, playCount } = change;
  const passes = change.passes.filter(
    (pass) =>
      pass.startedAt <= secondsAfter(playedAt, 1) ||
      (pass.outcome === 'cut' && holds(pass, playedAt)),
  );
  if (playCount !== null && before.playCount !== null) {
    return accountByCount(playCount - before.playCount, playedAt, passes);
  }
  const isNewDate = before.playedAt === null || playedAt > before.playedAt;
  return isNewDate ? accountByDate(change, passes) : { matched: [], completed: [], missing: 0 };
}

/** The date belongs to the last of the plays. The others came at unknown times before it. */
function accountByCount(rise: number, playedAt: Instant, passes: WitnessedPass[]): Account {
  if (rise <= 0) return { matched: [], completed: [], missing: 0 };

  const finished = passes.filter(({ outcome }) => outcome === 'finished');
  const cut = passes.filter(({ outcome }) => outcome === 'cut').reverse();
  const dated =
    passes.findLast((pass) => pass.outcome !== 'left' && endsAt(pass, playedAt)) ??
    passes.findLast((pass) => endsAt(pass, playedAt));
  const certain = [...new Set([...finished.slice(0, rise), ...(dated ? [dated] : [])])].slice(
    0,
    rise,
  );
  // Unless a pass holds the date, the last play is a new one, and a cut pass cannot be it.
  const undated = rise - certain.length - (dated ? 0 : 1);
  const likely = cut.filter((pass) => pass !== dated).slice(0, Math.max(0, undated));
  const matched = [...certain, ...likely];
  return {
    matched,
    completed: matched.filter(({ outcome }) => outcome === 'cut'),
    missing: rise - matched.length,
  };
}

/** With no count, a new date is one play at most. */
function accountByDate({ playedAt, durationSec }: ServiceChange, passes: WitnessedPass[]): Account {
  const dated = passes.findLast((pass) => holds(pass, playedAt));
  // A date can be written late. It is a new play only if a whole one fits after a watched finish.
  const lateFinish = passes.findLast(
    ({ outcome, until }) =>
      outcome === 'finished' && playedAt < secondsAfter(until, durationSec - DATE_SLACK_SEC),
  );
  const owner = dated ?? lateFinish;
  return {
    matched: passes.filter(
      (pass) =>
        (pass.outcome !== 'open' && pass.until <= playedAt) ||
        (pass === owner && pass.outcome === 'cut'),
    ),
    completed: owner?.outcome === 'cut' ? [owner] : [],
    missing: owner ? 0 : 1,
  };
}

function holds(pass: WitnessedPass, date: Instant): boolean {
  return (
    date >= secondsAfter(pass.startedAt, -1) && date <= secondsAfter(pass.until, DATE_SLACK_SEC)
  );
}

/**
 * Whether this pass can be the play that the date marks. A date at the very start of an
 * unfinished pass is not its finish: it is the play before, or a service that dates starts.
 */
function endsAt(pass: WitnessedPass, date: Instant): boolean {
  if (!holds(pass, date)) return false;
  const isUnfinished = pass.outcome === 'open' || pass.outcome === 'left';
  return !isUnfinished || date > secondsAfter(pass.watchedFrom, DATE_SLACK_SEC);
}
