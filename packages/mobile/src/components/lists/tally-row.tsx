import type { Movement, Tally, TrackList, TrackTally } from '@library-manager/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { timeSpan } from '../../text/durations';
import { spoken } from '../../text/names';
import { i18n } from '../../text/translations';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { PlayableRow } from './playable-row';

interface TrackTallyRowProps {
  track: TrackTally;
  list: TrackList;
  index: number;
  movement: Movement;
}

export const TrackTallyRow = memo(function TrackTallyRow({
  track,
  list,
  index,
  movement,
}: TrackTallyRowProps): ReactElement {
  return (
    <PlayableRow
      track={track}
      list={list}
      index={index}
      prefix={<Rank index={index} />}
      spokenPrefix={spokenRank(index)}
      trailing={<TallyFigures tally={track} movement={movement} />}
      spokenDetail={spokenTally(track, movement)}
    />
  );
});

export function Rank({ index }: { index: number }): ReactElement {
  return (
    <AppText variant="control" tone="heading" tabular className="min-w-5 text-center">
      {index + 1}
    </AppText>
  );
}

export function spokenRank(index: number): string {
  return i18n.t('stats:rank', { rank: index + 1 });
}

export function TallyFigures({
  tally,
  movement,
}: {
  tally: Tally;
  movement: Movement;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-end gap-0.5">
        <AppText variant="tile" tabular>
          {t('playCount', { count: tally.plays })}
        </AppText>
        <AppText variant="small" tone="faint" tabular>
          {timeSpan(tally.heardSec)}
        </AppText>
      </View>
      {movement !== null && (
        <View className="min-w-7 flex-row items-center justify-center">
          <MovementMark movement={movement} />
        </View>
      )}
    </>
  );
}

function MovementMark({ movement }: { movement: number | 'new' }): ReactElement {
  const { t } = useTranslation('stats');
  if (movement === 'new') return <AppText variant="tiny">{t('movement.new')}</AppText>;
  if (movement === 0) return <Icon name="minus" size={12} tone="faint" />;
  const tone = movement > 0 ? 'body' : 'faint';
  return (
    <>
      <Icon name={movement > 0 ? 'arrow-up' : 'arrow-down'} size={12} tone={tone} />
      <AppText variant="tiny" tone={tone} tabular>
        {Math.abs(movement)}
      </AppText>
    </>
  );
}

export function spokenTally({ plays, heardSec }: Tally, movement: Movement): string {
  return spoken(
    i18n.t('playCount', { count: plays }),
    timeSpan(heardSec),
    spokenMovement(movement),
  );
}

function spokenMovement(movement: Movement): string | null {
  if (movement === null) return null;
  if (movement === 'new') return i18n.t('stats:movement.new');
  if (movement === 0) return i18n.t('stats:movement.same');
  return i18n.t(`stats:movement.${movement > 0 ? 'up' : 'down'}`, { count: Math.abs(movement) });
}
