import { listOfTracks, type RankBy, type Report } from '@library-manager/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { BlankSlate } from '../../components/blank-slate';
import { Chips } from '../../components/controls/chips';
import { IconButton } from '../../components/controls/icon-button';
import { Toggle } from '../../components/controls/toggle';
import { Cover } from '../../components/cover';
import { ListRow, ROW_COVER_SIZE } from '../../components/lists/list-row';
import {
  Rank,
  spokenRank,
  spokenTally,
  TallyFigures,
  TrackTallyRow,
} from '../../components/lists/tally-row';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import { attempt } from '../../stores/notices';
import { useCore } from '../../stores/running-app';
import { artistText, spoken } from '../../text/names';

const RANKINGS = ['tracks', 'artists'] as const;

type RankedArtist = Report['topArtists'][number];

interface RankingsProps {
  report: Report;
  rankBy: RankBy;
  onRankBy: (rankBy: RankBy) => void;
  /** Scrolls away above the rankings. */
  children: ReactNode;
}

export function Rankings({ report, rankBy, onRankBy, children }: RankingsProps): ReactElement {
  const { t } = useTranslation('stats');
  const { playback } = useCore();
  const [shown, setShown] = useState<(typeof RANKINGS)[number]>('tracks');
  const list = useMemo(() => listOfTracks(report.topTracks), [report.topTracks]);
  const controls = (
    <>
      <Chips
        values={RANKINGS}
        chosen={shown}
        labelOf={(ranking) => t(`rankings.${ranking}`)}
        onChoose={setShown}
      />
      <View className="flex-row items-center justify-between border-b border-line pl-4 pr-2">
        <Toggle
          label={t('rankByTime')}
          isOn={rankBy === 'time'}
          onChange={(isOn) => onRankBy(isOn ? 'time' : 'plays')}
        >
          <AppText variant="tile" tone="secondary">
            {t('rankByTime')}
          </AppText>
        </Toggle>
        {shown === 'tracks' && (
          <IconButton
            icon="play"
            label={t('playRanking')}
            onPress={() => attempt(playback.play({ list }))}
          />
        )}
      </View>
    </>
  );
  return (
    <FlashList<Report['topTracks'][number] | RankedArtist>
      data={shown === 'tracks' ? report.topTracks : report.topArtists}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {children}
          {report.totals.plays > 0 && controls}
        </>
      }
      ListEmptyComponent={
        <BlankSlate icon="bar-chart-2" text={t(report.totals.sessions > 0 ? 'noPlays' : 'empty')} />
      }
      renderItem={({ item, index }) =>
        'trackId' in item ? (
          <TrackTallyRow track={item} list={list} index={index} movement={item.movement} />
        ) : (
          <ArtistTallyRow artist={item} index={index} />
        )
      }
    />
  );
}

function ArtistTallyRow({ artist, index }: { artist: RankedArtist; index: number }): ReactElement {
  const navigation = useTabNavigation();
  const { artistKey, movement } = artist;
  const name = artistText(artist.name);
  return (
    <ListRow
      title={name}
      spokenLabel={spoken(spokenRank(index), name, spokenTally(artist, movement))}
      onPress={() => navigation.navigate('Artist', { artistKey })}
      leading={
        <>
          <Rank index={index} />
          <Cover artworkUrl={artist.artworkUrl} size={ROW_COVER_SIZE} icon="user" round />
        </>
      }
      trailing={<TallyFigures tally={artist} movement={movement} />}
    />
  );
}
