import type { ListedTrack, TrackList } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Cover } from '../../components/cover';
import { accessibleActions } from '../../components/lists/list-row';
import { ProgressLine } from '../../components/progress-line';
import { useSongGestures } from '../../hooks/use-song-gestures';
import { timeSpan } from '../../text/durations';
import { artistText, titleOf } from '../../text/names';

const TILE_SIZE = 92;

interface ShelfTileProps {
  track: ListedTrack;
  list: TrackList;
  index: number;
}

export function ShelfTile({ track, list, index }: ShelfTileProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { menuAction, ...gestures } = useSongGestures(track, list, index);
  const title = titleOf(track);
  const place = list.kind === 'inProgress' ? track.place : null;
  const usualByline = place
    ? t('timeLeft', { span: timeSpan(track.durationSec - place.positionSec) })
    : artistText(track.artistName);
  const byline = track.available ? usualByline : t('common:unavailable');
  return (
    <Pressable
      {...gestures}
      {...accessibleActions([menuAction])}
      role="button"
      aria-label={t(place ? 'resumeTile' : 'playTile', { title, byline })}
      className="active:opacity-60"
      style={{ width: TILE_SIZE }}
    >
      <View className="mb-1.5">
        <Cover artworkUrl={track.artworkUrl} size={TILE_SIZE} />
        {place && (
          <View className="absolute bottom-1.5 left-1.5 right-1.5 rounded-full bg-scrim p-0.5">
            <ProgressLine fraction={place.fraction} className="h-[3px]" />
          </View>
        )}
      </View>
      <AppText variant="tile" tone={track.available ? 'body' : 'faint'} numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="small" numberOfLines={1}>
        {byline}
      </AppText>
    </Pressable>
  );
}
