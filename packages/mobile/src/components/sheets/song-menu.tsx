import type { StartMode } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismiss } from '../../hooks/use-dismiss';
import { useStar } from '../../hooks/use-star';
import { useTrack } from '../../hooks/use-track';
import { attempt } from '../../stores/notices';
import { useCore } from '../../stores/running-app';
import { closeSongSheet, showSongSheet, type ListPlace } from '../../stores/song-sheets';
import { clockTime } from '../../text/durations';
import { titleOf } from '../../text/names';
import { Sheet, SheetAction } from './sheet';

export function SongMenu({ place }: { place: ListPlace }): ReactElement | null {
  const { t } = useTranslation('song');
  const { playback } = useCore();
  const { trackId } = place.from;
  const track = useTrack(trackId);
  const star = useStar({ trackId, starred: track?.starred ?? false });
  const dismiss = useDismiss();
  if (!track) return null;

  const thenClose = (act: () => void) => (): void => {
    closeSongSheet();
    act();
  };
  const play = (mode: StartMode): (() => void) =>
    thenClose(() => attempt(playback.play({ ...place, mode })));

  return (
    <Sheet title={titleOf(track)} onClose={closeSongSheet}>
      {track.available && track.place && (
        <SheetAction
          icon="play"
          label={t('resumeAt', { time: clockTime(track.place.positionSec) })}
          onPress={play('resume')}
        />
      )}
      {track.available && (
        <SheetAction icon="rotate-ccw" label={t('playFromStart')} onPress={play('fromStart')} />
      )}
      <SheetAction
        icon={track.starred ? 'star-filled' : 'star'}
        label={star.label}
        onPress={thenClose(star.toggle)}
      />
      <SheetAction
        icon="plus-square"
        label={t('addToPlaylist')}
        onPress={() => showSongSheet({ kind: 'addToPlaylist', trackId })}
      />
      {track.place?.inProgress && (
        <SheetAction
          icon="x-circle"
          label={t('dismiss')}
          onPress={thenClose(() => attempt(dismiss(trackId)))}
        />
      )}
    </Sheet>
  );
}
