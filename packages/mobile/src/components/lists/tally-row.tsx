import type { Movement, Tally, TrackList, TrackTally } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { timeSpan } from '../../text/durations';
import { spoken } from '../../text/names';
import { i18n } from '../../text/translations';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { PlayableRow } from './playable-row';

export interface Placing {
  /** From 0. */
  index: number;
  movement: Movement;
}

interface TrackTallyRowProps extends Placing {
  track: TrackTally;
  list: TrackList;
}

export function TrackTallyRow({ track, list, index, movement }: TrackTallyRowProps): ReactElement {
  return (
    <PlayableRow
      track={track}
      list={list}
      index={index}
      spokenDetail={spokenTally(track, { index, movement })}
      prefix={<Rank index={index} movement={movement} />}
      trailing={<TallyFigures tally={track} />}
    />
  );
}

export function spokenTally({ plays, heardSec }: Tally, { index, movement }: Placing): string {
  return spoken(
    i18n.t('stats:rank', { rank: index + 1 }),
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

export function Rank({ index, movement }: Placing): ReactElement {
  const { t } = useTranslation('stats');
  return (
    <View className="min-w-7 items-center">
      <AppText variant="control" tone="heading" tabular>
        {index + 1}
      </AppText>
      {movement === 'new' && <AppText variant="tiny">{t('movement.new')}</AppText>}
      {movement === 0 && <Icon name="minus" size={11} tone="faint" />}
      {typeof movement === 'number' && movement !== 0 && (
        <View className="flex-row items-center">
          <Icon
            name={movement > 0 ? 'arrow-up' : 'arrow-down'}
            size={11}
            tone={movement > 0 ? 'body' : 'faint'}
          />
          <AppText variant="tiny" tone={movement > 0 ? 'body' : 'faint'} tabular>
            {Math.abs(movement)}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function TallyFigures({ tally }: { tally: Tally }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-end gap-0.5">
      <AppText variant="tile" tabular>
        {t('playCount', { count: tally.plays })}
      </AppText>
      <AppText variant="small" tone="faint" tabular>
        {timeSpan(tally.heardSec)}
      </AppText>
    </View>
  );
}
