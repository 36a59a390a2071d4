import type { CoreEvents, Problem } from '@library-manager/core';
import { useEffect } from 'react';
import { dropNoticeAbout, showNotice } from '../stores/notices';
import { useCore } from '../stores/running-app';
import { clockTime } from '../text/durations';
import { titleOf } from '../text/names';
import { i18n } from '../text/translations';

/** Shows what the core does or meets on its own. */
export function useCoreNotices(): void {
  const { events, playback, mirror } = useCore();
  useEffect(() => {
    function onProblem(problem: Problem): void {
      // Offline, the banner already says so.
      if (problem.kind === 'reconcileFailed' && !mirror.status.getState().reachable) return;
      const title = problem.kind === 'trackFailed' ? titleOf(problem) : undefined;
      showNotice({ text: i18n.t(problem.kind, { ns: 'failures', title }), isFailure: true });
    }
    function onAutoResumed({ trackId, positionSec }: CoreEvents['autoResumed']): void {
      showNotice({
        text: i18n.t('resumedAt', { time: clockTime(positionSec) }),
        action: { label: i18n.t('startOver'), run: () => playback.restart() },
        trackId,
      });
    }
    events.on('problem', onProblem);
    events.on('autoResumed', onAutoResumed);
    const stopWatching = playback.status.subscribe(({ trackId }, before) => {
      if (trackId !== before.trackId) dropNoticeAbout(before.trackId);
    });
    return () => {
      events.off('problem', onProblem);
      events.off('autoResumed', onAutoResumed);
      stopWatching();
    };
  }, [events, playback, mirror]);
}
