import type { ListedTrack, TrackList } from '@library-manager/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clockTime } from '../../text/durations';
import { spoken } from '../../text/names';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { ProgressLine } from '../progress-line';
import { PlayableRow } from './playable-row';

interface SongRowProps {
  track: ListedTrack;
  list: TrackList;
  index: number;
}

export const SongRow = memo(function SongRow({ track, list, index }: SongRowProps): ReactElement {
  const { t } = useTranslation();
  const duration = clockTime(track.durationSec);
  const progress = track.place?.inProgress ? track.place : null;
  return (
    <PlayableRow
      track={track}
      list={list}
      index={index}
      spokenDetail={spoken(duration, track.starred && t('starred'), progress && t('inProgress'))}
      footer={
        progress && (
          <ProgressLine fraction={progress.fraction} className="absolute -bottom-1.5 h-0.5 w-24" />
        )
      }
      trailing={
        <>
          {track.starred && <Icon name="star-filled" size={12} tone="secondary" />}
          <AppText variant="small" tone="faint" tabular>
            {duration}
          </AppText>
        </>
      }
    />
  );
});
