import type { TrackList } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../components/blank-slate';
import { DetailHeader } from '../../components/detail-header';
import { SongList } from '../../components/lists/song-list';
import { Page } from '../../components/page';
import { useStored } from '../../hooks/use-stored';
import type { TabScreenProps } from '../../routes';
import { artistText } from '../../text/names';
import { ArtistListening } from './artist-listening';

export function ArtistScreen({ route }: TabScreenProps<'Artist'>): ReactElement {
  const { t } = useTranslation('library');
  const { artistKey } = route.params;
  const list: TrackList = { kind: 'artist', artistKey };
  const artist = useStored({
    key: ['artist', artistKey],
    topics: ['tracks'],
    read: ({ library }) => library.getArtist(artistKey),
  });
  return (
    <Page isPushed>
      <SongList
        list={list}
        empty={<BlankSlate icon="user" text={t('empty.artist')} />}
        header={
          artist && (
            <>
              <DetailHeader
                list={list}
                cover={{ artworkUrl: artist.artworkUrl, icon: 'user', round: true }}
                title={artistText(artist.name)}
              />
              <ArtistListening artistKey={artistKey} />
            </>
          )
        }
      />
    </Page>
  );
}
