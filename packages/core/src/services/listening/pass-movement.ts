import { secondsAfter, secondsBetween } from '../../support/time';
import type { Pass, Spot } from '../../types/listening';
import type { Instant } from '../../types/records';
import { isAnotherCopy, type Sighting } from './reading-filter';

const JITTER_SEC = 0.5;
const UNPAUSE_LAG_SEC = 2;
const WRAP_MATCH_SEC = 3;
export const CROSSFADE_SEC = 15;

/** Forward movement that time allows. A leap is a seek, and adds nothing. */
export function secondsHeard(from: Spot, to: Spot, unseen: boolean): number {
  const moved = Math.max(0, to.positionSec - from.positionSec);
  const passed = secondsBetween(from.at, to.at);
  if (unseen) return Math.min(moved, passed);
  const whilePaused = to.playing ? Math.min(passed, UNPAUSE_LAG_SEC) : 0;
  return moved <= (from.playing ? passed : whilePaused) + JITTER_SEC ? moved : 0;
}

export function advancePass(pass: Pass, from: Spot, to: Sighting, unseen: boolean): Pass {
  const heardSec = secondsHeard(from, to, unseen);
  const hasMoved = to.positionSec !== pass.positionSec;
  // The position was only expected so far, and the player turns out to be somewhere else.
  const beganElsewhere = pass.furthestSec === null && hasMoved && heardSec === 0;
  const movedUntil = unseen && !to.playing ? secondsAfter(from.at, heardSec) : to.at;
  return {
    ...pass,
    startPositionSec: beganElsewhere ? to.positionSec : pass.startPositionSec,
    positionSec: to.positionSec,
    furthestSec: Math.max(pass.furthestSec ?? 0, to.positionSec),
    durationSec: to.durationSec || pass.durationSec,
    heardSec: pass.heardSec + heardSec,
    onRepeat: to.onRepeat,
    estimatedSec: pass.estimatedSec + (unseen ? heardSec : 0),
    endedAt: hasMoved ? movedUntil : pass.endedAt,
    watchedFrom: unseen && hadTimeToWrap(pass, from, to) ? to.at : pass.watchedFrom,
  };
}

/** Whether the rest of the track fitted in between two readings. */
export function ranOut(pass: Pass, from: Spot, at: Instant): boolean {
  const playedSec = from.playing ? secondsBetween(from.at, at) : 0;
  return pass.durationSec > 0 && remainingSec(pass) <= playedSec + JITTER_SEC;
}

/** A crossfade moves on before the end, and the service may still count the play. */
export function isFadingOut(pass: Pass): boolean {
  return pass.durationSec > 0 && remainingSec(pass) <= CROSSFADE_SEC;
}

export function finishPass(pass: Pass, from: Spot): Pass {
  const restSec = remainingSec(pass);
  return {
    ...pass,
    positionSec: pass.durationSec,
    furthestSec: pass.durationSec,
    heardSec: pass.heardSec + restSec,
    endedAt: restSec > 0 ? secondsAfter(from.at, restSec) : pass.endedAt,
  };
}

/** While the app watches, a pass ends only with a new track or by wrapping round. */
export function isSamePassWhileWatched(pass: Pass, from: Spot, to: Sighting): boolean {
  if (to.trackId !== pass.trackId) return false;
  if (!to.trusted || to.positionSec >= from.positionSec - JITTER_SEC) return true;
  const wrapped = ranOut(pass, from, to.at) && hadTimeToWrap(pass, from, to);
  return !wrapped && !isAnotherCopy(from.queueIndex, to.queueIndex);
}

/**
 * After time away, the same track is taken for the same pass unless something shows otherwise.
 * That errs on the side of no extra play, and reconciling still adds any finish that was missed.
 */
export function isSamePassOnReturn(
  pass: Pass,
  from: Spot,
  to: Sighting,
  serviceDate: Instant | null,
): boolean {
  if (to.trackId !== pass.trackId) return false;
  const moved = to.positionSec - from.positionSec;
  if (Math.abs(moved) < JITTER_SEC && !(from.playing && to.playing)) return true;
  if (serviceDate !== null && serviceDate > secondsAfter(from.at, JITTER_SEC)) return false;

  const couldWrap = hadTimeToWrap(pass, from, to);
  if (isAnotherCopy(from.queueIndex, to.queueIndex) && (couldWrap || moved < 0)) return false;
  if (!couldWrap || !from.playing || !to.playing) return true;
  const offLapSec = (secondsBetween(from.at, to.at) - moved) % pass.durationSec;
  const fitsWholeLaps = Math.min(offLapSec, pass.durationSec - offLapSec) <= WRAP_MATCH_SEC;
  return moved >= 0 && !(to.onRepeat && fitsWholeLaps);
}

function hadTimeToWrap(pass: Pass, from: Spot, to: Spot): boolean {
  const neededSec = remainingSec(pass) + to.positionSec;
  return pass.durationSec > 0 && secondsBetween(from.at, to.at) + WRAP_MATCH_SEC >= neededSec;
}

function remainingSec(pass: Pass): number {
  return Math.max(0, pass.durationSec - pass.positionSec);
}
